// Generates many ways to put a brief's words, pictures and apps on a canvas.
import type { LayoutInput } from '@signage/core/layouts/api';
import type { Box, Canvas, Zone } from '@signage/core/layouts/zones';
import Color from 'color';
import type { Brief } from './brief';
import type { Side } from './geometry';
import { SIDES, cut, divide, inset, shapedIn } from './geometry';
import type { AppPiece, Materials, Picture } from './materials';
import { isAskedFor } from './materials';
import type { Palette } from './palette';
import { palettesFor } from './palette';
import { appZone, block, pictureZone, words } from './parts';

/** Drafts of one family look alike, so only its best is offered. `side` is where the words are. */
export type Candidate = { family: string; side?: Side; layout: LayoutInput };

type Arrangement = Omit<Candidate, 'layout'> & { palette: Palette; zones: Zone[] };

const STRIP_APPS = ['ticker', 'rss'];
const TILE_APPS = ['clock', 'weather', 'qr_code', 'guest_wifi', 'countdown', 'live_number'];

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
        side,
        palette: strong,
        zones: [pictureZone(rest, picture), ...text(panel, strong)],
      };
      const framed = pictureZone(shapedIn(inset(rest, 48), picture), picture);
      yield { family: 'framed', side, palette: pale, zones: [framed, ...text(panel, pale)] };
      const plate = inset(panel, 40);
      const zones = [
        pictureZone(stage, picture),
        block(plate, `${deep.ground}e0`),
        ...text(plate, deep),
      ];
      yield { family: 'overlay', side, palette: deep, zones };
    }
  }
}

/** A logo or cut-out stands whole beside the words, on a ground that it shows against. */
function* withCutOut(brief: Brief, stage: Box, picture: Picture): Generator<Arrangement> {
  const [strong, pale, deep] = palettesFor(brief);
  const contrast = ({ ground }: Palette): number => Color(ground).contrast(Color(picture.colour));
  const backing = contrast(pale) >= contrast(deep) ? pale : deep;
  const looks = [
    { family: 'masthead', side: 'bottom', share: 0.72, palette: strong },
    { family: 'signed', side: 'top', share: 0.72, palette: backing },
    { family: 'beside', side: stage.w > stage.h ? 'left' : 'bottom', share: 0.6, palette: deep },
  ] as const;
  for (const { share, ...look } of looks) {
    const [panel, rest] = cut(stage, look.side, share);
    const mark = pictureZone(rest, picture);
    const text = words(brief, panel, look.palette.ink, alignFor(look.side));
    yield { ...look, zones: [block(rest, backing.ground), mark, ...text] };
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
      yield {
        ...look,
        side,
        zones: [...cells, ...words(brief, band, look.palette.ink, alignFor(side))],
      };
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
  const pictureCells = pictures
    .filter((picture) => !picture.transparent && isAskedFor(brief, picture))
    .map((picture) => (box: Box) => pictureZone(box, picture));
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
  for (const picture of pictures)
    yield* (picture.transparent ? withCutOut : withPicture)(brief, stage, picture);
  for (const count of [2, 3].filter((it) => it <= pictureCells.length))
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
  for (const { palette, zones, ...look } of onStage(brief, stage, pictures, boards))
    yield {
      ...look,
      layout: { name, ...canvas, background: palette.ground, zones: [...zones, ...edges] },
    };
}
