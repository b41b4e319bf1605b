// Scores a draft, whoever made it. Each measure runs from 0 (bad) to 1 (good).
import type { LayoutInput } from '@signage/core/layouts/api';
import type { Box, Zone } from '@signage/core/layouts/zones';
import Color from 'color';
import type { Brief } from './brief';
import { areaOf, overlap } from './geometry';
import type { Picture } from './materials';
import { isAskedFor, relevance } from './materials';
import { largestFont } from '@signage/core/layouts/typeset';

/** On a 1080-pixel side, these read across a room. */
const GOOD_HEADLINE = 120;
const GOOD_DETAIL = 52;
const LEGIBLE = 28;
const LEAST_CONTRAST = 4.5;

const least = (values: number[]): number => Math.min(1, ...values);
const textsOf = (layout: LayoutInput): Zone[] =>
  layout.zones.filter((zone) => zone.type === 'text' && zone.text);
const drawnSize = (zone: Zone): number => largestFont(zone.text ?? '', zone, zone.font_size);

/** The worst contrast that the text can meet: a picture under it may be any colour. */
function contrastOf(layout: LayoutInput, text: Zone): number {
  let grounds = [Color(layout.background)];
  for (const zone of layout.zones.slice(0, layout.zones.indexOf(text) + 1)) {
    const shared = overlap(zone, text);
    if (shared === 0) continue;
    const paint = Color(zone.background ?? 'transparent');
    const painted =
      zone.type === 'text'
        ? grounds.map((ground) => ground.mix(paint.alpha(1), paint.alpha()))
        : [Color('black'), Color('white'), Color(text.color)];
    grounds = shared === areaOf(text) ? painted : [...grounds, ...painted];
  }
  return Math.min(...grounds.map((ground) => ground.contrast(Color(text.color))));
}

/** How much of the picture survives its crop, and how much of its subject stays in sight. */
function pictureScore(layout: LayoutInput, zone: Zone, picture: Picture): number {
  const fills = [zone.w / picture.width, zone.h / picture.height];
  const scale = zone.fit === 'fill' ? Math.max(...fills) : Math.min(...fills);
  const [w, h] = [picture.width * scale, picture.height * scale];
  const side = Math.min(w, h) * 0.4;
  const subject: Box = {
    x: zone.x + (zone.w - w) / 2 + picture.subject.x * w - side / 2,
    y: zone.y + (zone.h - h) / 2 + picture.subject.y * h - side / 2,
    w: side,
    h: side,
  };
  const above = layout.zones.slice(layout.zones.indexOf(zone) + 1);
  const covered = Math.max(0, ...above.map((other) => overlap(other, subject)));
  const inSight = Math.max(0, overlap(zone, subject) - covered) / areaOf(subject);
  const kept = zone.fit === 'fill' ? Math.min(...fills) / Math.max(...fills) : 1;
  const whole = (w * h) / (layout.width * layout.height);
  // A light crop costs little; losing most of the picture costs much, and so does a tiny one.
  return inSight * (0.6 + 0.4 * Math.min(1, whole / 0.3)) - 1.5 * (1 - kept) ** 2;
}

/** How near the weight of everything drawn lies to the middle of the canvas. */
function balanceOf({ zones, width, height }: LayoutInput): number {
  const total = zones.reduce((sum, zone) => sum + areaOf(zone), 0);
  const centre = (of: (zone: Zone) => number): number =>
    zones.reduce((sum, zone) => sum + of(zone) * areaOf(zone), 0) / total;
  const x = centre((zone) => zone.x + zone.w / 2) / width;
  const y = centre((zone) => zone.y + zone.h / 2) / height;
  return 1 - 2 * Math.hypot(x - 0.5, y - 0.5);
}

/** The floor under every draft: all its text can be read. */
export function isReadable(layout: LayoutInput): boolean {
  return textsOf(layout).every((text) => {
    const above = layout.zones.slice(layout.zones.indexOf(text) + 1);
    return (
      drawnSize(text) >= LEGIBLE &&
      contrastOf(layout, text) >= LEAST_CONTRAST &&
      above.every((zone) => overlap(zone, text) === 0)
    );
  });
}

export function scoreOf(layout: LayoutInput, brief: Brief, pictures: Picture[]): number {
  const texts = textsOf(layout);
  const legibility = least(
    texts.map((text) => drawnSize(text) / (text.bold ? GOOD_HEADLINE : GOOD_DETAIL)),
  );
  const contrast = least(texts.map((text) => contrastOf(layout, text) / 7));
  // A picture that the brief asks for is worth more than words alone; any other, about the same.
  const best = Math.max(1, ...pictures.map((picture) => relevance(brief, picture)));
  const fitOf = (picture: Picture): number =>
    (isAskedFor(brief, picture) ? 0.5 : 0) + (0.5 * relevance(brief, picture)) / best;
  const shown = layout.zones.flatMap((zone) => {
    const picture = pictures.find(({ id }) => id === zone.ref_id);
    return picture ? [{ framing: pictureScore(layout, zone, picture), fit: fitOf(picture) }] : [];
  });
  const imagery =
    shown.length === 0
      ? 0.8
      : least(shown.map(({ framing }) => framing)) + Math.max(...shown.map(({ fit }) => fit));
  return (
    (isReadable(layout) ? 10 : 0) + 2 * legibility + contrast + balanceOf(layout) + 2 * imagery
  );
}
