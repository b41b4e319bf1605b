import { expect, test } from 'vitest';
import { atom, rss } from '../../../testing/documents';
import { fetching } from '../../../testing/fetching';
import app from '../app';
import source from '../source';
import View from '../View';

const { feeds, load, read } = await fetching(app, source, View);

test('lists the headlines as text, with their age', async () => {
  const url = feeds.put(
    '/rss',
    rss('Town &amp; Port', [
      {
        title: '<![CDATA[It&#8217;s <b>open</b><script>go()</script>]]>',
        pubDate: 'Wed, 06 Jan 2027 03:00:00 EST',
      },
      { description: '&lt;p&gt;No title here&lt;/p&gt;' },
      { title: 'One too many' },
    ]),
  );
  expect(await read({ url, count: 2 })).toBe('Town & Port It’s open 2 hours ago No title here');
});

test('reads each kind of Atom text, and scrolls it as a ticker', async () => {
  const url = feeds.put(
    '/atom',
    atom('Notes', [
      '<title>Use &lt;b&gt; less</title>',
      '<title type="html">A &lt;b&gt;bold&lt;/b&gt; step</title>',
      '<title type="xhtml"><div>In <em>XHTML</em></div></title>',
    ]),
  );
  const lap = 'Use <b> less A bold step In XHTML';
  expect((await read({ url, style: 'ticker' })).replaceAll('&gt;', '>')).toBe(
    `Notes ${lap} ${lap}`,
  );
});

test('reads RSS 1.0, in the encoding that it declares', async () => {
  const xml = `<?xml version="1.0" encoding="ISO-8859-1"?><rdf:RDF><channel><title>Café</title></channel>
    <item><title>Crème</title><dc:date>2027-01-06T09:00:00Z</dc:date></item></rdf:RDF>`;
  expect(await read({ url: feeds.put('/rdf', Buffer.from(xml, 'latin1')) })).toBe(
    'Café Crème 1 hour ago',
  );
});

test.each([
  ['<!DOCTYPE html><html></html>', 'opens a web page'],
  ['{"items": []}', 'does not give an RSS or Atom feed'],
  [rss('Cut', [{ title: 'Half a headl' }]).slice(0, -30), 'cut short'],
  ['', 'empty file'],
])('says what is wrong with %j', async (body, message) => {
  await expect(load({ url: feeds.put('/bad', body) })).rejects.toThrow(message);
});

test('takes addresses as they are typed or pasted', () => {
  const tidy = (url) => app.schema.safeParse({ url }).data?.url;
  expect(tidy(' example.com/my feed ')).toBe('https://example.com/my%20feed');
  expect(tidy('webcal://example.com/a')).toBe('https://example.com/a');
  expect(tidy('javascript:go()')).toBeUndefined();
});
