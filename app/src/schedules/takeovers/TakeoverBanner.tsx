// The newest takeover with its Stop button, for the Dashboard. Draws nothing while none runs.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TintedCard } from '../../components/TintedCard';
import { useNav } from '../../navigation/useNav';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { TakeoverHeading } from './TakeoverHeading';
import { useTakeovers } from './useTakeovers';

export function TakeoverBanner(): ReactElement | null {
  const nav = useNav();
  const [newest, ...older] = useTakeovers();
  if (!newest) return null;
  const screens = t('schedules.screens', { count: newest.screen_count });
  const notes = [t('schedules.now.confirmed', { confirmed: newest.confirmed_count, screens })];
  if (older.length > 0) notes.push(t('schedules.now.more', { count: older.length }));
  return (
    <TintedCard tone="info" style={styles.banner}>
      <TakeoverHeading takeover={newest} notes={notes} onPress={() => nav.push('ShowNow')} />
    </TintedCard>
  );
}

const styles = StyleSheet.create({ banner: { paddingVertical: space.sm } });
