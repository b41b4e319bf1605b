import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { CARD, fixture, pdf, quartersOf } from '../../../../testing/mediaSamples';
import { run } from './run';

vi.setConfig({ testTimeout: 120_000 });

const JAPANESE =
  '<</Type/Font/Subtype/Type0/BaseFont/HeiseiMin-W3/Encoding/UniJIS-UCS2-H/DescendantFonts[<</Type/Font/Subtype/CIDFontType0/BaseFont/HeiseiMin-W3/CIDSystemInfo<</Registry(Adobe)/Ordering(Japan1)/Supplement 2>>/FontDescriptor<</Type/FontDescriptor/FontName/HeiseiMin-W3/Flags 6>>>>]>>';
const simple = (name: string, encoding = '/Encoding/WinAnsiEncoding') =>
  `<</Type/Font/Subtype/Type1/BaseFont/${name}${encoding}>>`;

test('pages are drawn to fit 4K, with progress', async () => {
  const result = await run(pdf({ pages: 2 }));
  expect(result).toMatchObject({ page_count: 2, width: 2880, height: 2160, progress: [0.5, 1] });
  expect(await quartersOf(result.kept[1]!)).toEqual(CARD);
  expect((await sharp(result.copy).metadata()).width).toBe(2880);
});

test('200 pages pass and 201 are refused', async () => {
  expect((await run(pdf({ pages: 200, box: '14400 30' }))).kept).toHaveLength(200);
  await expect(run(pdf({ pages: 201 }))).rejects.toThrow(/201 pages.*limit is 200/);
});

test('words that cannot be drawn are refused, and symbols are reported', async () => {
  const words = pdf({ font: JAPANESE, text: '<5B9A98DF> Tj' });
  await expect(run(words)).rejects.toThrow(/page 1 \(“定食”\).*fonts embedded/);
  const star = await run(pdf({ font: JAPANESE, text: '<2605> Tj' }));
  expect(star.warning).toMatch(/Symbols on page 1 \(“★”\)/);
});

test.each([
  ['a standard font', { font: simple('Helvetica'), text: '(Men\xfa \x80 5 \x95 \x93a\x94) Tj' }],
  ['an office font that is left out', { font: simple('Calibri'), text: '(Caf\xe9 fin-) Tj' }],
  ['dingbats', { font: simple('ZapfDingbats', ''), text: '(4l) Tj' }],
  ['a scanner’s unseen text', { font: JAPANESE, text: '3 Tr <5B9A98DF> Tj' }],
  [
    'a Type 3 font',
    {
      font: '<</Type/Font/Subtype/Type3/FontBBox[0 0 1 1]/FontMatrix[1 0 0 1 0 0]/CharProcs<</a 4 0 R>>/Encoding<</Differences[97/a]>>/FirstChar 97/LastChar 97/Widths[1]>>',
      glyph: '1 0 d0 0 0 1 1 re f',
      text: '(aa) Tj',
    },
  ],
])('%s raises no alarm', async (_kind, options) => {
  expect((await run(pdf({ ...options, box: '14400 300' }))).warning).toBeNull();
});

test('what was typed into a form is drawn', async () => {
  const field =
    '/FT/Tx/T(price)/V(9.50)/Rect[340 20 620 200]/DA(/F 120 Tf 0 1 0 rg)/AP<</N 4 0 R>>';
  const { copy } = await run(pdf({ font: simple('Helvetica'), field }));
  expect((await sharp(copy).stats()).channels[1]!.max).toBeGreaterThan(200);
});

test('bytes before the header and padding after the end do no harm', async () => {
  const padded = Buffer.concat([Buffer.from('\ufeff\r\n'), pdf(), Buffer.alloc(5000)]);
  expect(await quartersOf((await run(padded)).copy)).toEqual(CARD);
});

test('a cut PDF is refused', async () => {
  const whole = fixture('three-pages.pdf');
  for (const bytes of [10, whole.length * 0.7]) {
    await expect(run(whole.subarray(0, bytes))).rejects.toThrow(/incomplete or damaged/);
  }
});
