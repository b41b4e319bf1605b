// The rule as a sentence, its conflicts in a line, and the buttons. It stays in view.
import type { ConflictReport } from '@signage/core/schedules/answers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CappedText } from '../../components/CappedText';
import { EditButton } from '../../components/EditControls';
import { FormError } from '../../components/forms/FormError';
import { Pill } from '../../components/Pill';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { verdictOf } from './verdict';

type Props = {
  sentence: string;
  problem: string | undefined;
  report: ConflictReport | undefined;
  saving: boolean;
  onPreview: (() => void) | undefined;
  onSave: () => void;
};

export function RuleFooter({
  sentence,
  problem,
  report,
  saving,
  onPreview,
  onSave,
}: Props): ReactElement {
  return (
    <>
      {problem ? (
        <FormError message={problem} />
      ) : (
        <View aria-live="polite" style={styles.summary}>
          <CappedText variant="titleSmall" maxFontSizeMultiplier={1.3}>
            {sentence}
          </CappedText>
          {report && <Pill {...verdictOf(report)} />}
        </View>
      )}
      <View style={styles.buttons}>
        <Button
          mode="outlined"
          label={t('schedules.rule.preview')}
          disabled={!onPreview}
          onPress={() => onPreview?.()}
          style={styles.button}
        />
        <EditButton
          label={t('common.action.save')}
          loading={saving}
          onPress={onSave}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', gap: space.xs },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
