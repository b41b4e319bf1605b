// A playlist or layout as the server compiles it for players: self-contained, files named by hash.
import type { Fit, ProgrammeType, Transition } from './refs';

/** `hash` is the SHA-256 of the bytes, in hex. */
export type MediaFile = { hash: string; bytes: number; mime: string };

export type MediaContent = {
  kind: 'image' | 'video' | 'document';
  id: string;
  name: string;
  /** One file, or one for each page of a document. */
  files: MediaFile[];
};

export type AppContent = {
  kind: 'app';
  id: string;
  name: string;
  app_key: string;
  /** Without addresses, which may hold secrets and which only the server reads. */
  config: Record<string, unknown>;
  /** Seconds between fetches of its data; null for an app with no data source. */
  refresh_s: number | null;
};

export type TextContent = {
  kind: 'text';
  text: string;
  color: string;
  /** In canvas pixels; text that would overflow its zone is drawn smaller. */
  font_size: number;
  align: 'left' | 'center' | 'right';
  bold: boolean;
};

export type LayoutZone = {
  x: number;
  y: number;
  w: number;
  h: number;
  /** `#rrggbb` or `#rrggbbaa`. */
  background: string | null;
  fit: Fit;
  content: MediaContent | AppContent | TextContent;
};

export type LayoutContent = {
  kind: 'layout';
  id: string;
  name: string;
  width: number;
  height: number;
  background: string;
  /** Back to front. */
  zones: LayoutZone[];
};

export type ItemContent = MediaContent | AppContent | LayoutContent;

/** First and last days, inclusive, on the location's calendar. */
export type DateRange = { start_date: string | null; end_date: string | null };

export type Slot = DateRange & {
  /** The playlist item's id, which survives saves. A layout alone has its own id here. */
  id: string;
  /** For a document, per page. */
  duration_s: number;
  fit: Fit;
  sound: boolean;
  content: ItemContent;
};

/** Holds only what can play: a file that is not ready has no slot. A layout alone is one slot. */
export type Programme = {
  type: ProgrammeType;
  id: string;
  name: string;
  transition: Transition;
  slots: Slot[];
};

/** What an app's data source last returned. `data` and `fetched_at` outlive a failed fetch. */
export type AppData = { data: unknown; fetched_at: string | null; error: string | null };

export function coversDate(range: DateRange, localDate: string): boolean {
  return (range.start_date ?? localDate) <= localDate && localDate <= (range.end_date ?? localDate);
}

/** The media and apps that a slot shows, looking inside a layout. */
export function leavesOf({ content }: Slot): (MediaContent | AppContent)[] {
  if (content.kind !== 'layout') return [content];
  return content.zones.flatMap((zone) => (zone.content.kind === 'text' ? [] : [zone.content]));
}

export function filesOf(programme: Programme): MediaFile[] {
  return programme.slots
    .flatMap(leavesOf)
    .flatMap((leaf) => (leaf.kind === 'app' ? [] : leaf.files));
}
