// A fetched body as text or JSON.
import { decodeBuffer } from 'encoding-sniffer';
import { z } from 'zod';
import { SourceError, type FetchedBody } from '../contract';

/** The bound refuses a time in milliseconds. */
export const unixSeconds = z.number().min(0).max(1e10);

/** Data copied from a chat or a Markdown page often keeps the code fence around it. */
function withoutFence(text: string): string {
  const opening = /^\s*(`{3,}|~{3,})[ \w+/-]*(\r\n?|\n)/.exec(text);
  if (!opening) return text;
  const [line, fence = ''] = opening;
  const inside = text.slice(line.length);
  const trimmed = inside.trimEnd();
  return trimmed.endsWith(fence) ? trimmed.slice(0, -fence.length) : inside;
}

export function bodyText({ bytes, headers }: FetchedBody): string {
  const charset = /charset="?([\w-]+)/i.exec(headers.get('content-type') ?? '')?.[1];
  const text = withoutFence(
    decodeBuffer(Buffer.from(bytes), {
      transportLayerEncodingLabel: charset,
      defaultEncoding: 'utf-8',
    }),
  );
  if (/^\s*<(!doctype html|html)\b/i.test(text)) {
    throw new SourceError('This address opens a web page. Use the link to the data itself');
  }
  if (!text.trim()) throw new SourceError('This address gives an empty file');
  return text;
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new SourceError(
      `This address does not give valid JSON: ${shorten((error as Error).message, 120)}`,
    );
  }
}

/** `what` completes "This address does not give …". */
export function bodyJson<Schema extends z.ZodType>(
  body: FetchedBody,
  schema: Schema,
  what: string,
): z.output<Schema> {
  const result = schema.safeParse(parseJson(bodyText(body)));
  if (result.success) return result.data;
  const path = result.error.issues[0]?.path.join('.');
  throw new SourceError(`This address does not give ${what}${path ? ` (see “${path}”)` : ''}`);
}

/** At most `max` characters, on one line and without control characters. */
export function shorten(text: string, max: number): string {
  const characters = [
    ...text
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
      .slice(0, max * 2 + 1),
  ];
  if (characters.length <= max) return characters.join('');
  return `${characters
    .slice(0, max - 1)
    .join('')
    .replace(/ \S{0,20}$/, '')}…`;
}
