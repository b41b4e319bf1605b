// The Common Alerting Protocol, 1.1 and 1.2: which of a set of messages stand, and what they say.
import { fold } from '@signage/core/api/search';
import { childrenOf, childText, descendantsOf, textIn, type XmlElement } from '../formats/markup';
import { shorten } from '../formats/text';
import type { Config } from './app';

export type PublicWarning = {
  severity: string;
  headline: string;
  advice: string;
  area: string;
  from: number;
  until: number | null;
};

const SEVERITIES = ['Minor', 'Moderate', 'Severe', 'Extreme'];

/** A warning of unknown severity may be of any, so no setting hides it. */
const rankOf = (severity: string, unknown: number): number =>
  SEVERITIES.includes(severity) ? SEVERITIES.indexOf(severity) : unknown;

/** Real, public messages that no Update or Cancel has replaced. */
function standing(messages: XmlElement[]): XmlElement[] {
  const kindIn =
    (...kinds: string[]) =>
    (alert: XmlElement) =>
      kinds.includes(childText(alert, 'msgType'));
  const actual = messages.filter((alert) => childText(alert, 'status') === 'Actual');
  const byId = new Map(
    actual.map((it) => [`${childText(it, 'sender')},${childText(it, 'identifier')}`, it]),
  );
  for (const later of actual.filter(kindIn('Update', 'Cancel'))) {
    // Each reference is "sender,identifier,sent".
    for (const reference of childText(later, 'references').split(/\s+/)) {
      const id = reference.split(',', 2).join();
      if (byId.get(id) !== later) byId.delete(id);
    }
  }
  return [...byId.values()]
    .filter(kindIn('Alert', 'Update'))
    .filter((it) => childText(it, 'scope') === 'Public');
}

/** The `info` blocks in the wanted language, or else in the message's first. */
function infosOf(alert: XmlElement, wanted: string): XmlElement[] {
  const primary = (tag: string) => (tag || 'en').toLowerCase().split('-')[0];
  const infos = childrenOf(alert, 'info');
  const languages = infos.map((info) => primary(childText(info, 'language')));
  const language = languages.includes(primary(wanted)) ? primary(wanted) : languages[0];
  return infos.filter((_info, index) => languages[index] === language);
}

function covers(info: XmlElement, area: string): boolean {
  const names = descendantsOf(info, 'areaDesc').map(textIn);
  const codes = descendantsOf(info, 'geocode').map((code) => fold(childText(code, 'value')));
  return !names.length || codes.includes(fold(area)) || fold(names.join()).includes(fold(area));
}

/** The gravest first. */
export function warningsIn(messages: XmlElement[], config: Config, now: number): PublicWarning[] {
  return standing(messages)
    .flatMap((alert) =>
      infosOf(alert, config.language)
        .filter((info) => covers(info, config.area))
        .map((info) => ({
          severity: shorten(childText(info, 'severity'), 12),
          headline: shorten(childText(info, 'headline') || childText(info, 'event'), 160),
          advice: shorten(childText(info, 'instruction') || childText(info, 'description'), 400),
          area: shorten(descendantsOf(info, 'areaDesc').map(textIn).join(', '), 90),
          from: Date.parse(childText(info, 'effective') || childText(alert, 'sent')) || 0,
          until: Date.parse(childText(info, 'expires')) || null,
        })),
    )
    .filter(
      ({ severity, until }) =>
        (until ?? Infinity) > now && rankOf(severity, Infinity) >= rankOf(config.least, 0),
    )
    .sort((a, b) => rankOf(b.severity, -1) - rankOf(a.severity, -1));
}
