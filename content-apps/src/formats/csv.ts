// CSV as spreadsheets save it: any separator, a title above the header, empty rows and columns.
import { fold } from '@signage/core/api/search';
import Papa from 'papaparse';
import { SourceError } from '../contract';
import { shorten } from './text';
import { withinTime } from './timeLimit';

/** `line` is the row's number as a spreadsheet shows it. */
export type SheetRow = { line: number; cells: string[] };
export type Sheet = { header: string[]; rows: SheetRow[] };

const MAX_ROWS = 20_000;
const MAX_COLUMNS = 200;
// A tie goes to the earlier: commas also stand in titles and in decimals.
const SEPARATORS = ['\t', ';', ',', '|'];
const SEPARATOR_LINE = /^"?sep=(.)"?\n/i;

const filled = ({ cells }: SheetRow): number => cells.filter(Boolean).length;

/** The separator that splits the most rows into the same number of cells. */
function separatorOf(text: string): string {
  const agreement = (delimiter: string) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: 50, skipEmptyLines: true });
    const widths = data.map((row) => row.length).filter((width) => width > 1);
    return Math.max(0, ...widths.map((width) => widths.filter((it) => it === width).length));
  };
  const scores = SEPARATORS.map(agreement);
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

function split(file: string): SheetRow[] {
  if (file.startsWith('PK\x03\x04')) {
    throw new SourceError('This is a spreadsheet file. Publish or save it as CSV');
  }
  if (/[\ufffd\0]/.test(file)) {
    throw new SourceError('Some letters in this file cannot be read. Save it as “CSV UTF-8”');
  }
  const whole = file.replace(/\r\n?/g, '\n');
  const text = whole.replace(SEPARATOR_LINE, '');
  const delimiter = SEPARATOR_LINE.exec(whole)?.[1] ?? separatorOf(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, preview: MAX_ROWS + 2 });
  if (errors[0]) {
    throw new SourceError(`Row ${(errors[0].row ?? 0) + 1} has a quotation mark out of place`);
  }
  if (data.length > MAX_ROWS + 1 || data.some((cells) => cells.length > MAX_COLUMNS)) {
    throw new SourceError(`Use a file of at most ${MAX_ROWS} rows and ${MAX_COLUMNS} columns`);
  }
  return data
    .map((cells, index) => ({ line: index + 1, cells: cells.map((cell) => shorten(cell, 200)) }))
    .filter(filled);
}

/** Titles and notes fill few of the columns. A header fills most, though its corner may be empty. */
function headerIndex(rows: SheetRow[]): number {
  const widest = Math.max(...rows.map(filled));
  return rows.findIndex(
    (row) => filled(row) > widest / 2 || (!row.cells[0] && filled(row) === widest - 1),
  );
}

export function readCsv(text: string): Sheet {
  const all = withinTime(() => split(text));
  const [header, ...rows] = all.slice(headerIndex(all));
  if (!header) throw new SourceError('This file has no rows');
  const overfull = rows.find(({ cells }) => cells.slice(header.cells.length).some(Boolean));
  if (overfull) {
    throw new SourceError(
      `Row ${overfull.line} has more cells than the header. Put quotation marks around any value that holds the separator`,
    );
  }
  const used = (_cell: string, column: number) =>
    header.cells[column] || rows.some(({ cells }) => cells[column]);
  const columns = header.cells.flatMap((cell, column) => (used(cell, column) ? [column] : []));
  const pick = (cells: string[]) => columns.map((column) => cells[column] ?? '');
  return {
    header: pick(header.cells),
    rows: rows.map(({ line, cells }) => ({ line, cells: pick(cells) })),
  };
}

/** Finds a column by name, whatever its case, accents and spacing. */
export function columnIndex({ header }: Sheet, name: string): number {
  const key = (value: string) => fold(value).replace(/[\s_-]+/g, '');
  const index = header.findIndex((each) => key(each) === key(name));
  if (index >= 0) return index;
  throw new SourceError(`There is no column “${name}”. The columns are: ${header.join(', ')}`);
}
