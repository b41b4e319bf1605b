// Sets a menu's sections into columns, as a printer would.
import { chunk, paginate } from '../kit/paging';
import type { Config } from './app';

type Section = Config['sections'][number];

/** A line for each item and one for each heading. */
export const linesOf = (sections: Section[]): number =>
  sections.reduce((lines, { items }) => lines + items.length + 1, 0);

function fill(sections: Section[], lines: number): Section[][] {
  const columns: Section[][] = [];
  for (const section of sections) {
    // A section is cut only if it is longer than a column, and each part repeats the heading.
    for (const items of paginate(section.items, lines - 1)) {
      const last = columns[columns.length - 1];
      if (last && linesOf(last) + items.length < lines) last.push({ ...section, items });
      else columns.push([{ ...section, items }]);
    }
  }
  return columns;
}

/** Pages of columns: as few pages as possible, then columns as short, and so as large, as possible. */
export function setMenu(
  sections: Section[],
  mostLines: number,
  mostColumns: number,
): Section[][][] {
  const pagesAt = (lines: number) => chunk(fill(sections, lines), mostColumns);
  const fewest = pagesAt(mostLines).length;
  let lines = Math.min(mostLines, Math.max(...sections.map((section) => linesOf([section]))));
  while (pagesAt(lines).length > fewest) lines++;
  return pagesAt(lines);
}
