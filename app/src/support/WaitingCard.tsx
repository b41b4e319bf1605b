// A message that is still on this device, and why.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Hint } from '../components/Hint';
import { useOnline } from '../services/connection';
import { confirm } from '../services/feedback/dialogs';
import { t } from '../services/i18n';
import { MessageCard } from './MessageCard';
import { flushOutbox, useOutbox, withdrawMessage, type Waiting } from './outbox';

type Props = { waiting: Waiting };

export function WaitingCard({ waiting }: Props): ReactElement {
  const online = useOnline();
  const failure = useOutbox(({ failures }) => failures[waiting.id]);
  const held = !online || failure !== undefined;
  const withdraw = async (): Promise<void> => {
    const sure = await confirm({
      title: t('support.waiting.deleteAsk'),
      confirmLabel: t('common.action.delete'),
      destructive: true,
    });
    if (sure) await withdrawMessage(waiting);
  };
  const label = t(held ? 'support.state.waiting' : 'support.state.sending');
  return (
    <MessageCard of={waiting} tone="neutral" state={{ label, icon: 'clock-outline' }}>
      {held && (
        <>
          <Hint small>{online ? failure : t('support.waiting.offline')}</Hint>
          <View style={styles.actions}>
            <Button mode="text" destructive label={t('common.action.delete')} onPress={withdraw} />
            {online && (
              <Button mode="text" label={t('common.action.retry')} onPress={flushOutbox} />
            )}
          </View>
        </>
      )}
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
