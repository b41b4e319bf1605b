// A rule's priority, a step at a time.
import { MAX_PRIORITY, MIN_PRIORITY } from '@signage/core/schedules/rule';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Hint } from '../../components/Hint';
import { IconAction } from '../../components/IconAction';
import { t } from '../../services/i18n';
import { radius, useTheme } from '../../theme';
import { FieldGroup } from '../fields/FieldGroup';
import type { RuleFieldProps } from './ruleValues';

export function PriorityField({
  values: { priority },
  disabled,
  onChange,
}: RuleFieldProps): ReactElement {
  const { colors } = useTheme();
  const stepper = (
    <View style={[styles.stepper, { borderColor: colors.outline }]}>
      <IconAction
        icon="minus"
        label={t('schedules.rule.lower')}
        disabled={disabled || priority <= MIN_PRIORITY}
        onPress={() => onChange({ priority: priority - 1 })}
      />
      <Text aria-live="polite" variant="titleMedium" style={styles.value}>
        {t('schedules.rule.outOf', { priority, most: MAX_PRIORITY })}
      </Text>
      <IconAction
        icon="plus"
        label={t('schedules.rule.raise')}
        disabled={disabled || priority >= MAX_PRIORITY}
        onPress={() => onChange({ priority: priority + 1 })}
      />
    </View>
  );
  return (
    <FieldGroup title={t('schedules.rule.priority')} right={stepper}>
      <Hint small>{t('schedules.rule.priorityHint')}</Hint>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.md },
  value: { minWidth: 72, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
