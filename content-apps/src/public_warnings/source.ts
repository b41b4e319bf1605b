// Agencies publish one CAP message, or an Atom or RSS feed that holds messages or links to them.
import { SourceError, type AppSource, type FetchedBody, type SourceContext } from '../contract';
import { entriesOf } from '../formats/feed';
import {
  childrenOf,
  descendantsOf,
  localName,
  parseXml,
  textIn,
  type XmlElement,
} from '../formats/markup';
import { bodyText } from '../formats/text';
import { withinTime } from '../formats/timeLimit';
import { counted } from '../kit/numbers';
import { chunk } from '../kit/paging';
import type { Config } from './app';
import { warningsIn, type PublicWarning } from './cap';

export type Warnings = { warnings: PublicWarning[]; warning?: string };

const WHAT = 'CAP warnings';
const ACCEPT = 'application/cap+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.5';
const MAX_MESSAGES = 200;
const AT_ONCE = 10;

const rootOf = (body: FetchedBody): XmlElement => withinTime(() => parseXml(bodyText(body), WHAT));

async function messageOf(
  entry: XmlElement,
  base: string,
  context: SourceContext,
): Promise<XmlElement> {
  const [held] = descendantsOf(entry, 'alert');
  if (held) return held;
  const links = childrenOf(entry, 'link');
  const link = links.find(({ attribs }) => attribs.type?.includes('cap+xml')) ?? links[0];
  const address = new URL(link?.attribs.href ?? textIn(link), base);
  const root = rootOf(await context.fetch(address.href, ACCEPT));
  if (localName(root) !== 'alert') throw new SourceError(`This feed does not link to ${WHAT}`);
  return root;
}

export default {
  async load(config, context) {
    const body = await context.fetch(config.url, ACCEPT);
    const root = rootOf(body);
    if (localName(root) === 'alert') return { warnings: warningsIn([root], config, context.now) };
    const entries = entriesOf(root);
    if (!entries) throw new SourceError(`This address does not give ${WHAT}`);
    if (entries.length > MAX_MESSAGES) {
      throw new SourceError(
        `This feed has over ${MAX_MESSAGES} messages. Use the one for your region`,
      );
    }
    const results: PromiseSettledResult<XmlElement>[] = [];
    for (const batch of chunk(entries, AT_ONCE)) {
      results.push(
        ...(await Promise.allSettled(batch.map((it) => messageOf(it, body.url, context)))),
      );
    }
    const messages = results.flatMap((result) =>
      result.status === 'fulfilled' ? [result.value] : [],
    );
    const failures = results.filter((result) => result.status === 'rejected');
    if (failures[0] && !messages.length) throw failures[0].reason;
    return {
      warnings: warningsIn(messages, config, context.now),
      warning: failures[0] && `${counted(failures.length, 'message')} could not be read`,
    };
  },
} satisfies AppSource<Config, Warnings>;
