// Write to support, and read earlier messages with their answers.
import { supportRoutes } from '@signage/core/support/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../components/lists/PagedList';
import { Page } from '../components/Page';
import { SectionTitle } from '../components/SectionTitle';
import type { ViewProps } from '../navigation/views';
import { useApiList } from '../services/api/hooks';
import { t } from '../services/i18n';
import { space } from '../theme';
import { ActivationNotice } from './ActivationNotice';
import { MessageForm } from './MessageForm';
import { useOutbox } from './outbox';
import { TicketCard } from './TicketCard';
import { WaitingCard } from './WaitingCard';

export function SupportView({ route }: ViewProps<'Support'>): ReactElement {
  const list = useApiList(supportRoutes.list, { query: {} });
  const unsent = useOutbox(({ waiting }) => waiting)
    .filter(({ id }) => !list.items?.some((ticket) => ticket.client_id === id))
    .reverse();
  const items = unsent.length > 0 ? [...unsent, ...(list.items ?? [])] : list.items;
  return (
    <Page title={t('support.contact')} query={list}>
      <PagedList
        cards
        list={{ ...list, items }}
        empty={{ icon: 'forum-outline', title: t('support.empty'), hint: t('support.emptyHint') }}
        ListHeaderComponent={
          <View style={styles.header}>
            <ActivationNotice messages={items} />
            <MessageForm screenId={route.params?.screen_id} />
            {Boolean(items?.length) && <SectionTitle title={t('support.messages')} />}
          </View>
        }
        renderItem={({ item }) =>
          'state' in item ? <TicketCard ticket={item} /> : <WaitingCard waiting={item} />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ header: { gap: space.lg, paddingBottom: space.sm } });
