// Steps through days, weeks or months, or jumps to a date.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconAction } from '../../components/IconAction';
import { t } from '../../services/i18n';
import { radius, space, TOUCH } from '../../theme';
import { DatePicker } from '../fields/DatePicker';
import { step, titleOf, type Span } from './spans';

type Props = { span: Span; date: string; today: string; onChange: (date: string) => void };

export function DateBar({ span, date, today, onChange }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const title = titleOf(date, span);
  return (
    <View style={styles.bar}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={`${t('schedules.calendar.pickDate')}: ${title}`}
        onPress={() => setPicking(true)}
        style={styles.date}>
        <>
          <Text variant="titleMedium" style={styles.title}>
            {title}
          </Text>
          <Icon name="menu-down" size={20} />
        </>
      </TouchableRipple>
      {title !== titleOf(today, span) && (
        <Button mode="text" label={t('schedules.calendar.today')} onPress={() => onChange(today)} />
      )}
      <IconAction
        icon="chevron-left"
        label={t(`schedules.calendar.previous.${span}`)}
        onPress={() => onChange(step(date, span, -1))}
      />
      <IconAction
        icon="chevron-right"
        label={t(`schedules.calendar.next.${span}`)}
        onPress={() => onChange(step(date, span, 1))}
      />
      {picking && (
        <DatePicker
          label={t('schedules.calendar.pickDate')}
          value={date}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  date: {
    flex: 1,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sm,
    borderRadius: radius.sm,
  },
  title: { flexShrink: 1, fontWeight: '600' },
});
