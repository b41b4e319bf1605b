// Invitations that nobody has accepted yet, above the members.
import { teamRoutes } from '@signage/core/team/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { SectionTitle } from '../components/SectionTitle';
import { useApiList } from '../services/api/hooks';
import { t } from '../services/i18n';
import { space } from '../theme';
import { InvitationRow } from './InvitationRow';

type Props = { search: string | undefined };

export function Invitations({ search = '' }: Props): ReactElement | null {
  const list = useApiList(teamRoutes.invitations, { query: {} }, { alsoOn: ['members'] });
  const shown = list.items?.filter(({ email }) => email.includes(search.toLowerCase())) ?? [];
  if (shown.length === 0 && !list.hasMore) return null;
  return (
    <>
      <View style={styles.heading}>
        <SectionTitle title={t('team.invitations')} />
      </View>
      {shown.map((invitation) => (
        <InvitationRow key={invitation.id} invitation={invitation} />
      ))}
      {list.hasMore && (
        <Button mode="text" label={t('common.state.loadMore')} onPress={list.loadMore} />
      )}
      <View style={styles.heading}>
        <SectionTitle title={t('team.members')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});
