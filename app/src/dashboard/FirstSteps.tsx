// The way from an empty organisation to a picture on a TV. It goes once something is playing.
import { assetRoutes } from '@signage/core/media/api';
import { playlistRoutes } from '@signage/core/playlists/api';
import { screenRoutes } from '@signage/core/screens/api';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EditButton, EditRow } from '../components/EditControls';
import { Hint } from '../components/Hint';
import { SectionTitle } from '../components/SectionTitle';
import { TintedCard } from '../components/TintedCard';
import { openTab, useNav } from '../navigation/useNav';
import { useApiList } from '../services/api/hooks';
import { t } from '../services/i18n';
import { serverUrl } from '../services/server';
import { space, useTheme } from '../theme';

type Props = { hasScreens: boolean };

export function FirstSteps({ hasScreens }: Props): ReactElement | null {
  const nav = useNav();
  const { tones } = useTheme();
  const screens = useApiList(screenRoutes.list, { query: {} }, { enabled: hasScreens }).items;
  const assets = useApiList(assetRoutes.list, { query: {} }).items;
  const playlists = useApiList(playlistRoutes.list, { query: {} }).items;
  const first = hasScreens ? screens?.[0] : undefined;
  const playing =
    screens?.some((screen) => screen.assigned_type !== 'none') ||
    playlists?.some((playlist) => playlist.screen_count > 0);
  if (hasScreens && (!screens || !playlists || playing)) return null;

  const pair = (): void => nav.navigate('PairScreen');
  const steps = [
    { name: 'pair', done: hasScreens, go: pair },
    { name: 'upload', done: Boolean(assets?.length), go: () => openTab('Media') },
    {
      name: 'playlist',
      done: Boolean(playlists?.length),
      go: () => nav.navigate('PlaylistEditor'),
    },
    {
      name: 'assign',
      done: false,
      go: first ? () => nav.navigate('ScreenDetail', { id: first.id }) : pair,
    },
  ] as const;

  return (
    <>
      {!hasScreens && (
        <TintedCard tone="info" style={styles.prompt}>
          <SectionTitle title={t('dashboard.first.title')} />
          <Hint>{t('dashboard.first.hint', { url: serverUrl('/player') })}</Hint>
          <EditButton icon="plus" label={t('screens.pair.title')} onPress={pair} />
        </TintedCard>
      )}
      <TintedCard style={styles.steps}>
        <SectionTitle title={t('dashboard.steps.title')} />
        {steps.map(({ name, done, go }, index) => (
          <EditRow
            key={name}
            flush
            chevron={!done}
            value={done ? t('common.action.done') : undefined}
            icon={done ? 'check-circle' : `numeric-${index + 1}-circle-outline`}
            iconColor={tones[done ? 'good' : 'info'].main}
            title={t(`dashboard.steps.${name}`)}
            onPress={go}
          />
        ))}
      </TintedCard>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { padding: space.lg, gap: space.md },
  steps: { paddingHorizontal: space.lg, paddingBottom: space.xs, gap: 0 },
});
