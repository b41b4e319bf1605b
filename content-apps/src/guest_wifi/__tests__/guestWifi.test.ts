import { expect, test } from 'vitest';
import { markupOf, scan, textOf } from '../../../testing/draw';
import app from '../app';
import View from '../View';

test('the join code escapes the name and the password', async () => {
  const markup = markupOf(app, View, { network: 'Café; Bar', password: 'a:b,c"d\\e;' });
  expect(await scan(markup)).toBe(String.raw`WIFI:S:Café\; Bar;T:WPA;P:a\:b\,c\"d\\e\;;;`);
});

test('an open, hidden network', async () => {
  expect(await scan(markupOf(app, View, { password: '', hidden: true }))).toBe(
    'WIFI:S:Guest;T:nopass;H:true;;',
  );
});

test('the password can be kept out of sight', () => {
  expect(textOf(app, View)).toContain('flat-white-42');
  expect(textOf(app, View, { show_password: false })).not.toContain('flat-white-42');
});
