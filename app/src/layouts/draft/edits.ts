// Changes to a design. Each returns a new one whose zones are all on the canvas.
import type { LayoutInput } from '@signage/core/layouts/api';
import { NAMED_COLOURS } from '@signage/core/layouts/colours';
import { MIN_ZONE_SIDE, zone, type Box, type Canvas, type Zone } from '@signage/core/layouts/zones';
import Color from 'color';
import { clamp } from '../canvas/dragging';

/** `shape` is a picture's width over its height. */
export type Filling = Pick<Zone, 'type'> & Partial<Zone> & { shape?: number };

const STAGGER = 60;

function keptOn({ width, height }: Canvas, box: Box): Box {
  const w = clamp(Math.round(box.w), MIN_ZONE_SIDE, width);
  const h = clamp(Math.round(box.h), MIN_ZONE_SIDE, height);
  const [x, y] = [Math.round(box.x), Math.round(box.y)];
  return { x: clamp(x, 0, width - w), y: clamp(y, 0, height - h), w, h };
}

export function withZone(design: LayoutInput, index: number, changes: Partial<Zone>): LayoutInput {
  const zones = design.zones.map((each, at) => (at === index ? { ...each, ...changes } : each));
  return { ...design, zones };
}

/** Puts a zone in front, stepped aside if it would exactly hide another. */
export function withAdded(design: LayoutInput, added: Zone): LayoutInput {
  let { x, y } = added;
  while (design.zones.some((other) => other.x === x && other.y === y))
    [x, y] = [x + STAGGER, y + STAGGER];
  const zones = [...design.zones, { ...added, ...keptOn(design, { ...added, x, y }) }];
  return { ...design, zones };
}

/** A zone in the middle of the canvas: text in a colour that shows, a picture in its own shape. */
export function newZone(design: LayoutInput, { shape = 16 / 9, ...filling }: Filling): Zone {
  const w = filling.type === 'text' ? 900 : Math.min(860, 860 * shape);
  const h = filling.type === 'text' ? 240 : w / shape;
  const box = keptOn(design, { x: (design.width - w) / 2, y: (design.height - h) / 2, w, h });
  const color = Color(design.background).isDark() ? NAMED_COLOURS.white : NAMED_COLOURS.black;
  return zone.parse({ ...box, color, font_size: 120, bold: true, fit: 'fill', ...filling });
}

export function withoutZone(design: LayoutInput, index: number): LayoutInput {
  return { ...design, zones: design.zones.filter((_, at) => at !== index) };
}

export function restacked(design: LayoutInput, from: number, to: number): LayoutInput {
  const zones = [...design.zones];
  zones.splice(to, 0, ...zones.splice(from, 1));
  return { ...design, zones };
}

/** On another canvas, each zone keeps its share of the width and of the height. */
export function onCanvas(design: LayoutInput, canvas: Canvas): LayoutInput {
  const [across, down] = [canvas.width / design.width, canvas.height / design.height];
  const zones = design.zones.map((each) => {
    // Edges are rounded, not sizes, so that zones that touch still do.
    const [x, y] = [Math.round(each.x * across), Math.round(each.y * down)];
    const [w, h] = [(each.x + each.w) * across - x, (each.y + each.h) * down - y];
    return { ...each, ...keptOn(canvas, { x, y, w, h }) };
  });
  return { ...design, ...canvas, zones };
}
