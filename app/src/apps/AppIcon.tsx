// An app's symbol, on a tile tinted by its category.
import { findApp } from '@signage/content-apps/catalogue';
import type { AppCategory } from '@signage/content-apps/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { radius, useTheme } from '../theme';

export const CATEGORIES: AppCategory[] = [
  'feeds',
  'food_retail',
  'messages',
  'time',
  'visitors',
  'workplace',
  'data',
];

type Props = { appKey: string; size?: number };

export function AppIcon({ appKey, size = 44 }: Props): ReactElement {
  const { palette } = useTheme();
  const app = findApp(appKey);
  const tint = (app && palette[CATEGORIES.indexOf(app.category)]) ?? palette[0];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tint.container }]}>
      <Icon name={app?.icon ?? 'puzzle-outline'} size={size * 0.55} color={tint.main} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
});
