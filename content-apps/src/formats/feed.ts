// RSS 1.0 and 2.0 and Atom, with Media RSS pictures.
import { DomUtils } from 'htmlparser2';
import { SourceError, type FetchedBody, type SourceContext } from '../contract';
import {
  childrenOf,
  childText,
  descendantsOf,
  localName,
  parseXml,
  readHtml,
  textIn,
  type XmlElement,
} from './markup';
import { bodyText, shorten } from './text';
import { withinTime } from './timeLimit';

export type FeedItem = { title: string; summary: string; at: number | null; picture?: string };
export type Feed = { title: string; items: FeedItem[] };

const WHAT = 'an RSS or Atom feed';
const ACCEPT = 'application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.5';
const MAX_ITEMS = 500;

export function entriesOf(root: XmlElement): XmlElement[] | null {
  if (localName(root) === 'feed') return childrenOf(root, 'entry');
  return ['rss', 'RDF'].includes(localName(root)) ? descendantsOf(root, 'item') : null;
}

/** The first of these children that holds anything. Prefixed namesakes come last. */
function contentOf(parent: XmlElement, names: string[]): ReturnType<typeof readHtml> {
  const element = names
    .flatMap((name) => childrenOf(parent, name).sort((a, b) => a.name.length - b.name.length))
    .find((each) => textIn(each));
  const type = element?.attribs.type ?? (localName(parent) === 'entry' ? 'text' : 'html');
  if (type === 'text') return { text: textIn(element), picture: undefined };
  const nested = element && type === 'xhtml';
  return readHtml(nested ? DomUtils.getInnerHTML(element) : textIn(element));
}

function isPicture({ attribs: { medium, type, url = '' } }: XmlElement): boolean {
  return (medium ?? type)?.startsWith('image') ?? /\.(jpe?g|png|webp|gif)(\?|$)/i.test(url);
}

function attachedPicture(entry: XmlElement): string | undefined {
  const widest = (elements: XmlElement[]) =>
    elements.sort((a, b) => Number(b.attribs.width ?? 0) - Number(a.attribs.width ?? 0))[0];
  const enclosures = [
    ...childrenOf(entry, 'enclosure'),
    ...childrenOf(entry, 'link').filter((link) => link.attribs.rel === 'enclosure'),
  ];
  const found =
    widest(descendantsOf(entry, 'content').filter(isPicture)) ??
    enclosures.find(isPicture) ??
    widest(descendantsOf(entry, 'thumbnail'));
  return found?.attribs.url ?? found?.attribs.href;
}

function dateOf(entry: XmlElement): number | null {
  const written = ['pubDate', 'published', 'updated', 'date'].map((it) => childText(entry, it));
  return written.map((date) => Date.parse(date)).find((at) => !Number.isNaN(at)) ?? null;
}

function itemOf(entry: XmlElement, base: string): FeedItem {
  const title = contentOf(entry, ['title']).text;
  const body = contentOf(entry, ['description', 'summary', 'encoded', 'content']);
  const picture =
    attachedPicture(entry) ?? body.picture ?? contentOf(entry, ['encoded', 'content']).picture;
  // RSS lets an item have a description and no title.
  return {
    title: shorten(title || body.text, 200),
    summary: title ? shorten(body.text, 240) : '',
    at: dateOf(entry),
    picture: picture && URL.parse(picture, base)?.href,
  };
}

/** Items stay in the publisher's order. */
function readFeed(body: FetchedBody): Feed {
  return withinTime(() => {
    const root = parseXml(bodyText(body), WHAT);
    const entries = entriesOf(root);
    if (!entries) throw new SourceError(`This address does not give ${WHAT}`);
    const channel = childrenOf(root, 'channel')[0] ?? root;
    return {
      title: shorten(contentOf(channel, ['title']).text, 60),
      items: entries.slice(0, MAX_ITEMS).map((entry) => itemOf(entry, body.url)),
    };
  });
}

export async function fetchFeed(url: string, context: SourceContext): Promise<Feed> {
  return readFeed(await context.fetch(url, ACCEPT));
}
