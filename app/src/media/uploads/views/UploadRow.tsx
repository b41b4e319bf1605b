// One upload: its thumbnail, how far it is or what went wrong, and what can be done about it.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { EditButton, EditIconAction } from '../../../components/EditControls';
import { IconAction } from '../../../components/IconAction';
import { Meter } from '../../../components/Meter';
import { t } from '../../../services/i18n';
import { space, TOUCH, useTheme } from '../../../theme';
import { AssetThumbnail } from '../../AssetThumbnail';
import { DuplicateChoice } from '../../organise/DuplicateChoice';
import { cancelUpload, chooseUploads, retryUpload } from '../chooseUploads';
import { usePreviews } from '../store';
import { canRetry, isUnderWay, type Upload } from '../upload';
import { useStatus } from './status';

type Props = { upload: Upload; onOpenAsset: (id: string) => void };

export function UploadRow({ upload, onOpenAsset }: Props): ReactElement {
  const { colors } = useTheme();
  const { name, state, asset_id, twin } = upload;
  const status = useStatus(upload);
  const localUri = usePreviews((previews) => previews[upload.id]);
  return (
    <View role="group" aria-label={name}>
      <View style={styles.row}>
        <AssetThumbnail asset={upload} localUri={localUri} style={styles.thumbnail} />
        <View style={styles.words}>
          <Text variant="titleSmall" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          <Text
            role={status?.failed ? 'alert' : undefined}
            variant="bodySmall"
            style={{ color: status?.failed ? colors.error : colors.onSurfaceVariant }}>
            {status?.detail}
          </Text>
          {status?.share !== undefined && <Meter share={status.share} />}
        </View>
        {canRetry(upload) && (
          <EditIconAction
            icon="refresh"
            color={colors.primary}
            label={t('media.uploads.retry', { name })}
            onPress={() => retryUpload(upload)}
          />
        )}
        {state !== 'duplicate' && (
          <IconAction
            icon="close"
            label={t(isUnderWay(upload) ? 'media.uploads.cancel' : 'media.uploads.dismiss', {
              name,
            })}
            onPress={() => cancelUpload(upload)}
          />
        )}
      </View>
      <View style={styles.choices}>
        {state === 'lost' && asset_id && (
          <EditButton
            mode="text"
            label={t('media.uploads.chooseAgain')}
            onPress={() => chooseUploads({ asset_id })}
          />
        )}
        {state === 'duplicate' && asset_id && twin && (
          <DuplicateChoice copy={{ id: asset_id, name }} twin={twin} onOpenTwin={onOpenAsset} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingVertical: space.sm,
  },
  thumbnail: { width: TOUCH, height: TOUCH, alignSelf: 'flex-start' },
  words: { flex: 1, gap: 2, paddingLeft: space.md, paddingRight: space.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
