// Under the designer: the preview, and the next step, which is to save and then to put it on screens.
import { orientationOf } from '@signage/core/layouts/zones';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { EditButton } from '../components/EditControls';
import { FormError } from '../components/forms/FormError';
import { Notice } from '../components/Notice';
import { ScreensSheet } from '../playlists/editor/ScreensSheet';
import { DeliveryProgress } from '../screens/DeliveryProgress';
import { t } from '../services/i18n';
import { space } from '../theme';
import type { Draft } from './draft/useDraft';
import type { Saving } from './draft/useSaving';
import { PreviewSheet } from './PreviewSheet';

type Props = {
  /** Unset for a layout that is new or has been deleted. */
  id: string | undefined;
  draft: Draft;
  saving: Saving;
  deleted: boolean;
};

export function DesignerFooter({ id, draft, saving, deleted }: Props): ReactElement {
  const [sheet, setSheet] = useState<'preview' | 'screens'>();
  const [delivering, setDelivering] = useState(false);
  const close = (): void => setSheet(undefined);
  const shape = orientationOf(draft.design);
  const content = id && !draft.dirty ? ({ type: 'layout', id } as const) : undefined;
  return (
    <>
      {deleted && <Notice tone="warning" text={t('layouts.deleted')} />}
      {content && delivering && (
        <DeliveryProgress
          key={draft.version}
          of={{ content }}
          onDismiss={() => setDelivering(false)}
        />
      )}
      <FormError message={saving.error} />
      <View style={styles.buttons}>
        <Button mode="outlined" label={t('layouts.preview')} onPress={() => setSheet('preview')} />
        {content ? (
          <EditButton
            mode="tonal"
            label={t('playlists.assign.title')}
            onPress={() => setSheet('screens')}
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
      {sheet === 'preview' && <PreviewSheet design={draft.design} onClose={close} />}
      {sheet === 'screens' && content && (
        <ScreensSheet
          content={content}
          renderWarning={(shapes) =>
            Object.keys(shapes).some((other) => other !== shape) && (
              <Notice tone="warning" icon="screen-rotation" text={t(`layouts.bars.${shape}`)} />
            )
          }
          onAssigned={() => setDelivering(true)}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  main: { flex: 1 },
});
