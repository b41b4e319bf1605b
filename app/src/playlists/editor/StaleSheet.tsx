// Someone else saved first: what each side changed, and the three ways on. None of them saves.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { Sheet } from '../../components/overlays/Sheet';
import { ScrollBody } from '../../components/ScrollBody';
import { FieldGroup } from '../../schedules/fields/FieldGroup';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { ChangeList } from '../ChangeList';
import { combine } from '../draft/changes';
import type { Design } from '../draft/design';
import { rebase } from '../draft/draft';
import { setDraft } from '../draft/store';
import { discardDraft } from './EditorActions';
import type { Editor } from './useEditor';

type Props = { editor: Editor; onClose: () => void };

export function StaleSheet({ editor, onClose }: Props): ReactElement {
  const { key, latest, design, draft } = editor;
  const base = (draft?.base ?? latest).design;
  const carryOn = (next: Design): void => {
    onClose();
    setDraft(key, rebase(latest, next));
  };

  const footer = (
    <>
      <Button
        label={t('playlists.stale.combine')}
        onPress={() => carryOn(combine(base, design, latest.design))}
      />
      <View style={styles.others}>
        <Button
          mode="outlined"
          label={t('playlists.stale.mine')}
          onPress={() => carryOn(design)}
          style={styles.other}
        />
        <Button
          mode="outlined"
          label={t('playlists.stale.theirs')}
          onPress={() => {
            onClose();
            discardDraft(editor);
          }}
          style={styles.other}
        />
      </View>
    </>
  );
  return (
    <Sheet title={t('playlists.stale.title')} onClose={onClose} footer={footer}>
      <ScrollBody>
        <Hint>{t('playlists.stale.hint')}</Hint>
        <FieldGroup title={t('playlists.stale.theirChanges', { version: latest.version })}>
          <ChangeList before={base} after={latest.design} />
        </FieldGroup>
        <FieldGroup title={t('playlists.stale.myChanges')}>
          <ChangeList before={base} after={design} />
        </FieldGroup>
      </ScrollBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  others: { flexDirection: 'row', gap: space.sm },
  other: { flex: 1, paddingHorizontal: space.sm },
});
