// A message that support has, with its answers.
import type { Ticket } from '@signage/core/support/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Hint } from '../components/Hint';
import { useAccount } from '../services/account';
import { formatMoment } from '../services/format';
import { t } from '../services/i18n';
import { radius, space, useTheme } from '../theme';
import { MessageCard } from './MessageCard';

const LOOK = {
  open: { tone: 'info', icon: 'check' },
  answered: { tone: 'good', icon: 'message-reply-text-outline' },
  closed: { tone: 'neutral', icon: 'archive-outline' },
} as const;

type Props = { ticket: Ticket };

export function TicketCard({ ticket }: Props): ReactElement {
  const { tones } = useTheme();
  const { user } = useAccount();
  const state = { ...LOOK[ticket.state], label: t(`support.state.${ticket.state}`) };
  return (
    <MessageCard of={ticket} state={state}>
      {ticket.user_id !== user.id && (
        <Hint small>{t('support.from', { email: ticket.user_email })}</Hint>
      )}
      {ticket.answers.map(({ text, at }, index) => (
        <View key={index} style={[styles.answer, { backgroundColor: tones.good.container }]}>
          <Hint small>{t('support.answeredAt', { time: formatMoment(at) })}</Hint>
          <Text selectable variant="bodyLarge">
            {text}
          </Text>
        </View>
      ))}
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  answer: { borderRadius: radius.sm, padding: space.md, gap: space.xs },
});
