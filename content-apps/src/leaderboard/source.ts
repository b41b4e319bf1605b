import { SourceError, type AppSource } from '../contract';
import { columnIndex, readCsv, type Sheet } from '../formats/csv';
import { figureColumns, figuresIn, isSumLabel } from '../formats/figures';
import { bodyText } from '../formats/text';
import type { Config } from './app';

/** `written` keeps the file's spelling, with its currency or percent sign. */
export type Standing = { place: number; name: string; score: number; written: string };
export type Standings = { standings: Standing[] };

const MAX_STANDINGS = 200;

/** The first column of words: not of numbers, dates or times. */
function wordColumn({ header, rows }: Sheet, figures: number[]): number {
  const column = header.findIndex(
    (_name, at) =>
      !figures.includes(at) && rows.some(({ cells }) => /^\p{L}|\p{L}{4}/u.test(cells[at] ?? '')),
  );
  if (column < 0) throw new SourceError(`Choose the name column from: ${header.join(', ')}`);
  return column;
}

export default {
  async load(config, context) {
    const sheet = readCsv(bodyText(await context.fetch(config.url)));
    if (!sheet.rows.length) return { standings: [] };
    const figures = figureColumns(sheet);
    const scoreAt = config.score_column ? columnIndex(sheet, config.score_column) : figures.at(-1);
    if (scoreAt === undefined) throw new SourceError('This file has no column of numbers to rank');
    const nameAt = config.name_column
      ? columnIndex(sheet, config.name_column)
      : wordColumn(sheet, figures);

    const scores = figuresIn(sheet, scoreAt, config.decimal_mark);
    const ranked = sheet.rows
      .flatMap(({ cells }, index) => {
        const [name, written = '', score] = [cells[nameAt], cells[scoreAt], scores[index]];
        return name && !isSumLabel(name) && typeof score === 'number'
          ? [{ name, score, written }]
          : [];
      })
      .sort((a, b) => (config.best === 'highest' ? b.score - a.score : a.score - b.score))
      .slice(0, MAX_STANDINGS);
    const standings = ranked
      .map((row) => ({ ...row, place: ranked.findIndex(({ score }) => score === row.score) + 1 }))
      .filter(({ place }) => place <= config.places);
    return { standings };
  },
} satisfies AppSource<Config, Standings>;
