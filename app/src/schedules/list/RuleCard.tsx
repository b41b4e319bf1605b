// One rule in the list: what, when and where.
import type { ScheduleRule } from '@signage/core/schedules/rule';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { EditIconAction } from '../../components/EditControls';
import { Hint } from '../../components/Hint';
import { Pill } from '../../components/Pill';
import { TintedCard } from '../../components/TintedCard';
import { useNav } from '../../navigation/useNav';
import { t } from '../../services/i18n';
import { space, TOUCH } from '../../theme';
import { PLACE_ICONS } from '../places';
import { differsFromPhone, sayRule, sayTiming } from '../words';
import { showRuleActions } from './ruleActions';

const LOOKS = {
  running: { tone: 'good', icon: 'calendar-check' },
  upcoming: { tone: 'info', icon: 'clock-outline' },
  ended: { tone: 'neutral', icon: 'check' },
} as const;

type Props = { rule: ScheduleRule };

export function RuleCard({ rule }: Props): ReactElement {
  const nav = useNav();
  const { id, content_name, state, time_zone, priority } = rule;
  const abroad = time_zone !== null && differsFromPhone(time_zone, Date.now());
  return (
    <View>
      <TintedCard onPress={() => nav.push('ScheduleRule', { id })}>
        <View style={styles.words}>
          <Text variant="titleMedium" numberOfLines={2}>
            {content_name}
          </Text>
          <Hint>{abroad ? sayRule(rule, time_zone) : sayTiming(rule)}</Hint>
        </View>
        <View style={styles.facts}>
          {rule.paused && state !== 'ended' ? (
            <Pill tone="warning" icon="pause" label={t('schedules.paused')} />
          ) : (
            <Pill {...LOOKS[state]} label={t(`schedules.list.${state}`)} />
          )}
          <Pill
            icon={PLACE_ICONS[rule.target_type]}
            label={rule.target_name ?? t('schedules.allScreens')}
          />
          <Pill label={t('schedules.priority', { priority })} />
        </View>
      </TintedCard>
      <View style={styles.menu}>
        <EditIconAction
          icon="dots-vertical"
          label={t('schedules.list.actions', { name: content_name })}
          onPress={() => showRuleActions(rule, nav)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { paddingRight: TOUCH - space.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  menu: { position: 'absolute', top: 2, right: 0 },
});
