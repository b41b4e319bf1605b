import { expect, test } from 'vitest';
import { atom, capAlert } from '../../../testing/documents';
import { fetching } from '../../../testing/fetching';
import app from '../app';
import source from '../source';
import View from '../View';

const { feeds, load, read } = await fetching(app, source, View);

const reference = (id) => `met@example.com,${id},2020-01-01T06:00:00-00:00`;
const linked = (...alerts) =>
  feeds.put(
    '/index',
    atom(
      'Warnings',
      alerts.map((alert, index) => {
        const href = alert ? feeds.put(`/cap/${index}`, alert) : '/missing';
        return `<link href="/about"/><link type="application/cap+xml" href="${href}"/>`;
      }),
    ),
  );
const headlines = async (settings) => (await load(settings)).warnings.map((it) => it.headline);

test('obeys Cancel, Update and expiry, and ignores tests and private messages', async () => {
  const url = linked(
    capAlert('1', {}, { headline: 'Cancelled' }),
    capAlert('2', {}, { headline: 'Replaced' }),
    capAlert('3', { msgType: 'Cancel', references: reference(1) }, { headline: 'Over' }),
    capAlert(
      '4',
      { msgType: 'Update', references: `${reference(0)} ${reference(2)}` },
      { headline: 'Gales' },
    ),
    capAlert('5', { status: 'Test', msgType: 'Cancel', references: reference(4) }),
    capAlert('6', { status: 'Test' }, { headline: 'Only a test' }),
    capAlert('7', { scope: 'Restricted' }, { headline: 'For crews' }),
    capAlert('8', {}, { headline: 'Expired', expires: '2027-01-06T10:59:00+01:00' }),
    capAlert('9', {}, { headline: 'Flood', severity: 'Extreme', area: 'Vallée Sud' }),
  );
  expect(await headlines({ url })).toEqual(['Flood', 'Gales']);
  expect(await headlines({ url, area: 'vallee' })).toEqual(['Flood']);
  expect(await headlines({ url, least: 'Severe' })).toEqual(['Flood']);
});

test('picks the language, with or without a namespace prefix', async () => {
  const alert = capAlert('1', {}, { headline: 'Wind' }, { language: 'fr-CA', headline: 'Vent' });
  const prefixed = alert.replace(/<(\/?)/g, '<$1cap:').replace('xmlns', 'xmlns:cap');
  const url = feeds.put('/held', atom('Held', [`<content type="text/xml">${prefixed}</content>`]));
  expect(await headlines({ url, language: 'fr' })).toEqual(['Vent']);
  expect(await headlines({ url, language: 'de' })).toEqual(['Wind']);
});

test('a warning ends on the screen by itself, and old data gives no all-clear', async () => {
  const url = feeds.put(
    '/one',
    capAlert('1', {}, { instruction: 'Stay in.', expires: '2027-01-06T10:03:00-00:00' }),
  );
  expect(await read({ url })).toBe(
    'Moderate warning Until Wed 6 Jan 10:03 Wind North Coast Stay in.',
  );
  expect(await read({ url }, { at: '2027-01-06T10:03:00Z' })).toBe('No warnings in force');
  expect(await read({ url }, { at: '2027-01-06T10:16:00Z' })).toContain('unavailable');
});

test('a message that cannot be read gives no all-clear', async () => {
  expect(await read({ url: linked(null, capAlert('1', { status: 'Test' })) })).toBe(
    'Warnings are unavailable',
  );
});
