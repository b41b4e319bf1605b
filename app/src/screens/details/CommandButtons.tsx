// Restart, refresh and identify, with the state of the command just sent.
import { commandKind } from '@signage/core/device/api';
import { screenRoutes } from '@signage/core/screens/api';
import type { Screen } from '@signage/core/screens/screen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EditButton } from '../../components/EditControls';
import { useApiMutation } from '../../services/api/hooks';
import { t } from '../../services/i18n';
import { useEditGuard } from '../../services/useEditGuard';
import { space } from '../../theme';
import { COMMAND_ICONS } from '../status';
import { CommandRow } from './CommandRow';
import { useCommands } from './useCommands';

type Props = { screen: Screen };

export function CommandButtons({ screen: { id, time_zone: zone } }: Props): ReactElement | null {
  const { visible } = useEditGuard();
  const send = useApiMutation(screenRoutes.sendCommand);
  const latest = useCommands(id).items?.[0];
  if (!visible) return null;
  const isNews = latest && (latest.id === send.data?.id || latest.state === 'queued');
  return (
    <View>
      <View style={styles.buttons}>
        {commandKind.options.map((kind) => (
          <EditButton
            key={kind}
            mode="tonal"
            icon={COMMAND_ICONS[kind]}
            label={t(`screens.command.${kind}`)}
            style={styles.button}
            loading={send.isPending && send.variables.body.kind === kind}
            onPress={() => send.mutate({ params: { id }, body: { kind } })}
          />
        ))}
      </View>
      {isNews && <CommandRow command={latest} zone={zone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.sm, gap: space.xs },
});
