// Draws one question from the queue: a confirmation, a name prompt or a sheet of actions.
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Text } from 'react-native-paper';
import type { Action, OpenDialog } from '../../services/feedback/dialogs';
import { toast } from '../../services/feedback/toast';
import { Hint } from '../Hint';
import { Row } from '../lists/Row';
import { DialogFrame } from './DialogFrame';
import { NameDialog } from './NameDialog';
import { Overlay } from './Overlay';
import { SheetHeader } from './SheetHeader';

type Props = { dialog: OpenDialog };

export function OpenQuestion({ dialog }: Props): ReactElement {
  const cancel = (): void => dialog.close(false);
  if (dialog.kind === 'name') return <NameDialog {...dialog} />;

  if (dialog.kind === 'confirm') {
    const accept = {
      label: dialog.confirmLabel,
      destructive: dialog.destructive,
      onPress: () => dialog.close(true),
    };
    return (
      <DialogFrame
        title={dialog.title}
        accept={accept}
        cancelLabel={dialog.cancelLabel}
        onCancel={cancel}>
        {dialog.message && <Hint>{dialog.message}</Hint>}
        {dialog.lines && (
          <Text variant="bodyMedium">{dialog.lines.map((line) => `•  ${line}`).join('\n')}</Text>
        )}
      </DialogFrame>
    );
  }

  const run = async (action: Action): Promise<void> => {
    dialog.close(true);
    try {
      await action.onPress();
    } catch (error) {
      toast.error(error);
    }
  };
  return (
    <Overlay inline label={dialog.title} place="bottom" onClose={cancel}>
      <SheetHeader title={dialog.title} onClose={cancel} />
      <ScrollView>
        {dialog.actions.map((action, index) => (
          <Row
            key={index}
            title={action.label}
            description={action.hint}
            icon={action.icon}
            destructive={action.destructive}
            disabled={action.disabled}
            mark={action.selected === undefined ? undefined : 'radio'}
            checked={action.selected}
            onPress={() => run(action)}
          />
        ))}
      </ScrollView>
    </Overlay>
  );
}
