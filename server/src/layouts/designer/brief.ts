// Reads a prompt. Every word of a draft's text comes from the prompt, so none is invented.
import { fold } from '@signage/core/api/search';
import { NAMED_COLOURS } from '@signage/core/layouts/colours';

export type Purpose = keyof typeof PURPOSES | 'general';

export type Brief = {
  purpose: Purpose;
  headline: string;
  /** Further lines, or empty. */
  detail: string;
  /** Folded words to look for in the names of media and apps. */
  keywords: string[];
  appKeys: string[];
  colour: string | null;
  wantsPictures: boolean;
};

const PURPOSES = {
  notice: /\b(notice|warning|closed|closure|caution|important|safety)\b/,
  offer: /\b(sale|offer|promo\w*|deal|discount|happy hour)\b|%/,
  menu: /\b(menu|breakfast|brunch|lunch|dinner|coffee|drinks?|specials?)\b/,
  welcome: /\b(welcome|lobby|reception|guests?|visitors?|waiting room)\b/,
  event: /\b(event|party|concert|conference|workshop|night|opening)\b/,
};

const COLOURS = { ...NAMED_COLOURS, gold: '#d4a72c', dark: '#14181d', light: NAMED_COLOURS.cream };

/** What people call an app besides its name. */
const APP_NICKNAMES: Record<string, string[]> = {
  clock: ['the time'],
  weather: ['forecast'],
  news: ['headlines'],
  qr_code: ['qr'],
  guest_wifi: ['wifi', 'wi-fi'],
  menu_board: ['menu'],
};

const FILLER = new Set(
  `a an the and or of for with in on at to our my your this that some please make create design show
  layout screen sign display poster picture pictures photo photos image images background plus promote advertise
  announce all one two from off`.split(/\s+/),
);

// An apostrophe inside a word, as in "today's", is not a quotation mark.
const QUOTED = /["“„«]([^"“”„«»]+)["”“»]|(?<![\p{L}\d])['‘](.+?)['’](?![\p{L}\d])/gu;
const REQUEST =
  /^(?:please\s+)?(?:(?:make|create|design|build|give me|i (?:want|need))\s+|(?:promote|advertise|announce|show)\s+(?:(?:our|my|the)\s+)?)?(?:(?:an?|the)\s+(?:\S+\s+){0,2}?(?:layout|screen|sign|display|poster)\s+(?:for|about|saying|that says)\s+(?:(?:our|my)\s+)?|an?\s+)?/i;
const EXTRAS =
  /,?\s+(?:with|(?:and\s+)?(?:show|add|use|include)(?=\s+(?:an?|the|our|my)\s)|showing|using|including|plus|in)\s+/gi;
// "Welcome screen for the lobby" says where the word goes, not what else to write.
const MEDIUM =
  /\s+(?:layout|screen|sign|display|poster)(?:\s+for\s+(?:the|our|my)\s[^.,:;!?\d]*)?$/i;
const PICTURES = /\b(photo|picture|image|video)s?\b/i;
/** A longer first sentence is split at a comma, to keep the headline large. */
const SHORT_HEADLINE = 28;

const wordsOf = (text: string): string[] => fold(text).match(/[\p{L}\d]+/gu) ?? [];

function mentions(text: string, phrase: string): boolean {
  return ` ${wordsOf(text).join(' ')} `.includes(` ${wordsOf(phrase).join(' ')} `);
}

export function readBrief(prompt: string, apps: { key: string; name: string }[]): Brief {
  const quotes = [...prompt.matchAll(QUOTED)]
    .map((match) => (match[1] ?? match[2] ?? '').trim())
    .filter(Boolean);
  const instructions = prompt.replace(QUOTED, ' ');
  const appsIn = (text: string): string[] =>
    apps
      .filter(({ key, name }) =>
        [name, ...(APP_NICKNAMES[key] ?? [])].some((it) => mentions(text, it)),
      )
      .map(({ key }) => key);
  const colourIn = (text: string): string | undefined =>
    Object.entries(COLOURS).find(([word]) => mentions(text, word))?.[1];
  const isInstruction = (text: string): boolean =>
    appsIn(text).length > 0 ||
    colourIn(text) !== undefined ||
    PICTURES.test(text) ||
    mentions(text, 'logo');

  // Unquoted, the subject is the request less its lead-in and a tail such as "with the weather".
  const request = prompt.replace(REQUEST, '');
  const tail = [...request.matchAll(EXTRAS)].find(({ index }) =>
    isInstruction(request.slice(index).split(EXTRAS)[1] ?? ''),
  );
  const subject = request.slice(0, tail?.index).replace(MEDIUM, '');
  const sentences = subject
    .split(/(?<=[!?])\s+|[.:;]\s+|\s[-–—]\s|\n+/)
    .filter((part) => part.trim())
    .flatMap((part, at) => (at === 0 ? splitIfLong(part) : part));
  const [headline = prompt, ...details] = quotes.length > 0 ? quotes : sentences.map(capitalise);

  const purpose = Object.entries(PURPOSES).find(([, pattern]) => pattern.test(fold(prompt)))?.[0];
  return {
    purpose: (purpose ?? 'general') as Purpose,
    headline,
    detail: details.join('\n'),
    keywords: [...new Set(wordsOf(prompt))]
      .filter((word) => word.length > 2 && !FILLER.has(word))
      .slice(0, 12),
    appKeys: appsIn(instructions),
    colour: colourIn(instructions) ?? null,
    wantsPictures: PICTURES.test(instructions),
  };
}

function splitIfLong(sentence: string): string[] {
  const halves = sentence.length > SHORT_HEADLINE && /^([^,]*\S\s+[^,]+),\s+(\S.*)$/.exec(sentence);
  return halves ? halves.slice(1) : [sentence];
}

function capitalise(text: string): string {
  return text.trim().replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
}
