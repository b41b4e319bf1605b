// One member. A tap offers the roles, and removing them.
import { ROLES, type Role } from '@signage/core/accounts/roles';
import { teamRoutes, type Member } from '@signage/core/team/api';
import type { ReactElement } from 'react';
import { Row } from '../components/lists/Row';
import { useAccount } from '../services/account';
import { save, useApiMutation } from '../services/api/hooks';
import { confirm, showActions } from '../services/feedback/dialogs';
import { toast } from '../services/feedback/toast';
import { t } from '../services/i18n';
import { useEditGuard } from '../services/useEditGuard';
import { describeRole } from './describeRole';
import { leaveOrganization } from './leaveOrganization';

async function removeMember({ id, email }: Member): Promise<void> {
  const sure = await confirm({
    title: t('team.remove.title', { email }),
    message: t('team.remove.message'),
    confirmLabel: t('common.action.remove'),
    destructive: true,
  });
  if (!sure) return;
  await save(teamRoutes.removeMember, { params: { id } });
  toast.success(t('team.remove.done', { email }));
}

function confirmSteppingDown(): Promise<boolean> {
  return confirm({
    title: t('team.stepDown.title'),
    message: t('team.stepDown.message'),
    confirmLabel: t('team.stepDown.confirm'),
    destructive: true,
  });
}

type Props = { member: Member };

export function MemberRow({ member }: Props): ReactElement {
  const { user, organization } = useAccount();
  const owning = useEditGuard('owner');
  const removing = useEditGuard('owner_any_plan');
  const change = useApiMutation(teamRoutes.changeRole, ({ email, role }) =>
    toast.success(t(`team.role.${role}Now`, { email })),
  );
  const isSelf = member.user_id === user.id;

  const setRole = owning.guard(async (role: Role) => {
    if (role === member.role || (isSelf && !(await confirmSteppingDown()))) return;
    change.mutate({ params: { id: member.id }, body: { role } });
  });
  const showOptions = (): void =>
    showActions(member.email, [
      ...ROLES.map((role) => ({
        ...describeRole(role),
        selected: role === member.role,
        onPress: () => setRole(role),
      })),
      {
        label: t(isSelf ? 'team.leave.action' : 'team.remove.action'),
        icon: isSelf ? 'exit-run' : 'account-remove-outline',
        destructive: true,
        onPress: () => (isSelf ? leaveOrganization(organization.name) : removeMember(member)),
      },
    ]);

  const { label, icon } = describeRole(member.role);
  return (
    <Row
      chevron
      icon={icon}
      title={member.email}
      description={isSelf ? t('team.you', { role: label }) : label}
      onPress={removing.guard(showOptions)}
    />
  );
}
