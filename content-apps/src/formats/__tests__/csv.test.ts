import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCsv } from '../csv';
import { figureOf, figuresIn } from '../figures';
import { bodyText } from '../text';

function read(file, mark = 'auto') {
  const sheet = readCsv(bodyText({ bytes: Buffer.from(file), headers: new Headers(), url: '' }));
  const figures = figuresIn(sheet, 1, mark);
  return [sheet.header, ...sheet.rows.map(({ cells }, row) => [cells[0], figures[row]])];
}

const CLEAN = 'Shop,Sales\n"Café, North",1234.5\nSouth,80\n';

test.each([
  ['a clean file', CLEAN],
  ['semicolons and decimal commas', 'Shop;Sales\r\nCafé, North;1.234,5\r\nSouth;80\r\n'],
  ['tabs', 'Shop\tSales\rCafé, North\t1 234,50 €\rSouth\t80 €'],
  ['a byte-order mark', `\ufeff${CLEAN}`],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
  ['a separator line', 'sep=;\nShop;Sales\nCafé, North;1234,5\nSouth;80'],
  [
    'a title and empty rows',
    'Sales, by shop;\n;\nShop;Sales\n\nCafé, North;1234,5\n;\nSouth;80\n;\n',
  ],
  ['a code fence', `\`\`\`csv\n${CLEAN}\`\`\`\n`],
  ['a bare fence, with Windows line ends', `\n\`\`\`\n${CLEAN}\`\`\`\n\n`.replaceAll('\n', '\r\n')],
  ['a fence that closes on the last row', `~~~ CSV\n${CLEAN.trim()}~~~`],
  ['a fence around a separator line', '```\nsep=;\nShop;Sales\nCafé, North;1234,5\nSouth;80\n```'],
  ['empty columns', ',Shop,Sales,,\n,"Café, North","$1,234.50",,\n,South,$80,,'],
])('%s', (_name, file) => {
  expect(read(file)).toEqual([
    ['Shop', 'Sales'],
    ['Café, North', 1234.5],
    ['South', 80],
  ]);
});

test.each([
  ['Shop,Sales\nA,1.234\nB,950', 'Row 2, “Sales”: “1.234” can be read two ways'],
  ['Shop,Sales\nA,1.5\n\nB,"2,5"', 'Row 4, “Sales”: “2,5” does not use a decimal point'],
  ['Shop,Sales\nA,1\nB,lots', '“lots” is not a number'],
  ['Shop,Sales\nA,1\nB,2,5', 'Row 3 has more cells than the header'],
  ['Shop,Sales\n"A,1\nB,2', 'Row 2 has a quotation mark'],
  [Buffer.from(CLEAN, 'latin1'), 'CSV UTF-8'],
  ['```csv\n```', 'empty file'],
  ['PK\x03\x04', 'save it as CSV'],
  ['a,1\n'.repeat(20_002), 'at most 20000 rows'],
])('names the cause: %#', (file, message) => expect(() => read(file)).toThrow(message));

test('backticks in a cell are kept', () => {
  expect(read('Shop,Sales\n```,1\nB,2')[1]).toEqual(['```', 1]);
});

test('the setting decides what the file leaves open', () => {
  expect(read('Shop,Sales\nA,1.234', 'comma')[1]).toEqual(['A', 1234]);
});

test('a number reads back as any of these countries writes it', () => {
  const marks = {
    'en-US': 'point',
    'en-IN': 'point',
    'de-CH': 'point',
    de: 'comma',
    fr: 'comma',
    sv: 'comma',
  };
  const styles = fc.constantFrom(
    {},
    { style: 'currency', currency: 'EUR', currencySign: 'accounting' },
  );
  fc.assert(
    fc.property(
      fc.integer(),
      fc.constantFrom(...Object.keys(marks)),
      styles,
      (cents, locale, style) => {
        expect(figureOf((cents / 100).toLocaleString(locale, style), marks[locale])).toBe(
          cents / 100,
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
