// The rest of a small organisation's dashboard: its next step, and what its working screens show.
import { screenRoutes } from '@signage/core/screens/api';
import type { Screen } from '@signage/core/screens/screen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '../components/SectionTitle';
import { ScreenCard } from '../screens/ScreenCard';
import { useApiList } from '../services/api/hooks';
import { t } from '../services/i18n';
import { useEditGuard } from '../services/useEditGuard';
import { space } from '../theme';
import { FirstSteps } from './FirstSteps';

type Props = {
  /** The heading while no screen has a problem. */
  allWell: string;
  onOpen: (screen: Screen) => void;
};

export function FewScreens({ allWell, onOpen }: Props): ReactElement | null {
  const { visible: canEdit } = useEditGuard();
  const screens = useApiList(screenRoutes.list, { query: {} }).items;
  if (!screens) return null;
  const working = screens.filter(({ status }) => status === 'online');
  const hasProblems = working.length < screens.length;
  return (
    <View style={[styles.stack, hasProblems && styles.below]}>
      {canEdit && <FirstSteps screens={screens} />}
      {working.length > 0 && (
        <SectionTitle title={hasProblems ? t('dashboard.working') : allWell} />
      )}
      {working.map((screen) => (
        <ScreenCard key={screen.id} withLocation screen={screen} batch={working} onPress={onOpen} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.md }, below: { paddingTop: space.md } });
