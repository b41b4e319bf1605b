// Running an app's source once, and the row of `app_data` that follows from it.
import type { AnySource } from '@signage/content-apps/sources';
import type { AppDraft } from '@signage/core/apps/api';
import type { Limit } from '../platform/limits';
import type { Services } from '../platform/services';
import { sourceThreadOf } from './sourceThread';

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
  services: Services,
  { refresh_s }: AnySource,
  { app_key, config }: AppDraft,
  preview = false,
): Promise<Loaded> {
  const { clock, log } = services;
  const result = await sourceThreadOf(services)({ app_key, config, preview, now: clock.now() });
  if ('json' in result) {
    const keepMs = Math.min((result.keep_until ?? 0) - clock.now(), LONGEST_KEEP_MS);
    return {
      error: null,
      due_at: clock.iso(Math.max(refresh_s * EARLY * 1000, keepMs)),
      data: result.json,
      fetched_at: clock.iso(),
      warning: result.warning ? storable(result.warning) : null,
    };
  }
  if ('crash' in result) log.warn({ err: result.crash, app_key }, 'An app’s source failed');
  return {
    error:
      'refusal' in result ? storable(result.refusal) : 'What this address gives could not be read',
    due_at: clock.iso(Math.min(refresh_s, RETRY_S) * EARLY * 1000),
  };
}
