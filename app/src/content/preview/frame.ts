import type { PreviewEvent } from '@signage/core/content/preview';

export type RendererFrameProps = {
  /** A `PreviewRequest` as JSON. It is sent when it changes, and whenever the page has loaded. */
  request: string;
  onEvent: (event: PreviewEvent) => void;
};

/** A site inside the Web page app can post messages too, so anything else is ignored. */
export function eventOf(text: unknown): PreviewEvent | null {
  try {
    const event = JSON.parse(String(text));
    return event.type === 'ready' || event.type === 'playing' ? event : null;
  } catch {
    return null;
  }
}
