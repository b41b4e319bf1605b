// XML as a tree, and HTML as plain text. No entity is expanded beyond the standard ones.
import { DomUtils, parseDocument, Parser } from 'htmlparser2';
import { SourceError } from '../contract';

export type XmlElement = NonNullable<ReturnType<typeof DomUtils.findOne>>;

/** The root element. `what` completes "This address does not give …". */
export function parseXml(text: string, what: string): XmlElement {
  const root = parseDocument(text, { xmlMode: true }).children.find((node) => 'attribs' in node);
  if (!root) throw new SourceError(`This address does not give ${what}`);
  if (!text.includes(`</${root.name}`)) throw new SourceError('This file is cut short');
  return root;
}

/** A name without its namespace prefix, which the file's author is free to choose. */
export const localName = ({ name }: XmlElement): string => name.slice(name.indexOf(':') + 1);

export function childrenOf(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.filter((node) => 'attribs' in node).filter((it) => localName(it) === name);
}

export function descendantsOf(parent: XmlElement, name: string): XmlElement[] {
  return DomUtils.findAll((element) => localName(element) === name, parent.children);
}

export const textIn = (element?: XmlElement): string =>
  element ? DomUtils.textContent(element).trim() : '';

export const childText = (parent: XmlElement, name: string): string =>
  textIn(childrenOf(parent, name)[0]);

const BLOCK = /^(p|div|br|li|h\d|tr|td|blockquote|figcaption)$/;
const UNSEEN = /^(script|style)$/;
const MAX_HTML = 20_000;

/** The words of an HTML fragment, and the address of its first picture. */
export function readHtml(html: string): { text: string; picture: string | undefined } {
  let text = '';
  let picture: string | undefined;
  let hidden = false;
  const edge = (name: string, opening: boolean) => {
    if (UNSEEN.test(name)) hidden = opening;
    if (BLOCK.test(name)) text += ' ';
  };
  new Parser({
    onopentag(name, { src, width }) {
      edge(name, true);
      // A picture one pixel wide only counts readers.
      if (name === 'img' && width !== '1') picture ??= src;
    },
    onclosetag: (name) => edge(name, false),
    ontext: (words) => void (text += hidden ? '' : words),
  }).end(html.slice(0, MAX_HTML));
  return { text, picture };
}
