// A message and an optional screen. It works offline, since it only fills the outbox.
import { screenRoutes } from '@signage/core/screens/api';
import { supportRoutes } from '@signage/core/support/api';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { ChoiceField } from '../components/forms/ChoiceField';
import { FormError } from '../components/forms/FormError';
import { TextField } from '../components/forms/TextField';
import { useDiscardGuard } from '../components/forms/useDiscardGuard';
import { useSchemaForm } from '../components/forms/useSchemaForm';
import { Row } from '../components/lists/Row';
import { listedScreen } from '../screens/details/listedScreen';
import { ScreenPicker } from '../screens/ScreenPicker';
import { useApiQuery } from '../services/api/hooks';
import { useOnline } from '../services/connection';
import { t } from '../services/i18n';
import { space } from '../theme';
import { queueMessage } from './outbox';

/** Offline, a list that was loaded may know the name. */
function useScreenName(id: string | null | undefined): string | null {
  const query = useApiQuery(screenRoutes.get, { params: { id: id ?? '' } }, { enabled: !!id });
  if (!id) return null;
  return query.data?.name ?? listedScreen(id)?.screen.name ?? t('support.form.someScreen');
}

type Props = { screenId: string | undefined };

export function MessageForm({ screenId }: Props): ReactElement {
  const online = useOnline();
  const form = useSchemaForm(supportRoutes.create.body, {
    message: '',
    screen_id: screenId ?? null,
  });
  const { field: screen, fieldState } = useController({ control: form.control, name: 'screen_id' });
  const screenName = useScreenName(screen.value);
  const [picking, setPicking] = useState(false);
  useDiscardGuard(Boolean(form.formState.dirtyFields.message));

  const pick = (id: string | null): void => {
    screen.onChange(id);
    setPicking(false);
  };
  const submit = form.submit(async ({ message, screen_id = null }) => {
    await queueMessage({ message, screen_id, screen_name: screenName });
    form.reset({ message: '', screen_id: null });
    Keyboard.dismiss();
  });

  return (
    <View style={styles.form}>
      <TextField
        control={form.control}
        name="message"
        label={t('support.form.message')}
        placeholder={t('support.form.placeholder')}
        multiline
        contentStyle={styles.message}
      />
      <ChoiceField
        label={t('support.form.screen')}
        value={screenName ?? undefined}
        placeholder={t('support.form.noScreen')}
        hint={t('support.form.screenHint')}
        error={fieldState.error?.message}
        onPress={() => setPicking(true)}
      />
      <FormError message={form.error} />
      <Button
        icon="send-outline"
        label={t(online ? 'support.form.send' : 'support.form.sendLater')}
        loading={form.saving}
        onPress={submit}
      />
      {picking && (
        <ScreenPicker
          selectedIds={screen.value ? [screen.value] : []}
          header={
            <Row
              mark="radio"
              checked={!screen.value}
              icon="television-off"
              title={t('support.form.noScreen')}
              onPress={() => pick(null)}
            />
          }
          onPick={({ id }) => pick(id)}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: space.md }, message: { minHeight: 112 } });
