// Numbers as people write them: 1,234.5 or 1.234,5 or € 1 234 or (12) or 45%.
import { SourceError } from '../contract';
import type { Sheet } from './csv';

export type DecimalMark = 'point' | 'comma';

const NO_VALUE = /^(|[-–—]|#?n\/?a|null|none|nan)$/i;
const SPELLINGS: Record<DecimalMark, RegExp> = {
  point: /^(\d+|[1-9]\d{0,2}(,\d{2,3})*,\d{3})?(\.\d+)?(e[+-]?\d+)?$/i,
  comma: /^(\d+|[1-9]\d{0,2}(\.\d{3})+)?(,\d+)?(e[+-]?\d+)?$/i,
};

/** The number that `written` is with this decimal mark, or null if it is none. */
export function figureOf(written: string, mark: DecimalMark): number | null {
  const bare = written
    .normalize('NFKC')
    .replace(/[A-Z]{0,2}\p{Sc}|^[A-Z]{3}(?=[\s-])|(?<=\s)[A-Z]{3}$|[%\s'’]/gu, '')
    .replace(/^\((.*)\)$|^(.+)-$/, '-$1$2');
  const digits = bare.replace(/^[-−+]/, '');
  if (!/^[.,]?\d/.test(digits) || !SPELLINGS[mark].test(digits)) return null;
  const value = Number(digits.replaceAll(mark === 'point' ? ',' : '.', '').replace(',', '.'));
  return Number.isFinite(value) ? value * (/^[-−]/.test(bare) ? -1 : 1) : null;
}

const isFigure = (cell: string): boolean =>
  (figureOf(cell, 'point') ?? figureOf(cell, 'comma')) !== null;

/** Whether a row with this label adds up the others. */
export const isSumLabel = (label: string): boolean =>
  /^((grand|sub) ?)?(totals?|sum):?$/i.test(label);

/** The columns in which most values are numbers. */
export function figureColumns({ header, rows }: Sheet): number[] {
  return [...header.keys()].filter((column) => {
    const values = rows.map(({ cells }) => cells[column] ?? '').filter((it) => !NO_VALUE.test(it));
    return values.filter(isFigure).length > values.length / 2;
  });
}

/** The mark that the values prove, if any does: 1,5 can only be a decimal comma. */
function provenMark(values: string[]): DecimalMark | undefined {
  const proves = (mark: DecimalMark, other: DecimalMark) =>
    values.some((value) => figureOf(value, mark) !== null && figureOf(value, other) === null);
  if (proves('point', 'comma')) return 'point';
  return proves('comma', 'point') ? 'comma' : undefined;
}

/** A column's numbers, null where a cell is blank. Refuses what it would have to guess. */
export function figuresIn(
  sheet: Sheet,
  column: number,
  setting: DecimalMark | 'auto',
): (number | null)[] {
  const valuesOf = (index: number) => sheet.rows.map(({ cells }) => cells[index] ?? '');
  const mark =
    setting === 'auto'
      ? (provenMark(valuesOf(column)) ?? provenMark(figureColumns(sheet).flatMap(valuesOf)))
      : setting;
  return sheet.rows.map(({ line, cells }) => {
    const cell = cells[column] ?? '';
    if (NO_VALUE.test(cell)) return null;
    const where = `Row ${line}, “${sheet.header[column]}”: “${cell}”`;
    const value = figureOf(cell, mark ?? 'point');
    if (value === null) {
      const problem = isFigure(cell) ? `does not use a decimal ${mark}` : 'is not a number';
      throw new SourceError(`${where} ${problem}`);
    }
    if (!mark && value !== figureOf(cell, 'comma')) {
      throw new SourceError(`${where} can be read two ways. Choose the decimal mark`);
    }
    return value;
  });
}
