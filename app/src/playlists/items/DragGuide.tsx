// Steers a held row by arithmetic, where the list would ask its rows, most of which are not mounted.
// It chooses the place that the row would drop into, and scrolls while the row is at an edge.
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { useAnimatedReaction, useFrameCallback } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { edgeScroll } from './edgeScroll';

export type DragValues = Parameters<
  NonNullable<DraggableFlatListProps<unknown>['onAnimValInit']>
>[0];

type Props = { values: DragValues; rowHeight: number; onScroll: (offset: number) => void };

export function DragGuide({ values, rowHeight, onScroll }: Props): null {
  const { isDraggingCell, hoverOffset, touchTranslate, spacerIndexAnim, placeholderOffset } =
    values;
  const { scrollOffset, containerSize, scrollViewSize } = values;

  useAnimatedReaction(
    () => (isDraggingCell.value ? Math.round(hoverOffset.value / rowHeight) : -1),
    (place) => {
      if (place < 0) return;
      spacerIndexAnim.value = place;
      placeholderOffset.value = place * rowHeight;
    },
    [rowHeight],
  );

  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    if (!isDraggingCell.value) return;
    const from = scrollOffset.value;
    const above = hoverOffset.value - from;
    const step = edgeScroll(
      { above, below: containerSize.value - above - rowHeight, moved: touchTranslate.value },
      timeSincePreviousFrame ?? 0,
    );
    const to = Math.max(0, Math.min(from + step, scrollViewSize.value - containerSize.value));
    if (step !== 0 && to !== from) scheduleOnRN(onScroll, to);
  }, false);

  useAnimatedReaction(
    () => isDraggingCell.value,
    (held) => scheduleOnRN(setActive, held),
    [setActive],
  );
  return null;
}
