import { expect, test } from 'vitest';
import { markupOf } from '../../../testing/draw';
import { fetching } from '../../../testing/fetching';
import app from '../app';
import source from '../source';
import View from '../View';

const { feeds, load, read } = await fetching(app, source, View);

const page = (headers) => ({ url: feeds.put('/page', '<!doctype html>', headers) });

test.each([
  [{}, false],
  [{ 'x-frame-options': 'SAMEORIGIN' }, true],
  [{ 'content-security-policy': "default-src *; frame-ancestors 'self'" }, true],
  [{ 'content-security-policy': 'frame-ancestors *', 'x-frame-options': 'DENY' }, false],
])('warns when the site refuses framing: %j', async (headers, refused) => {
  const data = await load(page(headers));
  expect([data.refused, 'warning' in data]).toEqual([refused, refused]);
});

test('a page that only the screen can reach is allowed, with a warning', async () => {
  const data = await load({ url: `${feeds.origin}/missing` });
  expect(data).toEqual({ refused: false, warning: expect.stringContaining('could not check') });
});

test('the page is sandboxed, and gives way to a notice offline', async () => {
  expect(markupOf(app, View)).toContain('sandbox="allow-scripts allow-same-origin"');
  expect(await read(page({}), { online: false })).toContain('when the screen is online');
});
