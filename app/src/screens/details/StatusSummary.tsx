// A screen's status in full: since when, every reason, and what to try.
import type { Screen } from '@signage/core/screens/screen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { EditButton } from '../../components/EditControls';
import { Hint } from '../../components/Hint';
import { Icon } from '../../components/Icon';
import { Meter } from '../../components/Meter';
import { Pill } from '../../components/Pill';
import { TintedCard } from '../../components/TintedCard';
import { useNav } from '../../navigation/useNav';
import { formatMoment } from '../../services/format';
import { t } from '../../services/i18n';
import { useTextScale } from '../../services/useTextScale';
import { space, useTheme } from '../../theme';
import { describeDownload, downloadShare, useStatusLook } from '../status';

type Props = { screen: Screen };

export function StatusSummary({ screen }: Props): ReactElement {
  const nav = useNav();
  const { tones } = useTheme();
  const { status, problem, connected, has_device: hasDevice } = screen;
  const { icon, tone, label } = useStatusLook(status);
  const textScale = useTextScale();
  const share = status === 'offline' ? null : downloadShare(screen);
  return (
    <TintedCard tone={tone} style={styles.card}>
      <View style={styles.top}>
        <Icon name={icon} size={32} color={tones[tone].main} />
        <View style={[styles.words, { flexBasis: 90 * textScale }]}>
          <Text variant="titleMedium" style={{ color: tones[tone].main }}>
            {label}
          </Text>
          <Hint small>
            {t('screens.detail.since', {
              time: formatMoment(screen.status_since, screen.time_zone),
            })}
          </Hint>
        </View>
        {hasDevice && (
          <Pill
            tone={connected ? tone : 'neutral'}
            icon={connected ? 'lan-connect' : 'lan-disconnect'}
            label={t(connected ? 'screens.detail.connected' : 'screens.detail.notConnected')}
          />
        )}
      </View>
      {problem && <Text variant="bodyLarge">{problem.replaceAll('; ', '\n')}</Text>}
      {hasDevice && (status === 'offline' || status === 'unpaired') && (
        <Hint>{t(`screens.detail.advice.${status}`)}</Hint>
      )}
      {(!hasDevice || status === 'offline') && (
        <EditButton
          mode="outlined"
          label={t(hasDevice ? 'screens.manage.replace' : 'screens.manage.pairDevice')}
          onPress={() => nav.navigate('ReplaceDevice', { id: screen.id })}
        />
      )}
      {share !== null && (
        <>
          <Hint>{describeDownload(screen)}</Hint>
          <Meter share={share} />
        </>
      )}
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.sm },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
