// Turns saved playlists and layouts into what players run. Whatever cannot play is left out.
import type {
  AppContent,
  ItemContent,
  LayoutContent,
  LayoutZone,
  MediaContent,
  Programme,
} from '@signage/core/content/programme';
import type { Transition } from '@signage/core/content/refs';
import type { Zone } from '@signage/core/layouts/zones';
import type { PlaylistItem } from '@signage/core/playlists/items';
import { MAX_DURATION_S } from '@signage/core/playlists/items';
import { appContent } from '../apps/content';
import type { Library } from './library';

type LayoutSource = Omit<LayoutContent, 'kind' | 'zones'> & { zones: Zone[] };
type PlaylistSource = { id: string; name: string; transition: Transition; items: PlaylistItem[] };

function leaf(library: Library, id: string): MediaContent | AppContent | undefined {
  const asset = library.assets.get(id);
  if (asset?.playable) return { kind: asset.kind, id, name: asset.name, files: asset.playable };
  const app = library.apps.get(id);
  return app && appContent(app);
}

function compileZone(library: Library, zone: Zone): LayoutZone[] {
  const { x, y, w, h, background, fit, color, font_size, align, bold } = zone;
  const content =
    zone.type === 'text'
      ? ({ kind: 'text', text: zone.text ?? '', color, font_size, align, bold } as const)
      : leaf(library, zone.ref_id ?? '');
  return content ? [{ x, y, w, h, background, fit, content }] : [];
}

export function layoutContent(library: Library, source: LayoutSource): LayoutContent | undefined {
  const { id, name, width, height, background } = source;
  const zones = source.zones.flatMap((zone) => compileZone(library, zone));
  const showsSomething = zones.some(({ content }) => content.kind !== 'text' || content.text);
  return showsSomething
    ? { kind: 'layout', id, name, width, height, background, zones }
    : undefined;
}

export function itemContent(library: Library, id: string): ItemContent | undefined {
  const layout = library.layouts.get(id);
  return layout ? layoutContent(library, layout) : leaf(library, id);
}

export function compilePlaylist(library: Library, source: PlaylistSource): Programme {
  const slots = source.items.flatMap(
    ({ id, item_id, duration_s, fit, sound, start_date, end_date }) => {
      const content = itemContent(library, item_id);
      return content ? [{ id, duration_s, fit, sound, start_date, end_date, content }] : [];
    },
  );
  return {
    type: 'playlist',
    id: source.id,
    name: source.name,
    transition: source.transition,
    slots,
  };
}

/** One piece of content with the screen to itself. */
export function compileAlone(
  { id, name }: { id: string; name: string },
  content: ItemContent | undefined,
): Programme {
  const slot = {
    id,
    duration_s: MAX_DURATION_S,
    fit: 'fit',
    sound: false,
    start_date: null,
    end_date: null,
  } as const;
  return {
    type: 'layout',
    id,
    name,
    transition: 'cut',
    slots: content ? [{ ...slot, content }] : [],
  };
}
