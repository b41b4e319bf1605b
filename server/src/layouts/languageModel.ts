// Asks the operator's own language model for drafts, through the OpenAI-style chat API.
import { fold } from '@signage/core/api/search';
import type { LayoutInput } from '@signage/core/layouts/api';
import { SUGGESTION_TIMEOUT_MS, layoutInput } from '@signage/core/layouts/api';
import type { Canvas } from '@signage/core/layouts/zones';
import { z } from 'zod';
import { DRAFT_COUNT } from './designer/design';
import { isReadable } from './designer/judge';
import type { Materials } from './designer/materials';

export type ModelRequest = {
  url: string;
  model: string | undefined;
  prompt: string;
  canvas: Canvas;
  materials: Materials;
};

// The server gives up first, so that the app hears why.
const TIMEOUT_MS = SUGGESTION_TIMEOUT_MS - 2000;

const INSTRUCTIONS = `You design digital signage layouts. Reply with ${DRAFT_COUNT} clearly different drafts.
Zones are in canvas pixels, back to front, and stay inside the canvas. A media or app zone names one
of the listed ids in ref_id. Use only words from the request: never invent prices, dates or facts.
Text must read across a room: 48 pixels or more, in strong contrast, and given a background
wherever it lies over a picture. Do not cover a picture's subject.`;

const completion = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: z.string() }) })], z.unknown()),
});

/** The drafts that pass the built-in designer's checks. Throws if the model does not answer. */
export async function askModel({
  url,
  model,
  prompt,
  canvas,
  materials,
}: ModelRequest): Promise<LayoutInput[]> {
  const schema = z.toJSONSchema(
    z.strictObject({ drafts: z.array(layoutInput).length(DRAFT_COUNT) }),
    {
      io: 'input',
      // Grammar builders cannot follow every pattern, and each draft is checked here anyway.
      override: ({ jsonSchema }) =>
        void (jsonSchema.format === 'uuid' && delete jsonSchema.pattern),
    },
  );
  const response = await fetch(
    `${url.replace(/(\/v1(\/chat\/completions)?)?\/?$/, '')}/v1/chat/completions`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      signal: AbortSignal.timeout(TIMEOUT_MS),
      body: JSON.stringify({
        model,
        messages: [
          { role: 'system', content: INSTRUCTIONS },
          { role: 'user', content: JSON.stringify({ request: prompt, canvas, ...materials }) },
        ],
        response_format: { type: 'json_schema', json_schema: { name: 'drafts', schema } },
      }),
    },
  );
  if (!response.ok) throw new Error(`The model's server answered ${response.status}`);
  const { content } = completion.parse(await response.json()).choices[0].message;
  const { drafts } = z.object({ drafts: z.array(z.looseObject({})) }).parse(JSON.parse(content));

  const passed = drafts
    .flatMap((draft) => layoutInput.safeParse({ ...draft, ...canvas }).data ?? [])
    .filter((draft) => isReadable(draft) && keepsToFacts(draft, prompt, materials));
  const shapes = passed.map(({ zones }) => JSON.stringify(zones));
  return passed.filter((_, at) => shapes.indexOf(shapes[at] ?? '') === at);
}

/** Prices and times count whole, so that "£5.50" cannot be made from "5" and "50". */
const tokensOf = (text: string): string[] =>
  fold(text).match(/\p{Sc}?\d+(?:[.,:]\d+)*%?|\p{L}+/gu) ?? [];

function keepsToFacts(
  { zones }: LayoutInput,
  prompt: string,
  { pictures, apps }: Materials,
): boolean {
  const given = new Set(tokensOf(prompt));
  const offered = { media: pictures, app: apps };
  return (
    zones.length > 0 &&
    zones.every(({ type, text, ref_id }) =>
      type === 'text'
        ? tokensOf(text ?? '').every((token) => given.has(token))
        : offered[type].some(({ id }) => id === ref_id),
    )
  );
}
