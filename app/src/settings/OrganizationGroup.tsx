// The open organisation: rename it, switch to another, or leave it.
import { accountRoutes } from '@signage/core/accounts/api';
import type { ReactElement } from 'react';
import { EditRow } from '../components/EditControls';
import { FoldingGroup } from '../components/lists/FoldingGroup';
import { useAccount } from '../services/account';
import { save } from '../services/api/hooks';
import { promptName, showActions } from '../services/feedback/dialogs';
import { t } from '../services/i18n';
import { switchOrganization } from '../services/switchOrganization';
import { leaveOrganization } from '../team/leaveOrganization';

export function OrganizationGroup(): ReactElement {
  const { organization, organizations, role } = useAccount();
  const rename = (): Promise<boolean> =>
    promptName({
      title: t('settings.organization.rename'),
      initial: organization.name,
      onSubmit: (name) => save(accountRoutes.renameOrganization, { body: { name } }),
    });
  const choose = (): void =>
    showActions(
      t('settings.organization.switch'),
      organizations.map(({ id, name, role: roleThere }) => ({
        label: name,
        hint: t(`team.role.${roleThere}`),
        selected: id === organization.id,
        onPress: () => id !== organization.id && switchOrganization(id),
      })),
    );
  return (
    <FoldingGroup
      icon="domain"
      title={t('settings.organization.title')}
      description={`${organization.name} · ${t(`team.role.${role}`)}`}>
      <EditRow
        need="owner"
        chevron
        icon="pencil-outline"
        title={t('settings.organization.rename')}
        onPress={rename}
      />
      {organizations.length > 1 && (
        <EditRow
          need="member"
          chevron
          icon="swap-horizontal"
          title={t('settings.organization.switch')}
          onPress={choose}
        />
      )}
      <EditRow
        need="member"
        destructive
        icon="exit-run"
        title={t('team.leave.action')}
        onPress={() => leaveOrganization(organization.name)}
      />
    </FoldingGroup>
  );
}
