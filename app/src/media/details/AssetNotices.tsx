// What there is to know or decide about an asset: a file on its way, a failure, a warning, a twin.
import { assetRoutes } from '@signage/core/media/api';
import type { AssetDetail } from '@signage/core/media/asset';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { EditButton } from '../../components/EditControls';
import { Hint } from '../../components/Hint';
import { Meter } from '../../components/Meter';
import { Notice } from '../../components/Notice';
import { TintedCard } from '../../components/TintedCard';
import { useNav } from '../../navigation/useNav';
import { useApiMutation } from '../../services/api/hooks';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { DuplicateChoice } from '../organise/DuplicateChoice';
import { cancelUpload, retryUpload } from '../uploads/chooseUploads';
import { useUploadOf } from '../uploads/store';
import { canRetry } from '../uploads/upload';
import { PreparingNotice } from '../uploads/views/PreparingNotice';
import { useStatus } from '../uploads/views/status';

type Props = { asset: AssetDetail };

function IncomingFile({ asset }: Props): ReactElement | null {
  const local = useUploadOf(asset.id);
  const status = useStatus(local, asset);
  const retry = useApiMutation(assetRoutes.retry);
  const giveUp = useApiMutation(assetRoutes.cancelReplacement);
  if (!status || local?.state === 'duplicate') return null;

  const { failed, detail, share } = status;
  const { upload: pending, id } = asset;
  const replacing = asset.state === 'ready';
  const arrived = pending?.received_bytes === pending?.bytes;
  // Only the device that holds the file can send the rest of it.
  const heldElsewhere = failed && !local && pending?.retryable && !arrived;
  const retryable = local ? canRetry(local) : failed && pending?.retryable && arrived;
  const step = failed ? 'failed' : 'underWay';

  return (
    <TintedCard tone={failed ? 'danger' : 'info'}>
      <Text variant="titleSmall">{t(`media.${replacing ? 'replace' : 'incoming'}.${step}`)}</Text>
      <Text variant="bodyMedium" role={failed ? 'alert' : undefined}>
        {heldElsewhere ? t('media.incoming.elsewhere') : detail}
      </Text>
      {share !== undefined && <Meter share={share} />}
      {replacing && <Hint small>{t('media.replace.hint')}</Hint>}
      {(replacing || retryable) && (
        <View style={styles.choices}>
          {replacing && (
            <EditButton
              mode="text"
              label={t('media.replace.keepOld')}
              onPress={() => (local ? cancelUpload(local) : giveUp.mutate({ params: { id } }))}
            />
          )}
          {retryable && (
            <EditButton
              mode="text"
              label={t('common.action.retry')}
              onPress={() => (local ? retryUpload(local) : retry.mutate({ params: { id } }))}
            />
          )}
        </View>
      )}
    </TintedCard>
  );
}

export function AssetNotices({ asset }: Props): ReactElement {
  const nav = useNav();
  const { warning, duplicate_of: twin } = asset;
  return (
    <>
      <PreparingNotice />
      <IncomingFile asset={asset} />
      {warning && <Notice tone="warning" icon="alert-outline" text={warning} />}
      {twin && (
        <TintedCard tone="info">
          <Text variant="bodyMedium">{t('media.duplicate.notice', { name: twin.name })}</Text>
          <View style={styles.choices}>
            <DuplicateChoice
              copy={asset}
              twin={twin}
              onOpenTwin={(id) => nav.replace('AssetDetail', { id })}
            />
          </View>
        </TintedCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    margin: -space.sm,
  },
});
