// Sign in with a password, or ask for a link that signs in or sets a new password.
import { accountRoutes, email } from '@signage/core/accounts/api';
import * as Linking from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Divider } from 'react-native-paper';
import { z } from 'zod';
import { Button } from '../components/Button';
import { FormError } from '../components/forms/FormError';
import { TextField } from '../components/forms/TextField';
import { useSchemaForm } from '../components/forms/useSchemaForm';
import { Notice } from '../components/Notice';
import { call } from '../services/api/client';
import { t } from '../services/i18n';
import { useServer } from '../services/server';
import { setSession } from '../services/session';
import { EntryFrame } from './EntryFrame';
import { serverAddress } from './serverAddress';

const ON_PHONE = Platform.OS !== 'web';
const LINK_ROUTES = { magic: accountRoutes.requestMagicLink, reset: accountRoutes.requestReset };

const withPassword = accountRoutes.logIn.body.extend({ server: serverAddress });
const withLink = z.object({ email, password: z.string(), server: serverAddress });

type Way = 'password' | keyof typeof LINK_ROUTES;

export function SignInView(): ReactElement {
  const [way, setWay] = useState<Way>('password');
  const [sentTo, setSentTo] = useState<string>();
  const form = useSchemaForm(way === 'password' ? withPassword : withLink, {
    email: '',
    password: '',
    server: useServer.getState().address,
  });

  const submit = form.submit(async ({ server, ...credentials }) => {
    useServer.setState({ address: server });
    if (way === 'password')
      return setSession(await call(accountRoutes.logIn, { body: credentials }));
    await call(LINK_ROUTES[way], {
      body: { email: credentials.email, client: ON_PHONE ? 'phone' : 'web' },
    });
    setSentTo(credentials.email);
  });

  const switchTo = (next: Way) => () => {
    form.clearErrors();
    setSentTo(undefined);
    setWay(next);
  };

  const openSignUp = async (): Promise<void> => {
    if (!(await form.trigger('server', { shouldFocus: true }))) return;
    const page = `${serverAddress.parse(form.getValues('server'))}/signup`;
    if (ON_PHONE) await Linking.openURL(page);
    else window.location.assign(page);
  };

  return (
    <EntryFrame title={t(`accounts.${way}.title`)} hint={t(`accounts.${way}.hint`)}>
      {ON_PHONE && (
        <TextField
          control={form.control}
          name="server"
          label={t('accounts.server.label')}
          hint={t('accounts.server.hint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <TextField
        control={form.control}
        name="email"
        label={t('accounts.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={way === 'password' ? () => form.setFocus('password') : submit}
      />
      {way === 'password' && (
        <TextField
          control={form.control}
          name="password"
          label={t('accounts.password.label')}
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          onSubmitEditing={submit}
        />
      )}
      <FormError message={form.error} />
      {sentTo && (
        <Notice
          tone="good"
          icon="email-check-outline"
          text={t('accounts.sent', { email: sentTo })}
        />
      )}
      <Button
        label={t(sentTo ? 'accounts.sendAgain' : `accounts.${way}.submit`)}
        onPress={submit}
        loading={form.saving}
      />
      {way === 'password' ? (
        <>
          <Button
            mode="outlined"
            icon="email-outline"
            label={t('accounts.magic.offer')}
            onPress={switchTo('magic')}
          />
          <Button mode="text" label={t('accounts.reset.offer')} onPress={switchTo('reset')} />
        </>
      ) : (
        <Button mode="text" label={t('accounts.password.offer')} onPress={switchTo('password')} />
      )}
      <Divider />
      <Notice icon="gift-outline" text={t('accounts.signUp.note')} />
      <Button
        mode="text"
        icon="open-in-new"
        label={t('accounts.signUp.action')}
        onPress={openSignUp}
      />
    </EntryFrame>
  );
}
