// The measures of the day and week views, and what a tap on them can do.
import type { ViewStyle } from 'react-native';
import type { Block, Minutes, Shadow } from './days';

const HOUR_HEIGHT = 44;
export const RULER_WIDTH = 46;

export const heightOf = (minutes: number): number => (minutes * HOUR_HEIGHT) / 60;

/** Even a rule of one minute stays visible. */
const LEAST_HEIGHT = 6;

export function frameOf({ start, end }: Minutes): ViewStyle & { height: number } {
  const height = Math.max(heightOf(end - start) - 1, LEAST_HEIGHT);
  // A short block lies above the longer one that its least height runs into.
  return {
    position: 'absolute',
    top: heightOf(start),
    height,
    zIndex: height > LEAST_HEIGHT ? 0 : 1,
  };
}

/** Each is absent where the calendar is only looked at. */
export type CalendarTaps = {
  onBlock?: (block: Block) => void;
  onShadow?: (shadow: Shadow) => void;
  onGap?: (date: string, window: Minutes) => void;
};
