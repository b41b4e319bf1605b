// Colours for a draft: the one asked for, else the picture's own, else the purpose's.
import Color from 'color';
import type { Brief, Purpose } from './brief';
import type { Picture } from './materials';

export type Palette = { ground: string; ink: string };

const PURPOSE_COLOURS: Record<Purpose, string> = {
  notice: '#f6c445',
  offer: '#b3261e',
  menu: '#3b2a20',
  welcome: '#0b4f6c',
  event: '#3d2c72',
  general: '#17324d',
};

/** Below this chroma, a picture's main colour would make a grey layout. */
const DULL = 8;

const hex = (colour: Color): string => colour.hex().toLowerCase();

function on(ground: Color): Palette {
  const [dark, light] = [ground.lightness(8), Color('white')];
  return {
    ground: hex(ground),
    ink: hex(ground.contrast(dark) > ground.contrast(light) ? dark : light),
  };
}

/** A strong, a pale and a deep version of one colour. */
export function palettesFor(brief: Brief, picture?: Picture): [Palette, Palette, Palette] {
  const lends =
    picture &&
    !picture.transparent &&
    Math.hypot(Color(picture.colour).a(), Color(picture.colour).b()) > DULL;
  const base = Color(brief.colour ?? (lends ? picture.colour : PURPOSE_COLOURS[brief.purpose]));
  const muted = base.saturationl(Math.min(base.saturationl(), 60));
  const strong = brief.colour || !lends ? base : muted.lightness(22);
  return [on(strong), on(muted.lightness(94)), on(muted.lightness(11))];
}
