// One item's settings, and the ways to move, repeat or remove it. Changes go straight to the draft.
import { fit } from '@signage/core/content/refs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { TextBox } from '../../components/forms/TextBox';
import { Hint } from '../../components/Hint';
import { Row } from '../../components/lists/Row';
import { Sheet } from '../../components/overlays/Sheet';
import { ScrollBody } from '../../components/ScrollBody';
import { Tool } from '../../components/Tool';
import { ChoiceChips } from '../../schedules/fields/ChoiceChips';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { defaultFor, faultOf } from '../draft/design';
import { writeDuration } from '../draft/duration';
import { duplicateItems, setItems, type ItemSettings } from '../draft/edits';
import type { Editor } from '../editor/useEditor';
import { moveActions, remove } from './itemActions';
import { ItemDates } from './ItemDates';

type Props = { editor: Editor; id: string; onMoved: (index: number) => void; onClose: () => void };

export function ItemSheet({ editor, id, onMoved, onClose }: Props): ReactElement | null {
  const item = editor.design.items.find((candidate) => candidate.id === id);
  if (!item) return null;
  const card = editor.cards.get(item.item_id);
  const fallback = defaultFor(card);
  const set = (settings: ItemSettings, tag?: string): boolean =>
    editor.edit(setItems([id], settings), tag);
  const moves = moveActions(editor, [id], (index) => {
    onClose();
    onMoved(index);
  });

  const videoHint = fallback
    ? t('playlists.item.videoLengthHint', { length: writeDuration(fallback) })
    : t('playlists.item.videoHint');
  const hint = card?.kind === 'video' ? videoHint : t('playlists.item.durationHint');

  const footer = <Button label={t('common.action.done')} onPress={onClose} />;
  return (
    <Sheet title={card?.name ?? t('playlists.item.deleted')} onClose={onClose} footer={footer}>
      <ScrollBody>
        <View style={styles.tools}>
          {(['top', 'bottom', 'position'] as const).map((to) => (
            <Tool
              key={to}
              {...moves[to]}
              name={moves[to].label}
              label={t(`playlists.move.short.${to}`)}
            />
          ))}
          <Tool
            icon="content-copy"
            label={t('common.action.duplicate')}
            onPress={() => editor.edit(duplicateItems([id])) && onClose()}
          />
          <Tool
            icon="playlist-remove"
            label={t('common.action.remove')}
            onPress={() => {
              onClose();
              remove(editor, [id]);
            }}
          />
        </View>
        <TextBox
          label={t(card?.page_count ? 'playlists.item.durationPerPage' : 'playlists.item.duration')}
          value={item.duration}
          placeholder={fallback ? writeDuration(fallback) : undefined}
          hint={hint}
          error={faultOf(item) === 'duration' ? t('playlists.item.durationHint') : undefined}
          autoCorrect={false}
          maxLength={20}
          onChangeText={(duration) => set({ duration }, `duration:${id}`)}
        />
        {item.item_type !== 'app' && (
          <View style={styles.group}>
            <ChoiceChips
              label={t('playlists.item.framing')}
              choices={fit.options}
              nameOf={(choice) => t(`playlists.item.${choice}`)}
              value={item.fit}
              onChange={(choice) => set({ fit: choice })}
            />
            <Hint small>{t(`playlists.item.${item.fit}Hint`)}</Hint>
          </View>
        )}
        {(item.sound || (card?.kind !== 'image' && card?.kind !== 'document')) && (
          <Row
            flush
            icon={item.sound ? 'volume-high' : 'volume-off'}
            title={t('playlists.item.sound')}
            mark="switch"
            checked={item.sound}
            onPress={() => set({ sound: !item.sound })}
          />
        )}
        <ItemDates item={item} onChange={set} />
      </ScrollBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: space.xs },
  group: { gap: space.xs },
});
