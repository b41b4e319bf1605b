// Under the designer: the preview, and the next step, which is to save and then to put it on screens.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { EditButton } from '../components/EditControls';
import { FormError } from '../components/forms/FormError';
import { Notice } from '../components/Notice';
import { DeliveryProgress } from '../screens/DeliveryProgress';
import { t } from '../services/i18n';
import { space } from '../theme';
import type { Draft } from './draft/useDraft';
import type { Saving } from './draft/useSaving';

type Props = {
  /** Unset for a layout that is new or has been deleted. */
  id: string | undefined;
  draft: Draft;
  saving: Saving;
  deleted: boolean;
  delivering: boolean;
  onDismissDelivery: () => void;
  onOpen: (sheet: 'preview' | 'screens') => void;
};

export function DesignerFooter({
  id,
  draft,
  saving,
  deleted,
  onOpen,
  ...props
}: Props): ReactElement {
  const content = id && !draft.dirty ? ({ type: 'layout', id } as const) : undefined;
  return (
    <>
      {deleted && <Notice tone="warning" text={t('layouts.deleted')} />}
      {content && props.delivering && (
        <DeliveryProgress
          key={draft.version}
          of={{ content }}
          onDismiss={props.onDismissDelivery}
        />
      )}
      <FormError message={saving.error} />
      <View style={styles.buttons}>
        <Button mode="outlined" label={t('layouts.preview')} onPress={() => onOpen('preview')} />
        {content ? (
          <EditButton
            mode="tonal"
            label={t('playlists.assign.title')}
            onPress={() => onOpen('screens')}
            style={styles.main}
          />
        ) : (
          <EditButton
            label={t('common.action.save')}
            disabled={!draft.dirty && !deleted}
            loading={saving.busy}
            onPress={saving.submit}
            style={styles.main}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  main: { flex: 1 },
});
