import { SourceError, type AppSource } from '../contract';
import { columnIndex, readCsv } from '../formats/csv';
import { figureColumns } from '../formats/figures';
import { bodyText } from '../formats/text';
import type { Config } from './app';

/** `width` is in characters. */
export type TableColumn = { name: string; width: number; figures: boolean };
export type Table = { columns: TableColumn[]; rows: string[][]; warning?: string };

const MAX_COLUMNS = 8;
const MAX_ROWS = 500;

export default {
  async load({ url, columns }, context) {
    const sheet = readCsv(bodyText(await context.fetch(url)));
    const shown = columns.length
      ? columns.map((name) => columnIndex(sheet, name))
      : [...sheet.header.keys()];
    if (shown.length > MAX_COLUMNS) {
      throw new SourceError(
        `A screen fits ${MAX_COLUMNS} columns. Choose from: ${sheet.header.join(', ')}`,
      );
    }
    const rows = sheet.rows
      .slice(0, MAX_ROWS)
      .map(({ cells }) => shown.map((at) => cells[at] ?? ''));
    const figures = figureColumns(sheet);
    return {
      columns: shown.map((at, place) => {
        const name = sheet.header[at] ?? '';
        const longest = Math.max(name.length, ...rows.map((row) => row[place]?.length ?? 0));
        return { name, width: Math.min(Math.max(longest, 3), 30), figures: figures.includes(at) };
      }),
      rows,
      warning:
        sheet.rows.length > MAX_ROWS ? `Only the first ${MAX_ROWS} rows are shown` : undefined,
    };
  },
} satisfies AppSource<Config, Table>;
