// What the renderer needs from around it. A screen answers from its cache, a preview from the app.
import type { AppContent, AppData, MediaContent, MediaFile } from '@signage/core/content/programme';
import type { Fit } from '@signage/core/content/refs';

export type Leaf = MediaContent | AppContent;

export type OpenFile = { url: string; close: () => void };

export type Host = {
  openFile: (file: MediaFile) => Promise<OpenFile>;
  appData: (id: string) => AppData | undefined;
  /** The corrected time. */
  now: () => number;
  timeZone: () => string;
  online: () => boolean;
  /** Seconds for which a video may stand still. Content may take twice as long to load. */
  patience_s: number;
  /** `problem` continues a sentence that starts with the name; null when it has played well. */
  report: (leaf: Leaf, problem: string | null) => void;
};

export type Size = { width: number; height: number };

/** What everything that fills a layer or a zone is given. */
export type ViewOf<Content> = Size & {
  host: Host;
  content: Content;
  fit: Fit;
  sound: boolean;
  /** False while it is being made ready out of sight. */
  active: boolean;
  onReady: () => void;
  onFail: (problem: string) => void;
};
