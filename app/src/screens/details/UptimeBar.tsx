// One bar of an uptime strip. Height tells the statuses apart as well as colour does.
import type { ScreenStatus } from '@signage/core/screens/screen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { STATUS_LOOK } from '../status';

export const BAR_HEIGHTS: Record<ScreenStatus, number> = {
  online: 32,
  attention: 22,
  offline: 12,
  unpaired: 3,
};

type Props = { status: ScreenStatus; scale?: number };

export function UptimeBar({ status, scale = 1 }: Props): ReactElement {
  const { tones, colors } = useTheme();
  const backgroundColor =
    status === 'unpaired' ? colors.outline : tones[STATUS_LOOK[status].tone].main;
  return <View style={[styles.bar, { height: BAR_HEIGHTS[status] * scale, backgroundColor }]} />;
}

const styles = StyleSheet.create({ bar: { flex: 1, borderRadius: 2 } });
