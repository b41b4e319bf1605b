// Sizes text for a box. An estimate is enough: the player shrinks whatever would overflow.
import { FONT_SIZES, type Box } from './zones';

const LETTER_WIDTH = 0.6;
export const LINE_HEIGHT = 1.25;

const widthOf = (text: string): number =>
  [...text].reduce((sum, letter) => sum + (letter >= '\u2e80' ? 1 : LETTER_WIDTH), 0);

/** How many lines the text takes; Infinity if a word would have to be broken. */
export function countLines(text: string, fontSize: number, width: number): number {
  const room = width / fontSize;
  let lines = 0;
  for (const paragraph of text.split('\n')) {
    let used = Infinity;
    // Chinese and Japanese can break after any character.
    for (const word of paragraph.match(/[\u2e80-\u9fff]|[^\s\u2e80-\u9fff]+/g) ?? []) {
      const needed = widthOf(word);
      if (needed > room) return Infinity;
      used += needed + LETTER_WIDTH / 2;
      if (used > room) [lines, used] = [lines + 1, needed];
    }
  }
  return lines;
}

export function largestFont(text: string, box: Box, most: number): number {
  let size = Math.round(most);
  while (size > FONT_SIZES.min && countLines(text, size, box.w) * size * LINE_HEIGHT > box.h)
    size -= 2;
  return Math.max(size, FONT_SIZES.min);
}
