// Under the rows: add, upload, and the next step, which is to save and then to put it on screens.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EditButton, EditIconAction } from '../../components/EditControls';
import { FormError } from '../../components/forms/FormError';
import { Notice } from '../../components/Notice';
import { chooseUploads } from '../../media/uploads/chooseUploads';
import { DeliveryProgress } from '../../screens/DeliveryProgress';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { addItems } from '../draft/edits';
import type { Editor } from './useEditor';
import type { Saving } from './useSave';

type Props = {
  editor: Editor;
  saving: Saving;
  delivering: boolean;
  onDismissDelivery: () => void;
  onAdd: () => void;
  onUploaded: () => void;
  onAssign: () => void;
};

export function EditorFooter({ editor, saving, ...props }: Props): ReactElement {
  const { saved, draft } = editor;
  const empty = editor.design.items.length === 0;
  const upload = (): void =>
    chooseUploads({ folder_id: null }, ({ id }) => {
      if (editor.edit(addItems([{ type: 'asset', id }]))) props.onUploaded();
    });
  return (
    <>
      {props.delivering && saved && !draft && (
        <DeliveryProgress
          key={saved.version}
          of={{ content: { type: 'playlist', id: saved.id } }}
          label={t('playlists.save.done', { version: saved.version })}
          onDismiss={props.onDismissDelivery}
        />
      )}
      {saving.awaited && (
        <Notice
          icon="timer-sand"
          text={t('playlists.save.waiting', { name: saving.awaited })}
          detail={t('playlists.save.waitingHint')}
        />
      )}
      <FormError message={saving.error} />
      <View style={styles.buttons}>
        <EditButton
          mode={empty ? 'contained' : 'tonal'}
          icon="plus"
          label={t('common.action.add')}
          onPress={props.onAdd}
        />
        <EditIconAction icon="upload" label={t('playlists.upload')} onPress={upload} />
        {saved && !draft ? (
          <EditButton
            mode="outlined"
            label={t('playlists.assign.title')}
            onPress={props.onAssign}
            style={styles.main}
          />
        ) : (
          <EditButton
            mode={empty ? 'outlined' : 'contained'}
            label={t('common.action.save')}
            loading={saving.busy}
            onPress={saving.start}
            style={styles.main}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  main: { flex: 1, paddingHorizontal: space.md },
});
