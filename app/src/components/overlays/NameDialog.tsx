// Asks for one name, and stays open with it until it is saved.
import { name as usualName } from '@signage/core/api/fields';
import { useState, type ReactElement } from 'react';
import { ApiError, messageOf } from '../../services/api/ApiError';
import type { NamePrompt } from '../../services/feedback/dialogs';
import { t } from '../../services/i18n';
import { TextBox } from '../forms/TextBox';
import { DialogFrame } from './DialogFrame';

type Props = NamePrompt & { close: (accepted: boolean) => void };

export function NameDialog({
  title,
  label = t('common.field.name'),
  initial = '',
  inputMode,
  confirmLabel = t('common.action.save'),
  schema = usualName,
  onSubmit,
  close,
}: Props): ReactElement {
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string>();
  const [saving, setSaving] = useState(false);

  const submit = async (): Promise<void> => {
    const parsed = schema.safeParse(text);
    setError(parsed.error?.issues[0]?.message);
    if (!parsed.success || saving) return;
    setSaving(true);
    try {
      await onSubmit(parsed.data);
      close(true);
    } catch (refusal) {
      setError(
        (refusal instanceof ApiError && Object.values(refusal.fields)[0]) || messageOf(refusal),
      );
      setSaving(false);
    }
  };

  return (
    <DialogFrame
      title={title}
      accept={{ label: confirmLabel, onPress: submit, loading: saving }}
      onCancel={() => close(false)}>
      <TextBox
        autoFocus
        selectTextOnFocus
        inputMode={inputMode}
        autoCapitalize={inputMode ? 'none' : 'sentences'}
        label={label}
        value={text}
        onChangeText={setText}
        error={error}
        onSubmitEditing={submit}
      />
    </DialogFrame>
  );
}
