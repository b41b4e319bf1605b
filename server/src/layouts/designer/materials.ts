// What a draft can be made from, and how well each piece suits a brief.
import Color from 'color';
import type { Brief } from './brief';

export type Picture = {
  id: string;
  name: string;
  folded_name: string;
  width: number;
  height: number;
  colour: string;
  /** Where the eye goes, as fractions of the width and height. */
  subject: { x: number; y: number };
  /** A logo or cut-out, which must not be cropped. */
  transparent: boolean;
};

export type AppPiece = { id: string; name: string; folded_name: string; app_key: string };

export type Materials = { pictures: Picture[]; apps: AppPiece[] };

const MOST_PICTURES = 5;
const MOST_APPS = 4;

/** A plural and its singular find each other. */
export const stemOf = (word: string): string => word.replace(/(?<=.{3})e?s$/, '');

/** A short word must start one of the name's, or "tea" would find "steak". */
function nameMatches(brief: Brief, { folded_name }: { folded_name: string }): number {
  const words = folded_name.split(/\P{L}+/u);
  return brief.keywords
    .map(stemOf)
    .filter((stem) =>
      /^[a-z]{1,4}$/.test(stem)
        ? words.some((word) => word.startsWith(stem))
        : folded_name.includes(stem),
    ).length;
}

/** Any other picture is only a guess, and may have nothing to do with the words. */
export function isAskedFor(brief: Brief, picture: Picture): boolean {
  return nameMatches(brief, picture) > 0 || (brief.wantsPictures && !picture.transparent);
}

/** From 0 up: one for each word of the brief in its name, and up to half for its colour. */
export function relevance(brief: Brief, picture: Picture): number {
  if (!brief.colour) return nameMatches(brief, picture);
  const wanted = Color(brief.colour).lab().array();
  const own = Color(picture.colour).lab().array();
  const distance = Math.hypot(...wanted.map((value, axis) => value - (own[axis] ?? 0)));
  return nameMatches(brief, picture) + Math.max(0, 0.5 - distance / 200);
}

/** The pictures that the brief names or, if it names none, the best of the rest; and its apps. */
export function chooseMaterials(brief: Brief, all: Materials): Materials {
  const named = all.pictures.filter((picture) => nameMatches(brief, picture) > 0);
  const pictures = (named.length > 0 ? named : all.pictures.filter((it) => !it.transparent))
    .toSorted((a, b) => relevance(brief, b) - relevance(brief, a))
    .slice(0, MOST_PICTURES);
  const bestFirst = all.apps.toSorted((a, b) => nameMatches(brief, b) - nameMatches(brief, a));
  const apps = brief.appKeys.flatMap((key) => bestFirst.find((app) => app.app_key === key) ?? []);
  return { pictures, apps: apps.slice(0, MOST_APPS) };
}
