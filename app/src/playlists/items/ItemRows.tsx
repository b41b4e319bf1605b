// The rows of a playlist, which are dragged into order by their grips.
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type Dispatch,
  type ReactElement,
  type Ref,
  type SetStateAction,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import DraggableFlatList, { type RenderItem } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useTextScale } from '../../services/useTextScale';
import type { DraftItem } from '../draft/design';
import { moveItems, setItems } from '../draft/edits';
import { clashes, shapesIn } from '../draft/orientation';
import type { Editor } from '../editor/useEditor';
import { DragGuide, type DragValues } from './DragGuide';
import { GRIP_WIDTH } from './Grip';
import { ItemRow, MAX_FONT_SCALE, type RowHandlers } from './ItemRow';

const ROW_HEIGHT = 60;
// Only the grips' column listens for a drag, so the rest of a row scrolls and takes taps. In a
// browser, a scroll bar may lie beside it.
const GRIP_COLUMN = { right: 0, width: GRIP_WIDTH + (Platform.OS === 'web' ? 24 : 0) };
// How far a finger moves before the row follows: at once, ahead of the list's own scrolling.
const ACTIVATION = { withGrips: 1, without: 1e6 };
// The order changes when the row has settled, so it must settle at once.
const SETTLE = { mass: 0.4, stiffness: 900, damping: 38, energyThreshold: 1e-3 };

export type RowsHandle = { reveal: (index: number) => void };

type Props = {
  ref: Ref<RowsHandle>;
  editor: Editor;
  editable: boolean;
  /** Undefined unless rows are being selected. */
  selected: string[] | undefined;
  onSelect: Dispatch<SetStateAction<string[] | undefined>>;
  onOpen: (id: string) => void;
};

const keyOfItem = ({ id }: DraftItem): string => id;

export function ItemRows(props: Props): ReactElement {
  const { ref, editor, editable, selected, onSelect, onOpen } = props;
  const { design, cards, settled, edit, saved } = editor;
  const { items } = design;
  const fontScale = useTextScale();
  const height = Math.round(ROW_HEIGHT * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE));

  const list = useRef<FlatList<DraftItem>>(null);
  const scrollTo = useCallback(
    (offset: number) => list.current?.scrollToOffset({ offset, animated: false }),
    [],
  );
  // Through state, so that the list has its new rows by the time it scrolls.
  const [wanted, setWanted] = useState<{ index: number }>();
  useImperativeHandle(ref, () => ({ reveal: (index) => setWanted({ index }) }), []);
  useEffect(() => {
    if (!wanted) return;
    const offset = Math.max(0, Math.min(wanted.index, items.length) - 3) * height;
    const frame = requestAnimationFrame(() => {
      scrollTo(offset);
      setWanted(undefined);
    });
    return () => cancelAnimationFrame(frame);
  }, [wanted, items.length, height, scrollTo]);

  // A keyboard shortens the list, which could leave the row that it is for out of sight.
  const [dragValues, setDragValues] = useState<DragValues>();
  const typingIn = useRef<string>(undefined);
  function keepTypingInView(room: number): void {
    const bottom = (items.findIndex(({ id }) => id === typingIn.current) + 1) * height;
    if (bottom - room > (dragValues?.scrollOffset.get() ?? 0)) scrollTo(bottom - room);
  }

  const handlers = useMemo(
    (): RowHandlers => ({
      onOpen,
      onToggle: (id) =>
        onSelect((ids = []) =>
          ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
        ),
      onDuration: (id, duration) => edit(setItems([id], { duration }), `duration:${id}`),
      onTyping: (id) => (typingIn.current = id),
      onMove: (id, index) => edit(moveItems([id], Math.max(0, index))),
    }),
    [edit, onOpen, onSelect],
  );
  const screens = saved?.screens;
  const renderItem = useCallback<RenderItem<DraftItem>>(
    ({ item, getIndex, drag, isActive }) => {
      const card = cards.get(item.item_id);
      return (
        <ItemRow
          item={item}
          card={card}
          index={getIndex() ?? 0}
          height={height}
          deleted={settled && !card}
          clashing={shapesIn(screens).some((shape) => clashes(card, shape))}
          editable={editable}
          checked={selected?.includes(item.id)}
          lifted={isActive}
          onDrag={drag}
          handlers={handlers}
        />
      );
    },
    [cards, settled, screens, height, editable, selected, handlers],
  );

  return (
    <>
      <DraggableFlatList
        testID="playlist-items"
        ref={list}
        data={items}
        extraData={items}
        keyExtractor={keyOfItem}
        renderItem={renderItem}
        getItemLayout={(_, index) => ({ index, length: height, offset: index * height })}
        onDragEnd={({ from, to }) => {
          const item = items[from];
          if (item && from !== to) handlers.onMove(item.id, to);
        }}
        onContainerLayout={({ layout }) => keepTypingInView(layout.height)}
        dragHitSlop={GRIP_COLUMN}
        animationConfig={SETTLE}
        activationDistance={editable && !selected ? ACTIVATION.withGrips : ACTIVATION.without}
        // DragGuide scrolls instead.
        autoscrollThreshold={-1}
        onAnimValInit={setDragValues}
        initialNumToRender={12}
        maxToRenderPerBatch={2}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.fill}
        style={styles.fill}
      />
      {dragValues && <DragGuide values={dragValues} rowHeight={height} onScroll={scrollTo} />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
