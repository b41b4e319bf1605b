// Generates many ways to put a brief's words, pictures and apps on a canvas.
import type { LayoutInput } from '@signage/core/layouts/api';
import type { Box, Canvas, Zone } from '@signage/core/layouts/zones';
import { zone } from '@signage/core/layouts/zones';
import type { Brief } from './brief';
import type { Side } from './geometry';
import { SIDES, cut, divide, inset } from './geometry';
import type { AppPiece, Materials, Picture } from './materials';
import type { Palette } from './palette';
import { palettesFor } from './palette';
import { LINE_HEIGHT, countLines, largestFont } from '@signage/core/layouts/typeset';

/** Drafts of one family look alike, so only its best is offered. */
export type Candidate = { family: string; layout: LayoutInput };

type Arrangement = { family: string; palette: Palette; zones: Zone[] };

const STRIP_APPS = ['ticker', 'rss'];
const TILE_APPS = ['clock', 'weather', 'qr_code', 'guest_wifi', 'countdown', 'live_number'];
const BLANK = zone.parse({ x: 0, y: 0, w: 40, h: 40, type: 'text' });

const appZone = (box: Box, app: AppPiece): Zone => ({
  ...BLANK,
  ...box,
  type: 'app',
  ref_id: app.id,
});
const block = (box: Box, background: string): Zone => ({ ...BLANK, ...box, text: '', background });

function pictureZone(box: Box, { id, transparent }: Picture): Zone {
  const frame = transparent ? inset(box, Math.min(box.w, box.h) * 0.12) : box;
  return { ...BLANK, ...frame, type: 'media', ref_id: id, fit: transparent ? 'fit' : 'fill' };
}

/** The headline and its detail, as one group in the middle of the box. */
function words(brief: Brief, outer: Box, color: string, align: Zone['align']): Zone[] {
  const box = inset(outer, Math.min(outer.w, outer.h) * 0.11);
  const [headRoom, detailRoom] = cut(box, 'top', brief.detail ? 0.62 : 1);
  const headSize = largestFont(brief.headline, headRoom, 200);
  const lines = [{ text: brief.headline, font_size: headSize, bold: true, room: headRoom }];
  if (brief.detail) {
    const font_size = largestFont(brief.detail, detailRoom, headSize * 0.5);
    lines.push({ text: brief.detail, font_size, bold: false, room: detailRoom });
  }
  const sized = lines.map(({ room, ...line }) => {
    const needed =
      (countLines(line.text, line.font_size, box.w) + 0.4) * line.font_size * LINE_HEIGHT;
    return { ...line, h: Math.min(room.h, Math.max(40, Math.round(needed))) };
  });
  let y = box.y + Math.floor((box.h - sized.reduce((sum, { h }) => sum + h, 0)) / 2);
  return sized.map((line) => {
    y += line.h;
    return { ...BLANK, ...box, ...line, y: y - line.h, color, align };
  });
}

const alignFor = (side: Side): Zone['align'] =>
  side === 'left' || side === 'right' ? 'left' : 'center';

function* posters(brief: Brief, stage: Box): Generator<Arrangement> {
  const [strong, pale, deep] = palettesFor(brief);
  yield { family: 'poster', palette: strong, zones: words(brief, stage, strong.ink, 'center') };
  const [edge, page] = cut(stage, 'left', 0.06);
  yield {
    family: 'page',
    palette: pale,
    zones: [block(edge, strong.ground), ...words(brief, page, pale.ink, 'left')],
  };
  const card = inset(stage, Math.min(stage.w, stage.h) * 0.08);
  yield {
    family: 'card',
    palette: deep,
    zones: [block(card, pale.ground), ...words(brief, card, pale.ink, 'center')],
  };
}

function* withPicture(brief: Brief, stage: Box, picture: Picture): Generator<Arrangement> {
  const [strong, pale, deep] = palettesFor(brief, picture);
  for (const side of SIDES) {
    for (const share of [0.28, 0.38, 0.48]) {
      const [panel, rest] = cut(stage, side, share);
      const text = (box: Box, { ink }: Palette): Zone[] => words(brief, box, ink, alignFor(side));
      yield {
        family: 'split',
        palette: strong,
        zones: [pictureZone(rest, picture), ...text(panel, strong)],
      };
      const framed = pictureZone(inset(rest, 48), picture);
      yield { family: 'framed', palette: pale, zones: [framed, ...text(panel, pale)] };
      if (picture.transparent) continue;
      const plate = inset(panel, 40);
      const zones = [
        pictureZone(stage, picture),
        block(plate, `${deep.ground}e0`),
        ...text(plate, deep),
      ];
      yield { family: 'overlay', palette: deep, zones };
    }
  }
}

/** A band of words beside equal panels of pictures or apps. */
function* panels(
  brief: Brief,
  stage: Box,
  fill: ((box: Box) => Zone)[],
  look: { family: string; palette: Palette; sides: Side[] },
): Generator<Arrangement> {
  for (const side of look.sides) {
    for (const share of [0.2, 0.28, 0.36]) {
      const [band, rest] = cut(stage, side, share);
      const cells = divide(inset(rest, 12), fill.length).flatMap(
        (box, at) => fill[at]?.(inset(box, 12)) ?? [],
      );
      yield { ...look, zones: [...cells, ...words(brief, band, look.palette.ink, alignFor(side))] };
    }
  }
}

function* onStage(
  brief: Brief,
  stage: Box,
  pictures: Picture[],
  boards: AppPiece[],
): Generator<Arrangement> {
  const [strong, pale, deep] = palettesFor(brief, pictures[0]);
  const pictureCells = pictures.map((picture) => (box: Box) => pictureZone(box, picture));
  if (boards.length > 0) {
    const cells = boards.map((app) => (box: Box) => appZone(box, app));
    yield* panels(brief, stage, cells, { family: 'heading', palette: strong, sides: ['top'] });
    yield* panels(brief, stage, cells, {
      family: 'aside',
      palette: pale,
      sides: ['left', 'bottom'],
    });
    const mixed = [...cells, ...pictureCells.slice(0, 1)];
    yield* panels(brief, stage, mixed, {
      family: 'mixed',
      palette: deep,
      sides: ['right', 'bottom'],
    });
    return;
  }
  yield* posters(brief, stage);
  for (const picture of pictures) yield* withPicture(brief, stage, picture);
  for (const count of [2, 3].filter((it) => it <= pictures.length))
    yield* panels(brief, stage, pictureCells.slice(0, count), {
      family: 'gallery',
      palette: pale,
      sides: SIDES,
    });
}

export function* arrange(
  brief: Brief,
  canvas: Canvas,
  { pictures, apps }: Materials,
): Generator<Candidate> {
  const strips = apps.filter((app) => STRIP_APPS.includes(app.app_key));
  const tiles = apps.filter((app) => TILE_APPS.includes(app.app_key));
  const boards = apps.filter((app) => !strips.includes(app) && !tiles.includes(app));

  let stage: Box = { x: 0, y: 0, w: canvas.width, h: canvas.height };
  const edges: Zone[] = [];
  for (const app of strips) {
    const [strip, rest] = cut(stage, 'bottom', 110 / stage.h);
    edges.push(appZone(strip, app));
    stage = rest;
  }
  if (tiles.length > 0) {
    const [bar, rest] =
      canvas.width > canvas.height ? cut(stage, 'right', 0.23) : cut(stage, 'bottom', 0.2);
    edges.push(
      ...divide(bar, tiles.length).flatMap((box, at) => (tiles[at] ? appZone(box, tiles[at]) : [])),
    );
    stage = rest;
  }

  const name = [...brief.headline.replace(/\s+/g, ' ')].slice(0, 40).join('').trim();
  for (const { family, palette, zones } of onStage(brief, stage, pictures, boards))
    yield {
      family,
      layout: { name, ...canvas, background: palette.ground, zones: [...zones, ...edges] },
    };
}
