// Cancel or retry, in the corner of a file that this device is uploading.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '../../components/IconAction';
import { t } from '../../services/i18n';
import { space, useTheme } from '../../theme';
import { cancelUpload, retryUpload } from '../uploads/chooseUploads';
import { canRetry, type Upload } from '../uploads/upload';

type Props = { upload: Upload };

export function TileControl({ upload }: Props): ReactElement | null {
  const { stage } = useTheme();
  const retry = canRetry(upload);
  if (!retry && upload.state !== 'waiting' && upload.state !== 'sending') return null;
  return (
    <View style={styles.corner}>
      <View style={[styles.disc, { backgroundColor: stage.scrim }]} />
      <IconAction
        icon={retry ? 'refresh' : 'close'}
        color={stage.text}
        label={t(retry ? 'media.uploads.retry' : 'media.uploads.cancel', { name: upload.name })}
        onPress={() => (retry ? retryUpload(upload) : cancelUpload(upload))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: space.xs, right: space.xs },
  disc: { position: 'absolute', inset: 6, borderRadius: 16 },
});
