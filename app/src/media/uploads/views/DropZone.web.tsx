// Takes files, and folders of files, dropped anywhere on the window while its view is on show.
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { useInView } from '../../../navigation/useInView';
import { toast } from '../../../services/feedback/toast';
import { t } from '../../../services/i18n';
import { useEditGuard } from '../../../services/useEditGuard';
import { radius, space, useTheme } from '../../../theme';
import { droppedFiles } from '../device/droppedFiles.web';
import { queueDropped } from '../queueDropped';
import type { DropZoneProps } from './DropZone';

const EVENTS = ['dragover', 'dragleave', 'drop'] as const;

export function DropZone({ folder_id, folderName }: DropZoneProps): ReactElement | null {
  const { colors, tones } = useTheme();
  const { allowed, guard } = useEditGuard();
  const inView = useInView();
  const [over, setOver] = useState(false);

  const onDrag = (event: DragEvent): void => {
    const { type, dataTransfer, relatedTarget } = event;
    if (!dataTransfer?.types.includes('Files')) return;
    // Otherwise the browser leaves the app to show the file.
    event.preventDefault();
    setOver(type === 'dragover' || (type === 'dragleave' && relatedTarget !== null));
    if (type !== 'drop') return;
    guard(() =>
      droppedFiles(dataTransfer)
        .then((dropped) => queueDropped(dropped, folder_id))
        .catch(toast.error),
    )();
  };
  useEffect(() => {
    if (!inView) return;
    for (const name of EVENTS) window.addEventListener(name, onDrag);
    return () => EVENTS.forEach((name) => window.removeEventListener(name, onDrag));
  });

  if (!over || !allowed) return null;
  return (
    <View
      style={[styles.zone, { backgroundColor: tones.info.container, borderColor: colors.primary }]}>
      <EmptyState
        icon="tray-arrow-down"
        title={t('media.drop', { name: folderName })}
        hint={t('media.source.filesHint')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  zone: {
    position: 'absolute',
    inset: space.sm,
    zIndex: 1,
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.lg,
    pointerEvents: 'none',
  },
});
