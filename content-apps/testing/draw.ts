// Draws an app's view without a browser, from its sample settings and any changes to them.
import jsQR from 'jsqr';
import { h } from 'preact';
import { renderToString } from 'preact-render-to-string';
import sharp from 'sharp';

/** `at` is the time on screen, and `after` the seconds for which the view has been showing. */
export function markupOf(app, View, settings = {}, options = {}) {
  const { at = '2027-01-06T10:00:00Z', after = 0, ...props } = options;
  const now = Date.parse(at);
  return renderToString(
    h(View, {
      config: app.schema.parse({ ...app.sample_config, ...settings }),
      data: null,
      fetchedAt: null,
      now,
      shownAt: now - after * 1000,
      timeZone: 'Europe/London',
      online: true,
      width: 1920,
      height: 1080,
      ...props,
    }),
  );
}

/** What a passer-by reads, with one space between the pieces. */
export function textOf(app, View, settings = {}, options = {}) {
  return markupOf(app, View, settings, options)
    .replace(/<style>.*?<\/style>|<[^>]+>/g, ' ')
    .replace(/&lt;/g, '<')
    .replace(/&quot;/g, '"')
    .replace(/&amp;/g, '&')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The messages with which the settings are refused. */
export function refusalsOf(app, settings) {
  const result = app.schema.safeParse({ ...app.sample_config, ...settings });
  return result.error?.issues.map((issue) => issue.message) ?? [];
}

/** What a phone's camera reads from the QR code in some markup. */
export async function scan(markup) {
  const svg = markup.match(/<svg.*<\/svg>/)[0].replace(/style="[^"]*"/, 'width="600" height="600"');
  const pixels = await sharp(Buffer.from(svg)).ensureAlpha().raw().toBuffer();
  return jsQR(new Uint8ClampedArray(pixels), 600, 600)?.data;
}
