// What plays for part of a day: a coloured block for a rule, a quiet one for what fills a gap.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import { sayDate } from '../words';
import { BlockLabel } from './BlockLabel';
import { isGap, windowAt, type Block } from './days';
import { frameOf, heightOf, type CalendarTaps } from './grid';
import { detailOf, nameOf } from './labels';
import { Spot } from './Spot';
import type { TintOf } from './tints';

type Props = CalendarTaps & {
  date: string;
  block: Block;
  tintOf: TintOf;
  /** One of seven columns. */
  narrow: boolean;
  /** The width that it leaves to hidden rules. */
  inset: number | `${number}%`;
};

/** A long block says its name again this often, so that it is in view wherever one scrolls. */
const REPEAT_MINUTES = 6 * 60;

export function BlockView(props: Props): ReactElement {
  const { date, block, narrow, onBlock, onGap } = props;
  const { colors } = useTheme();
  const { source, content_id } = block.segment;
  const frame = frameOf(block);
  const gap = isGap(block);
  const tint =
    source === 'takeover'
      ? { main: colors.inverseOnSurface, container: colors.inverseSurface }
      : props.tintOf(content_id);
  const color = gap ? colors.onSurfaceVariant : tint.main;

  const labelsAt = [block.start];
  for (let minute = 0; minute < block.end - 60; minute += REPEAT_MINUTES) {
    if (minute >= block.start + REPEAT_MINUTES / 2) labelsAt.push(minute);
  }
  const addRule = (y: number): void =>
    onGap?.(date, windowAt(block, block.start + y / heightOf(1)));

  return (
    <Spot
      label={`${nameOf(block)}, ${sayDate(date, 'cccc d MMMM')}, ${detailOf(block)}`}
      onPress={gap ? onGap && addRule : onBlock && (() => onBlock(block))}
      style={[
        frame,
        styles.block,
        { right: props.inset },
        !gap && { backgroundColor: tint.container, borderColor: tint.main },
        !gap && !narrow && styles.edged,
      ]}>
      {labelsAt.map((minute) => (
        <BlockLabel
          key={minute}
          block={block}
          top={heightOf(minute - block.start)}
          height={frame.height}
          color={color}
          narrow={narrow}
        />
      ))}
    </Spot>
  );
}

const styles = StyleSheet.create({ block: { left: 1 }, edged: { borderLeftWidth: 3 } });
