import { z } from 'zod';
import { SourceError, type AppSource } from '../contract';
import { columnIndex, readCsv, type Sheet } from '../formats/csv';
import { figureColumns, figureOf, figuresIn, isSumLabel } from '../formats/figures';
import { valueAt } from '../formats/jsonPath';
import { bodyText, parseJson, shorten } from '../formats/text';
import type { Config } from './app';

export type ChartData = { labels: string[]; series: { name: string; values: (number | null)[] }[] };

const MAX_SERIES = 4;
const MAX_POINTS = 1000;

const records = z.union([
  z.array(z.record(z.string(), z.unknown())),
  z
    .record(z.string(), z.number().nullable())
    .transform((values) =>
      Object.entries(values).map(([label, value]): Record<string, unknown> => ({ label, value })),
    ),
]);

function checkSize(points: number): void {
  if (points > MAX_POINTS) throw new SourceError(`A chart can draw at most ${MAX_POINTS} rows`);
}

/** JSON keys have no order to rely on, so the first that holds words gives the labels. */
function sheetOfJson(text: string, path: string): Sheet {
  const { data } = records.safeParse(valueAt(parseJson(text), path));
  if (!data)
    throw new SourceError('Give the JSON path of a list such as [{"day": "Mon", "sales": 12}]');
  checkSize(data.length);
  const keys = [...new Set(data.flatMap(Object.keys))].slice(0, 200);
  const label = keys.find((key) => typeof data[0]?.[key] === 'string');
  const header = label ? [label, ...keys.filter((key) => key !== label)] : keys;
  const cellsOf = (record: Record<string, unknown>) =>
    header.map((key) => shorten(String(record[key] ?? ''), 200));
  return {
    header,
    rows: data.map((record, index) => ({ line: index + 1, cells: cellsOf(record) })),
  };
}

/** A row of units under the header has no label and no number. */
function withoutUnits(sheet: Sheet): Sheet {
  const [first, ...rows] = sheet.rows;
  return first && !first.cells[0] && !/\d/.test(first.cells.join('')) ? { ...sheet, rows } : sheet;
}

/** The first column, unless it holds amounts. Years and week numbers are whole and run in order. */
function labelColumn(sheet: Sheet, figures: number[]): number {
  const values = sheet.rows.flatMap(({ cells }) => figureOf(cells[0] ?? '', 'point') ?? []);
  const directions = new Set(values.slice(1).map((value, at) => value > (values[at] ?? 0)));
  const counts = values.length > 0 && values.every(Number.isInteger) && directions.size < 2;
  if (!figures.includes(0) || (counts && figures.length > 1)) return 0;
  return Math.max(
    0,
    sheet.header.findIndex((_name, column) => !figures.includes(column)),
  );
}

export default {
  async load({ url, columns, path, decimal_mark }, context) {
    const text = bodyText(await context.fetch(url));
    const json = /^\s*[[{]/.test(text);
    const sheet = json ? sheetOfJson(text, path) : withoutUnits(readCsv(text));
    checkSize(sheet.rows.length);
    const figures = figureColumns(sheet);
    const labelAt = labelColumn(sheet, figures);
    const drawn = columns.length
      ? columns.map((name) => columnIndex(sheet, name))
      : figures.filter((column) => column !== labelAt);
    if (!drawn.length)
      throw new SourceError(
        'This is neither JSON nor CSV with a column of labels and one of numbers',
      );
    if (drawn.length > MAX_SERIES) {
      const names = drawn.map((column) => sheet.header[column]).join(', ');
      throw new SourceError(`A chart can draw ${MAX_SERIES} columns. Choose from: ${names}`);
    }
    const mark = json && decimal_mark === 'auto' ? 'point' : decimal_mark;
    // A total would dwarf its parts.
    const rows = sheet.rows.filter(({ cells }) => !isSumLabel(cells[labelAt] ?? ''));
    return {
      labels: rows.map(({ cells }) => shorten(cells[labelAt] ?? '', 24)),
      series: drawn.map((column) => ({
        name: shorten(sheet.header[column] ?? '', 40),
        values: figuresIn({ ...sheet, rows }, column, mark),
      })),
    };
  },
} satisfies AppSource<Config, ChartData>;
