// Choosing what screens play when no schedule rule applies.
import type { ScreenChanges } from '@signage/core/screens/api';
import type { Screen } from '@signage/core/screens/screen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { ProgrammePicker } from '../content/ProgrammePicker';
import { t } from '../services/i18n';
import { space } from '../theme';
import { QuickPlaylistRow } from './QuickPlaylistRow';

type Props = {
  /** The one screen that this is for, if it is for one. */
  screen?: Screen;
  onPick: (changes: ScreenChanges, name: string) => void;
  onClose: () => void;
};

export function AssignSheet({ screen, onPick, onClose }: Props): ReactElement {
  const pick = (changes: ScreenChanges, name: string): void => {
    onClose();
    onPick(changes, name);
  };
  return (
    <ProgrammePicker
      title={t('screens.assign.title')}
      selectedId={screen?.assigned_id}
      initialType={screen?.assigned_type === 'layout' ? 'layout' : 'playlist'}
      onPick={({ type, id, name }) => pick({ assigned_type: type, assigned_id: id }, name)}
      onClose={onClose}
      header={
        screen && (
          <QuickPlaylistRow
            screenName={screen.name}
            onCreated={({ id, name }) => pick({ assigned_type: 'playlist', assigned_id: id }, name)}
            onLeave={onClose}
          />
        )
      }
      footer={
        <View style={styles.others}>
          {(['schedule', 'none'] as const).map((type) => (
            <Button
              key={type}
              mode="outlined"
              label={t(`screens.assign.${type}`)}
              style={styles.other}
              onPress={() => pick({ assigned_type: type }, t(`screens.assign.${type}`))}
            />
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  others: { flexDirection: 'row', gap: space.sm },
  other: { flex: 1, paddingHorizontal: space.sm },
});
