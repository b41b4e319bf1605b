// What the image, video and PDF processors are given and what they return. They know no database.
import type { MediaFile } from '@signage/core/content/programme';

/** The file itself is at fault. The message tells the user why, and what to do. */
export class Refusal extends Error {
  constructor(
    message: string,
    /** Whether the same bytes could pass once the server has changed. */
    readonly retryable = false,
  ) {
    super(message);
  }
}

export function damaged(what: string): Refusal {
  return new Refusal(
    `This ${what} is incomplete or damaged. Copy or export it again, then upload the new file.`,
  );
}

export type Work = {
  path: string;
  mime: string;
  scratch: string;
  signal: AbortSignal;
  /** A thumbnail that was begun as the file arrived. */
  earlyThumbnail?: Promise<Picture | undefined>;
  /** Called as early as possible, so that the library has something to show. */
  showThumbnail(picture: Picture): Promise<void>;
  /** From 0 to 1. */
  report(progress: number): void;
  /** Stores a file for screens, given its bytes or its path in the scratch folder. */
  keep(source: Buffer | string, mime: string): Promise<MediaFile>;
};

/** `standIn` marks a drawing that shows nothing of the file. */
export type Picture = { data: Buffer; mime: string; standIn?: boolean };

export type Processed = {
  width: number;
  height: number;
  duration_s: number;
  page_count: number | null;
  playable: MediaFile[];
  warning: string | null;
};

export type Size = { width: number; height: number };

/** The scale at which a picture just fits a 4K screen that is turned the same way. */
export function scaleTo4k({ width, height }: Size): number {
  return Math.min(3840 / Math.max(width, height), 2160 / Math.min(width, height));
}

export function scaled({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
