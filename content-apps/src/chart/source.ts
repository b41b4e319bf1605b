import { z } from 'zod';
import { SourceError, type AppSource } from '../contract';
import { columnIndex, readCsv, type Sheet } from '../formats/csv';
import { figureColumns, figuresIn } from '../formats/figures';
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

export default {
  refresh_s: 300,
  async load({ url, columns, path, decimal_mark }, context) {
    const text = bodyText(await context.fetch(url));
    const json = /^\s*[[{]/.test(text);
    const sheet = json ? sheetOfJson(text, path) : readCsv(text);
    checkSize(sheet.rows.length);
    const drawn = columns.length
      ? columns.map((name) => columnIndex(sheet, name))
      : figureColumns(sheet).filter((column) => column > 0);
    if (!drawn.length)
      throw new SourceError(
        'This is neither JSON nor CSV with a column of numbers after its labels',
      );
    if (drawn.length > MAX_SERIES) {
      const names = drawn.map((column) => sheet.header[column]).join(', ');
      throw new SourceError(`A chart can draw ${MAX_SERIES} columns. Choose from: ${names}`);
    }
    const mark = json && decimal_mark === 'auto' ? 'point' : decimal_mark;
    return {
      labels: sheet.rows.map(({ cells }) => shorten(cells[0] ?? '', 24)),
      series: drawn.map((column) => ({
        name: shorten(sheet.header[column] ?? '', 40),
        values: figuresIn(sheet, column, mark),
      })),
    };
  },
} satisfies AppSource<Config, ChartData>;
