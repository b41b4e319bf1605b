// The canvas under a finger: tap to select, drag to move, drag a handle to resize.
import type { ContentCard } from '@signage/core/content/api';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { claimTouches } from '../../components/claimTouches';
import { t } from '../../services/i18n';
import { radius, space, TOUCH, useTheme } from '../../theme';
import { withZone } from '../draft/edits';
import type { Draft } from '../draft/useDraft';
import { dragBox, frontmostAt, holdAt, type Dragged, type Hold, type Point } from './dragging';
import { LayoutDrawing, scaleToFit } from './LayoutDrawing';
import { SelectionFrame } from './SelectionFrame';

type Props = { draft: Draft; cards: ContentCard[]; maxHeight: number };

/** On the phone's screen: room for handles at the edge, and how near a line pulls. */
const MARGIN = space.md;
const PULL = 6;

export function TouchCanvas({ draft, cards, maxHeight }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const { design } = draft;
  const [room, setRoom] = useState(0);
  const [moving, setMoving] = useState<Dragged & Hold>();
  const held = useRef<(Hold & { from: Point }) | null>(null);

  const scale = scaleToFit(design, { width: room - 2 * MARGIN, height: maxHeight });
  const onCanvas = ({ x, y }: Point): Point => ({
    x: (x - room / 2) / scale + design.width / 2,
    y: (y - MARGIN) / scale,
  });

  const dragTo = (touch: Point): (Dragged & Hold) | undefined => {
    const box = design.zones[held.current?.index ?? -1];
    if (!held.current || !box) return undefined;
    const { index, grip, from } = held.current;
    const by = { x: (touch.x - from.x) / scale, y: (touch.y - from.y) / scale };
    const others = design.zones.filter((other) => other !== box);
    return {
      index,
      grip,
      ...dragBox({ box, grip, by, canvas: design, others, pull: PULL / scale }),
    };
  };

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(4)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      const hold = holdAt(design.zones, draft.selected, onCanvas({ x, y }), TOUCH / 2 / scale);
      held.current = hold && { ...hold, from: { x, y } };
    })
    .onUpdate((touch) => setMoving(dragTo(touch)))
    .onEnd((touch, finished) => {
      const end = finished && dragTo(touch);
      if (end) draft.change(withZone(design, end.index, end.box), { select: end.index });
    })
    .onFinalize(() => setMoving(undefined));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd((touch, finished) => {
      if (finished) draft.select(frontmostAt(design.zones, onCanvas(touch)));
    });

  const framed = moving?.box ?? design.zones[draft.selected ?? -1];
  const { x: across, y: down } = moving?.guides ?? {};
  const guide = { backgroundColor: tones.warning.edge };

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        ref={claimTouches}
        collapsable={false}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
        style={[styles.desk, { backgroundColor: colors.elevation.level3 }]}>
        <View accessible role="img" aria-label={t('layouts.canvas.label')} style={styles.canvas}>
          {scale > 0 && (
            <LayoutDrawing
              design={moving ? withZone(design, moving.index, moving.box) : design}
              cards={cards}
              scale={scale}
            />
          )}
          {across !== undefined && (
            <View style={[styles.upright, guide, { left: across * scale }]} />
          )}
          {down !== undefined && <View style={[styles.level, guide, { top: down * scale }]} />}
          {framed && <SelectionFrame box={framed} scale={scale} />}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  desk: { padding: MARGIN, alignItems: 'center', borderRadius: radius.md },
  canvas: { pointerEvents: 'none' },
  upright: { position: 'absolute', top: -MARGIN, bottom: -MARGIN, width: 1 },
  level: { position: 'absolute', left: -MARGIN, right: -MARGIN, height: 1 },
});
