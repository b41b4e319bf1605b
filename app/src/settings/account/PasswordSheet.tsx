// Changes the password, given the current one.
import { accountRoutes } from '@signage/core/accounts/api';
import type { ReactElement } from 'react';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { Hint } from '../../components/Hint';
import { call } from '../../services/api/client';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';

type Props = { onClose: () => void };

export function PasswordSheet({ onClose }: Props): ReactElement {
  const route = accountRoutes.changePassword;
  const form = useSchemaForm(route.body, { current_password: '', password: '' });
  const submit = form.submit(async (body) => {
    await call(route, { body });
    onClose();
    toast.success(t('settings.password.changed'));
  });
  const secret = { control: form.control, secureTextEntry: true, autoCapitalize: 'none' } as const;
  return (
    <FormSheet
      title={t('settings.password.change')}
      form={form}
      action={{ label: t('common.action.save'), onPress: submit }}
      onClose={onClose}>
      <Hint>{t('accounts.newPassword.effect')}</Hint>
      <TextField
        {...secret}
        name="current_password"
        label={t('settings.password.current')}
        autoComplete="current-password"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        {...secret}
        name="password"
        label={t('accounts.newPassword.label')}
        hint={t('accounts.newPassword.hint')}
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
