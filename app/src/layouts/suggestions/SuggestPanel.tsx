// "AI suggest": a prompt, and the drafts that come of it.
import { MAX_PROMPT, suggestionInput } from '@signage/core/layouts/api';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EditButton } from '../../components/EditControls';
import { TextBox } from '../../components/forms/TextBox';
import { Notice } from '../../components/Notice';
import { useNav } from '../../navigation/useNav';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import type { Draft } from '../draft/useDraft';
import { DraftChoices } from './DraftChoices';
import { SuggestionStatus } from './SuggestionStatus';
import type { Suggester } from './useSuggestions';

type Props = { suggester: Suggester; draft: Draft };

export function SuggestPanel({ suggester, draft }: Props): ReactElement {
  const nav = useNav();
  const { prompt, answer, state } = suggester;
  const [problem, setProblem] = useState<string>();
  const missing = answer?.missing_apps ?? [];

  const ask = (): void => {
    const { error } = suggestionInput.safeParse({ prompt });
    setProblem(error?.issues[0]?.message);
    if (error) return;
    Keyboard.dismiss();
    suggester.ask(draft.design);
  };

  return (
    <>
      <SuggestionStatus suggester={suggester} />
      {answer && <DraftChoices answer={answer} draft={draft} />}
      {missing.length > 0 && (
        <Notice
          tone="warning"
          icon="puzzle-outline"
          text={t('layouts.suggest.missing', { count: missing.length, apps: missing.join(', ') })}
          action={{ label: t('layouts.suggest.setUp'), onPress: () => nav.push('AppCatalogue') }}
        />
      )}
      <TextBox
        multiline
        label={t('layouts.suggest.prompt')}
        hint={answer ? undefined : t('layouts.suggest.hint')}
        error={problem}
        maxLength={MAX_PROMPT}
        value={prompt}
        onChangeText={(text) => {
          setProblem(undefined);
          suggester.setPrompt(text);
        }}
      />
      <View style={styles.buttons}>
        <Button
          mode="text"
          label={t(answer ? 'common.action.done' : 'common.action.close')}
          onPress={suggester.close}
        />
        <EditButton
          mode="tonal"
          icon="creation"
          label={t('layouts.suggest.ask')}
          loading={state === 'waiting'}
          onPress={ask}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
