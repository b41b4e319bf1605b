// Runs apps' sources, so that parsing a large or tangled file never holds up a request.
import { parentPort, workerData } from 'node:worker_threads';
import { SourceError } from '@signage/content-apps/contract';
import { findSource, type SourceNotes } from '@signage/content-apps/sources';
import type { AppDraft } from '@signage/core/apps/api';
import { LRUCache } from 'lru-cache';
import { createOutbound, type Outbound, type OutboundReply } from '../platform/outbound/outbound';
import { sourceContext } from './sourceContext';

export type SourceSettings = { allowHosts: string[]; contact: string; weatherUrl?: string };
export type SourceJob = AppDraft & { now: number; preview: boolean };
/** `refusal` is for the user; `crash` is for the log. */
export type SourceResult =
  (SourceNotes & { json: string }) | { refusal: string } | { crash: unknown };

const settings: SourceSettings = workerData;
const outbound = createOutbound(settings);

// A form is previewed after each pause in typing, which must not fetch its address each time.
const replies = new LRUCache<string, OutboundReply>({
  ttl: 30_000,
  ttlAutopurge: true,
  maxSize: 32e6,
  sizeCalculation: ({ bytes }) => bytes.length + 1000,
});
const getRecent: Outbound['get'] = async (address, options) => {
  const reply = replies.get(address) ?? (await outbound.get(address, options));
  replies.set(address, reply, { noUpdateTTL: true });
  return reply;
};

async function run({ app_key, config, now, preview }: SourceJob): Promise<SourceResult> {
  try {
    const context = sourceContext(
      preview ? { get: getRecent } : outbound,
      now,
      settings.weatherUrl,
    );
    const data = await findSource(app_key)?.load(config, context);
    return { json: JSON.stringify(data), warning: data?.warning, keep_until: data?.keep_until };
  } catch (error) {
    return error instanceof SourceError ? { refusal: error.message } : { crash: error };
  }
}

parentPort?.on('message', async ({ id, job }: { id: number; job: SourceJob }) =>
  parentPort?.postMessage({ id, result: await run(job) }),
);
