// One invitation. A tap offers to copy its link, mail it again or revoke it.
import { teamRoutes, type Invitation } from '@signage/core/team/api';
import type { ReactElement } from 'react';
import { Row } from '../components/lists/Row';
import { save, useApiMutation } from '../services/api/hooks';
import { showActions } from '../services/feedback/dialogs';
import { toast } from '../services/feedback/toast';
import { formatDate } from '../services/format';
import { t } from '../services/i18n';
import { useEditGuard } from '../services/useEditGuard';
import { useTheme } from '../theme';
import { copyLink } from './copyLink';

type Props = { invitation: Invitation };

export function InvitationRow({ invitation }: Props): ReactElement {
  const { id, email, expired } = invitation;
  const { tones } = useTheme();
  const { guard, disabled } = useEditGuard('owner');
  const resend = useApiMutation(teamRoutes.resendInvitation, () =>
    toast.success(t('team.invite.sent', { email })),
  );

  const revoke = async (): Promise<void> => {
    await save(teamRoutes.revokeInvitation, { params: { id } });
    toast.success(t('team.invitation.revoked'));
  };
  const showOptions = (): void =>
    showActions(email, [
      !expired && {
        label: t('team.invitation.copy'),
        hint: t('team.invitation.copyHint'),
        icon: 'link-variant',
        onPress: () => copyLink(invitation),
      },
      {
        label: t('team.invitation.resend'),
        hint: t('team.invitation.resendHint'),
        icon: 'email-sync-outline',
        disabled,
        onPress: guard(() => resend.mutate({ params: { id } })),
      },
      {
        label: t('team.invitation.revoke'),
        hint: t('team.invitation.revokeHint'),
        icon: 'link-variant-off',
        destructive: true,
        disabled,
        onPress: revoke,
      },
    ]);

  return (
    <Row
      chevron
      icon={expired ? 'email-alert-outline' : 'email-outline'}
      iconColor={expired ? tones.warning.main : undefined}
      title={email}
      description={t(expired ? 'team.invitation.expired' : 'team.invitation.open', {
        role: t(`team.role.${invitation.role}`),
        date: formatDate(invitation.expires_at),
      })}
      onPress={showOptions}
    />
  );
}
