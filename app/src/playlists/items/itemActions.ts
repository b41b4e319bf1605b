// What can be done to one item or to several, each with its question or its way back.
import { z } from 'zod';
import { promptName, type Action } from '../../services/feedback/dialogs';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { undoEdit } from '../draft/draft';
import { parseDuration } from '../draft/duration';
import { moveItems, removeItems, setItems } from '../draft/edits';
import { draftOf, setDraft } from '../draft/store';
import type { Editor } from '../editor/useEditor';

type Move = Action & { icon: string };

export function moveActions(
  { design, edit }: Editor,
  ids: string[],
  onMoved: (index: number) => void,
): Record<'top' | 'bottom' | 'position', Move> {
  const last = design.items.length - ids.length + 1;
  const moveTo = (position: number): void => {
    edit(moveItems(ids, position - 1));
    onMoved(position - 1);
  };
  const askPosition = (): Promise<boolean> =>
    promptName({
      title: t('playlists.move.position'),
      label: t('playlists.move.label', { last }),
      inputMode: 'numeric',
      confirmLabel: t('playlists.move.title'),
      schema: z
        .string()
        .trim()
        .refine(
          (text) => /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= last,
          t('playlists.move.range', { last }),
        ),
      onSubmit: (text) => moveTo(Number(text)),
    });
  return {
    top: { label: t('playlists.move.top'), icon: 'arrow-collapse-up', onPress: () => moveTo(1) },
    bottom: {
      label: t('playlists.move.bottom'),
      icon: 'arrow-collapse-down',
      onPress: () => moveTo(last),
    },
    position: { label: t('playlists.move.position'), icon: 'numeric', onPress: askPosition },
  };
}

export function askDuration({ edit }: Editor, ids: string[]): Promise<boolean> {
  return promptName({
    title: t('playlists.select.durationTitle', { count: ids.length }),
    label: t('playlists.select.durationLabel'),
    confirmLabel: t('playlists.select.apply'),
    schema: z.string().refine(parseDuration, t('playlists.item.durationHint')),
    onSubmit: (duration) => edit(setItems(ids, { duration })),
  });
}

export function remove({ key, edit }: Editor, ids: string[]): void {
  edit(removeItems(ids));
  const after = draftOf(key);
  const undo = (): void => {
    if (after && draftOf(key) === after) setDraft(key, undoEdit(after));
    else toast.info(t('playlists.item.editedSince'));
  };
  toast.info(
    t('playlists.item.removed', { count: ids.length }),
    after && { label: t('common.action.undo'), onPress: undo },
  );
}
