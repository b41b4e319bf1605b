// Assigns, moves, tags or commands the selected screens, each in one request.
import type { CommandKind } from '@signage/core/device/api';
import { screenRoutes, type ScreenChanges, type ScreenSelection } from '@signage/core/screens/api';
import { useState, type ReactElement } from 'react';
import { SelectionBar } from '../../components/lists/SelectionBar';
import { LocationPicker } from '../../locations/LocationPicker';
import { useNav } from '../../navigation/useNav';
import { confirmMove } from '../../schedules/effects';
import { save } from '../../services/api/hooks';
import { confirm, showActions } from '../../services/feedback/dialogs';
import { toast } from '../../services/feedback/toast';
import { t } from '../../services/i18n';
import { TagPicker } from '../../tags/TagPicker';
import type { Assignment } from '../AssignmentProgress';
import { AssignSheet } from '../AssignSheet';
import { COMMAND_ICONS } from '../status';
import { idsMatching } from './useSelection';

type Props = {
  selection: ScreenSelection;
  count: number;
  extend?: { label: string; onPress: () => void };
  onAssigned: (assignment: Assignment) => void;
  onDone: () => void;
};

type Verb = 'assign' | 'move' | 'tag' | 'untag' | CommandKind;

export function BulkBar({ selection, count, extend, onAssigned, onDone }: Props): ReactElement {
  const nav = useNav();
  const [picking, setPicking] = useState<Verb | null>(null);
  const close = (): void => setPicking(null);

  /** These change what customers see, and have no undo. */
  const agrees = async (
    verb: Verb,
    set: ScreenChanges | undefined,
    name: string,
  ): Promise<boolean> => {
    if (set?.location_id) return confirmMove(selection, { id: set.location_id, name });
    if (verb !== 'assign' && verb !== 'restart') return true;
    return confirm({
      title: t(`screens.bulk.${verb}.ask`, { count, name }),
      message: t(`screens.bulk.${verb}.effect`),
      confirmLabel: t(`screens.bulk.${verb}.label`),
    });
  };

  const run = async (
    verb: Verb,
    change: { set?: ScreenChanges; command?: CommandKind },
    name = '',
  ): Promise<void> => {
    close();
    try {
      if (!(await agrees(verb, change.set, name))) return;
      const changed = await save(screenRoutes.bulk, { body: { ...selection, ...change } });
      onDone();
      if (verb === 'assign') onAssigned({ screens: selection, changes: change.set ?? {}, name });
      else toast.success(t(`screens.bulk.${verb}.done`, { count: changed.count, name }));
    } catch (error) {
      toast.error(error);
    }
  };

  const showNow = async (): Promise<void> => {
    nav.push('ShowNow', {
      screen_ids: selection.screen_ids ?? (await idsMatching(selection.filter ?? {})),
    });
    onDone();
  };
  const command = (kind: CommandKind) => ({
    label: t(`screens.command.${kind}`),
    icon: COMMAND_ICONS[kind],
    onPress: () => run(kind, { command: kind }),
  });
  const more = (): void =>
    showActions(t('screens.count', { count }), [
      command('refresh'),
      command('identify'),
      { label: t('screens.detail.showNow'), icon: 'flash-outline', onPress: showNow },
      {
        label: t('screens.bulk.untag.label'),
        icon: 'tag-minus-outline',
        onPress: () => setPicking('untag'),
      },
    ]);

  return (
    <>
      <SelectionBar
        count={count}
        onClear={onDone}
        extend={extend}
        actions={[
          {
            label: t('screens.bulk.assign.label'),
            icon: 'playlist-play',
            onPress: () => setPicking('assign'),
          },
          {
            label: t('screens.bulk.move.label'),
            icon: 'map-marker-right-outline',
            onPress: () => setPicking('move'),
          },
          {
            label: t('screens.bulk.tag.label'),
            icon: 'tag-plus-outline',
            onPress: () => setPicking('tag'),
          },
          command('restart'),
          { label: t('screens.bulk.more'), icon: 'dots-horizontal', onPress: more },
        ]}
      />
      {picking === 'assign' && (
        <AssignSheet onClose={close} onPick={(set, name) => run('assign', { set }, name)} />
      )}
      {picking === 'move' && (
        <LocationPicker
          canCreate
          title={t('screens.manage.move')}
          onClose={close}
          onPick={({ id, name }) => run('move', { set: { location_id: id } }, name)}
        />
      )}
      {picking === 'tag' && (
        <TagPicker
          canCreate
          onClose={close}
          onPick={({ id, name }) => run('tag', { set: { add_tag_ids: [id] } }, name)}
        />
      )}
      {picking === 'untag' && (
        <TagPicker
          title={t('screens.bulk.untag.label')}
          onClose={close}
          onPick={({ id, name }) => run('untag', { set: { remove_tag_ids: [id] } }, name)}
        />
      )}
    </>
  );
}
