// Running an app's source once, and the row of `app_data` that follows from it.
import { SourceError } from '@signage/content-apps/contract';
import type { AnySource } from '@signage/content-apps/sources';
import type { AppDraft } from '@signage/core/apps/api';
import type { Limit } from '../platform/limits';
import type { Outbound } from '../platform/outbound/outbound';
import type { Services } from '../platform/services';
import { sourceContext } from './sourceContext';

/** Fetches that an organisation's saves and previews may cause. */
export const TRIALS: Limit = { name: 'app-trials', max: 600, windowMs: 600_000 };

const RETRY_S = 300;
const LONGEST_KEEP_MS = 6 * 3_600_000;
// A screen asks every `refresh_s`, and should find the data just due, not nearly due.
const EARLY = 0.9;

export type Loaded =
  | { error: null; due_at: string; data: string; fetched_at: string; warning: string | null }
  | { error: string; due_at: string };

/** Messages quote what was fetched, which may be long or hold what PostgreSQL refuses. */
const storable = (message: string): string => message.slice(0, 400).replace(/\p{Cc}/gu, ' ');

export async function load(
  { clock, log, settings, outbound: usual }: Services,
  source: AnySource,
  { app_key, config }: AppDraft,
  outbound: Pick<Outbound, 'get'> = usual,
): Promise<Loaded> {
  try {
    const data = await source.load(
      config,
      sourceContext(outbound, clock.now(), settings.weatherUrl),
    );
    const keepMs = Math.min((data.keep_until ?? 0) - clock.now(), LONGEST_KEEP_MS);
    return {
      error: null,
      due_at: clock.iso(Math.max(source.refresh_s * EARLY * 1000, keepMs)),
      data: JSON.stringify(data),
      fetched_at: clock.iso(),
      warning: data.warning ? storable(data.warning) : null,
    };
  } catch (err) {
    const worded = err instanceof SourceError;
    if (!worded) log.warn({ err, app_key }, 'An app’s source failed');
    return {
      error: worded ? storable(err.message) : 'What this address gives could not be read',
      due_at: clock.iso(Math.min(source.refresh_s, RETRY_S) * EARLY * 1000),
    };
  }
}
