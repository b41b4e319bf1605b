// Which files are accepted. The app asks before it sends a byte; the server asks again of the content.

export const ASSET_KINDS = ['image', 'video', 'document'] as const;
export type AssetKind = (typeof ASSET_KINDS)[number];

const MIB = 1024 * 1024;
export const MAX_VIDEO_BYTES = 2048 * MIB;
const MAX_OTHER_BYTES = 50 * MIB;
/** Of one picture; for an animation, of all its frames together. */
export const MAX_MEGAPIXELS = 200;
export const MAX_PAGES = 200;
export const MAX_FOLDER_DEPTH = 20;
/** The most assets or folders that one request moves or deletes. */
export const MAX_SELECTION = 1000;
/** Beside a search that finds more, numbers by type say little and take long to count. */
export const COUNTED_MATCHES = 250;
/** How long an image, or each page of a document, is shown by default. */
export const STILL_DURATION_S = 10;
/** Small enough for any proxy's cap on bodies, and for a phone to hold. */
export const UPLOAD_CHUNK_BYTES = 8 * MIB;

type AcceptedType = { mime: string; kind: AssetKind; extensions: string[]; aliases: string[] };

export const ACCEPTED_TYPES: AcceptedType[] = [
  {
    mime: 'image/jpeg',
    kind: 'image',
    extensions: ['jpg', 'jpeg', 'jpe', 'jfif'],
    aliases: ['image/jpg', 'image/pjpeg'],
  },
  { mime: 'image/png', kind: 'image', extensions: ['png'], aliases: ['image/apng', 'image/x-png'] },
  { mime: 'image/webp', kind: 'image', extensions: ['webp'], aliases: [] },
  { mime: 'video/mp4', kind: 'video', extensions: ['mp4', 'm4v'], aliases: ['video/x-m4v'] },
  {
    mime: 'application/pdf',
    kind: 'document',
    extensions: ['pdf'],
    aliases: ['application/x-pdf'],
  },
];

/** MP4s in all but their label. Cameras and editors save them under the name `.mp4`. */
export const MP4_FAMILY = /^video\/(quicktime|3gpp2?)$/;

const ACCEPTED = 'Use a JPEG, PNG or WebP image, an MP4 video or a PDF.';

/** What to do about the types that people most often bring by mistake, by type or extension. */
const ADVICE: [RegExp, string][] = [
  [
    /\bhei[cf]\b/,
    'HEIC photos are not accepted. Pick it from the photo library, which converts it, or export it as a JPEG.',
  ],
  [
    /\b(quicktime|mov)\b/,
    'MOV videos are not accepted. Pick it from the photo library, which converts it, or export it as an MP4.',
  ],
  [
    /officedocument|opendocument|ms-?(word|powerpoint|excel)|\b(pptx?|docx?|xlsx?|key|pages)$/,
    'Office documents are not accepted. Export it as a PDF and upload that.',
  ],
  [/\bgif\b/, 'GIFs are not accepted. Export it as an MP4 video, or as a WebP or PNG image.'],
  [
    /^video\/|^(webm|mkv|avi|wmv|mts)$/,
    'This format of video is not accepted. Export it as an H.264 MP4: renaming it is not enough.',
  ],
  [/^audio\//, 'This file is sound with no picture. Screens need an MP4 video.'],
];

/** What pickers report when they do not know. */
const UNKNOWN_MIMES = ['', 'application/octet-stream', 'binary/octet-stream', '*/*'];

export type FileFacts = { name: string; mime: string; bytes: number };

export type FileVerdict =
  | { ok: true; kind: AssetKind; mime: string }
  | { ok: false; status: 400 | 413 | 415; code: string; message: string };

/** The name counts only where the type is unknown. */
export function checkFile({ name, mime, bytes }: FileFacts): FileVerdict {
  if (bytes === 0) {
    const message = 'This file is empty. Save or download it again.';
    return { ok: false, status: 400, code: 'empty_file', message };
  }

  const declared = mime.replace(/;.*/s, '').trim().toLowerCase();
  const extension = /\.(\w+)$/.exec(name.trim().toLowerCase())?.[1] ?? '';
  const label = UNKNOWN_MIMES.includes(declared) ? extension : declared;
  const type = ACCEPTED_TYPES.find((accepted) =>
    [accepted.mime, ...accepted.aliases, ...accepted.extensions].includes(label),
  );
  if (!type) {
    const advice = ADVICE.find(([pattern]) => pattern.test(label))?.[1];
    const message = advice ?? `This type of file is not accepted. ${ACCEPTED}`;
    return { ok: false, status: 415, code: 'unsupported_type', message };
  }

  const video = type.kind === 'video';
  if (bytes > (video ? MAX_VIDEO_BYTES : MAX_OTHER_BYTES)) {
    const message = video
      ? 'This video is too large. The size limit for videos is 2 GB.'
      : 'This file is too large. The size limit for images and PDFs is 50 MB.';
    return { ok: false, status: 413, code: 'file_too_large', message };
  }
  return { ok: true, kind: type.kind, mime: type.mime };
}
