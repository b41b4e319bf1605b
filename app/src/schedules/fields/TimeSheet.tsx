// Picks a time of day on a dial or by typing. It is open for as long as it is rendered.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TimePicker } from 'react-native-paper-dates';
import { Button } from '../../components/Button';
import { IconAction } from '../../components/IconAction';
import { Sheet } from '../../components/overlays/Sheet';
import { usesAmPm } from '../../services/format';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { PICKER_LOCALE } from './pickerLocale';

type Props = {
  label: string;
  /** Minutes since midnight, as is what `onPick` is given. */
  minute: number;
  onPick: (minute: number) => void;
  onClose: () => void;
};

type Clock = { hours: number; minutes: number; focused?: 'hours' | 'minutes' };

export function TimeSheet({ label, minute, onPick, onClose }: Props): ReactElement {
  const amPm = usesAmPm();
  const [{ hours, minutes }, setClock] = useState({
    hours: Math.floor(minute / 60),
    minutes: minute % 60,
  });
  const [focused, setFocused] = useState<'hours' | 'minutes'>('hours');
  const [typing, setTyping] = useState(false);

  const change = (next: Clock): void => {
    // The library takes a 12 that is typed beside AM for noon.
    const midnight = amPm && next.hours === 12 && hours > 0 && hours < 12;
    setClock({ hours: midnight ? 0 : next.hours % 24, minutes: next.minutes });
    if (next.focused) setFocused(next.focused);
  };
  const footer = (
    <View style={styles.buttons}>
      <IconAction
        icon={typing ? 'clock-outline' : 'keyboard-outline'}
        label={t(typing ? 'schedules.time.dial' : 'schedules.time.type')}
        onPress={() => setTyping(!typing)}
      />
      <Button
        label={t('common.action.ok')}
        onPress={() => onPick(hours * 60 + minutes)}
        style={styles.accept}
      />
    </View>
  );
  return (
    <Sheet title={label} footer={footer} onClose={onClose}>
      <View style={styles.picker}>
        <TimePicker
          locale={PICKER_LOCALE}
          use24HourClock={!amPm}
          inputType={typing ? 'keyboard' : 'picker'}
          hours={hours}
          minutes={minutes}
          focused={focused}
          onFocusInput={setFocused}
          onChange={change}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center', paddingBottom: space.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  accept: { flex: 1 },
});
