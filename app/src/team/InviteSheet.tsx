// Invites someone by email, with a role.
import { ROLES } from '@signage/core/accounts/roles';
import { teamRoutes } from '@signage/core/team/api';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FormSheet } from '../components/forms/FormSheet';
import { TextField } from '../components/forms/TextField';
import { useSchemaForm } from '../components/forms/useSchemaForm';
import { Row } from '../components/lists/Row';
import { save } from '../services/api/hooks';
import { toast } from '../services/feedback/toast';
import { t } from '../services/i18n';
import { copyLink } from './copyLink';
import { describeRole } from './describeRole';

type Props = { onClose: () => void };

export function InviteSheet({ onClose }: Props): ReactElement {
  const form = useSchemaForm(teamRoutes.invite.body, { email: '', role: 'editor' });
  const { field: chosen } = useController({ control: form.control, name: 'role' });
  const submit = form.submit(async (body) => {
    const invitation = await save(teamRoutes.invite, { body });
    onClose();
    toast.success(t('team.invite.sent', { email: invitation.email }), {
      label: t('team.invitation.copy'),
      onPress: () => void copyLink(invitation),
    });
  });
  return (
    <FormSheet
      title={t('team.invite.title')}
      form={form}
      action={{ label: t('team.invite.submit'), onPress: submit }}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="email"
        label={t('accounts.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <View role="radiogroup" aria-label={t('team.role.label')}>
        {ROLES.map((role) => {
          const { label, hint, icon } = describeRole(role);
          return (
            <Row
              key={role}
              flush
              mark="radio"
              checked={chosen.value === role}
              icon={icon}
              title={label}
              description={hint}
              onPress={() => chosen.onChange(role)}
            />
          );
        })}
      </View>
    </FormSheet>
  );
}
