// How a screen has been: uptime, recent errors and commands.
import { screenRoutes } from '@signage/core/screens/api';
import type { ScreenDetail } from '@signage/core/screens/screen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hint } from '../../components/Hint';
import { Row } from '../../components/lists/Row';
import { Loaded } from '../../components/Loaded';
import { NotLoaded } from '../../components/NotLoaded';
import { SectionTitle } from '../../components/SectionTitle';
import { TintedCard } from '../../components/TintedCard';
import { useNav } from '../../navigation/useNav';
import { useApiQuery } from '../../services/api/hooks';
import { formatMoment } from '../../services/format';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { CommandRow } from './CommandRow';
import { UptimeBars } from './UptimeBars';
import { UptimeKey } from './UptimeKey';
import { useCommands } from './useCommands';
import { newsOf } from './useScreen';

const COMMANDS_SHOWN = 10;

type Props = { screen: ScreenDetail };

export function HealthSection({
  screen: { id, time_zone: zone, recent_errors: errors },
}: Props): ReactElement {
  const nav = useNav();
  const uptime = useApiQuery(screenRoutes.uptime, { params: { id } }, { alsoOn: [newsOf(id)] });
  const commands = useCommands(id);
  return (
    <>
      <TintedCard style={styles.uptime}>
        <Loaded query={uptime}>
          {({ day, month }) => (
            <>
              <UptimeBars span="day" strip={day} />
              <UptimeBars span="month" strip={month} />
              <UptimeKey />
            </>
          )}
        </Loaded>
      </TintedCard>
      <Row
        flush
        chevron
        icon="history"
        title={t('screens.detail.history')}
        onPress={() => nav.push('Alerts', { screen_id: id })}
      />
      <View>
        <SectionTitle title={t('screens.detail.errors')} />
        {errors.length === 0 && <Hint>{t('screens.detail.noErrors')}</Hint>}
        {errors.map(({ message, first_at: first, last_at: last }) => (
          <Row
            key={first + message}
            flush
            icon="alert-circle-outline"
            title={message}
            description={[...new Set([formatMoment(first, zone), formatMoment(last, zone)])].join(
              ' – ',
            )}
          />
        ))}
      </View>
      <View>
        <SectionTitle title={t('screens.detail.commands')} />
        {!commands.items && <NotLoaded query={commands} />}
        {commands.items?.length === 0 && <Hint>{t('screens.detail.noCommands')}</Hint>}
        {commands.items?.slice(0, COMMANDS_SHOWN).map((command) => (
          <CommandRow key={command.id} command={command} zone={zone} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ uptime: { gap: space.lg, marginTop: space.sm } });
