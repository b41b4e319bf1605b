// What a content app is. Its folder holds `app.ts`, `View.tsx` and, if it has data, `source.ts`.
import type { FunctionComponent } from 'preact';
import type { z } from 'zod';

export type AppCategory =
  'time' | 'messages' | 'food_retail' | 'visitors' | 'workplace' | 'feeds' | 'data';

/**
 * How the generated form shows a setting: `schema.meta({ title, input })`. Without `input`, the
 * JSON Schema type decides: text, number, switch, choice (`labels` names its values) or a list.
 */
export type FieldMeta = {
  title: string;
  description?: string;
  input?: 'multiline' | 'colour' | 'date' | 'time' | 'weekdays' | 'time_zone' | 'city' | 'address';
  labels?: Record<string, string>;
  /** A list's button, such as "Add a dish". */
  add?: string;
};

/** The default export of `app.ts`. Read by the server and the phone app; never by the player. */
export type AppDefinition<Schema extends z.ZodObject = z.ZodObject> = {
  key: string;
  name: string;
  description: string;
  category: AppCategory;
  /** A Material Design Icons name. */
  icon: string;
  needs_address: boolean;
  schema: Schema;
  sample_config: z.input<Schema>;
};

export type FetchedBody = { bytes: Uint8Array; headers: Headers; url: string };

/** The server's guarded access to outside addresses. Failures throw a message for the user. */
export type SourceContext = {
  now: number;
  fetch: (url: string, accept?: string) => Promise<FetchedBody>;
  /** A picture scaled down to `maxSide`, as a data URL, so that it is cached with the data. */
  fetchImage: (url: string, maxSide: number) => Promise<string>;
  /** The operator's forecast server, if there is one. */
  weatherUrl: string | undefined;
};

/** The default export of `source.ts`. Runs on the server, once for all screens. */
export type AppSource<Config, Data> = {
  /** Returns JSON, the same for every location. Throws `SourceError` to say what is wrong. */
  load: (config: Config, context: SourceContext) => Promise<Data>;
};

export type ViewProps<Config, Data = null> = {
  /** As the schema returned it, with defaults filled in. */
  config: Config;
  /** The last good data, or null before any has arrived. */
  data: Data | null;
  fetchedAt: number | null;
  /** The corrected time in milliseconds. The view is drawn again each second. */
  now: number;
  /** When this view came on screen, on the same clock. */
  shownAt: number;
  /** The location's zone. */
  timeZone: string;
  online: boolean;
  /** The zone's size in CSS pixels. Size from these: older TV browsers lack container units. */
  width: number;
  height: number;
};

/** The default export of `View.tsx`. The player loads it on demand. */
export type AppView<Config, Data = null> = FunctionComponent<ViewProps<Config, Data>>;

/** A fault in an outside source, worded for the user who gave its address. */
export class SourceError extends Error {}
