// The password that completes a reset or an invitation, and signs the user in.
import { accountRoutes, newPassword, type Session } from '@signage/core/accounts/api';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '../components/Button';
import { FormError } from '../components/forms/FormError';
import { TextField } from '../components/forms/TextField';
import { useSchemaForm } from '../components/forms/useSchemaForm';
import { t } from '../services/i18n';
import { enterByLink } from './accountLink';

type Props = { isNew: boolean; submitLabel: string; send: (password: string) => Promise<Session> };

export function LinkPasswordForm({ isNew, submitLabel, send }: Props): ReactElement {
  const password = isNew ? newPassword : accountRoutes.logIn.body.shape.password;
  const form = useSchemaForm(z.object({ password }), { password: '' });
  const submit = form.submit(async (values) => enterByLink(await send(values.password)));
  return (
    <>
      <TextField
        control={form.control}
        name="password"
        label={t(isNew ? 'accounts.newPassword.label' : 'accounts.password.label')}
        hint={isNew ? t('accounts.newPassword.hint') : undefined}
        secureTextEntry
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        onSubmitEditing={submit}
      />
      <FormError message={form.error} />
      <Button label={submitLabel} onPress={submit} loading={form.saving} />
    </>
  );
}
