// The queue in brief, above the grid: how far the batch is, and the first files that need an answer.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Icon } from '../../../components/Icon';
import { Meter } from '../../../components/Meter';
import { TintedCard } from '../../../components/TintedCard';
import { useOnline } from '../../../services/connection';
import { t } from '../../../services/i18n';
import { space, TOUCH } from '../../../theme';
import { useProgress, useUploads } from '../store';
import { isUnderWay, type Upload } from '../upload';
import { PreparingNotice } from './PreparingNotice';
import { UploadRow } from './UploadRow';
import { UploadsSheet } from './UploadsSheet';

const ROWS_SHOWN = 2;

function BatchMeter({ batch, doneBytes }: { batch: Upload[]; doneBytes: number }): ReactElement {
  const total = batch.reduce((sum, { bytes }) => sum + bytes, doneBytes);
  const sent = useProgress((shares) =>
    batch.reduce(
      (sum, { id, bytes, state }) => sum + bytes * (state === 'processing' ? 1 : (shares[id] ?? 0)),
      doneBytes,
    ),
  );
  return <Meter share={sent / total} />;
}

type Props = {
  onOpenAsset: (id: string) => void;
  /** Leaves the question of copies for the Media tab. */
  quiet?: boolean;
};

export function UploadSummary({ onOpenAsset, quiet }: Props): ReactElement {
  const { uploads, done } = useUploads();
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const batch = uploads.filter(isUnderWay);
  const stopped = uploads.filter(
    (upload) => !isUnderWay(upload) && !(quiet && upload.state === 'duplicate'),
  );
  const heading =
    batch.length > 0
      ? t(online ? 'media.uploads.progress' : 'media.uploads.paused', {
          count: batch.length + done.count,
          at: done.count + 1,
        })
      : stopped.length > ROWS_SHOWN && t('media.uploads.attention', { count: stopped.length });

  return (
    <>
      <PreparingNotice style={styles.notice} />
      {batch.length + stopped.length > 0 && (
        <TintedCard style={styles.card}>
          {heading && (
            <TouchableRipple role="button" onPress={() => setOpen(true)} style={styles.heading}>
              <>
                <View style={styles.words}>
                  <Text variant="titleSmall">{heading}</Text>
                  {batch.length > 0 && <BatchMeter batch={batch} doneBytes={done.bytes} />}
                </View>
                <Icon name="chevron-right" size={20} />
              </>
            </TouchableRipple>
          )}
          {stopped.slice(0, ROWS_SHOWN).map((upload) => (
            <UploadRow key={upload.id} upload={upload} onOpenAsset={onOpenAsset} />
          ))}
        </TintedCard>
      )}
      {open && <UploadsSheet onOpenAsset={onOpenAsset} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { margin: space.xs },
  card: { padding: 0, gap: 0, overflow: 'hidden', margin: space.xs },
  heading: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  words: { flex: 1, gap: 6 },
});
