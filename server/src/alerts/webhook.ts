// An organisation's webhook. Each message is a job, retried for about half a day.
import { createHmac, randomUUID } from 'node:crypto';
import { alertRoutes, type Webhook } from '@signage/core/alerts/api';
import { eq } from 'drizzle-orm';
import type { Db } from '../platform/database/db';
import { found, invalid, only } from '../platform/errors';
import type { Feature } from '../platform/feature';
import { defineJob } from '../platform/jobs/jobs';
import { randomToken } from '../platform/keys';
import { OutboundError, checkAddress } from '../platform/outbound/addresses';
import type { Services } from '../platform/services';
import { webhooks } from './tables';

const NONE: Webhook = { url: null, secret: null, last_attempt_at: null, last_error: null };
const TESTS = { name: 'webhook-test', max: 60, windowMs: 3_600_000 };

const postWebhook = defineJob<{ orgId: string; json: string }>('post-webhook', {
  retries: 12,
  concurrency: 8,
});

/** `text` is what chat services show of an incoming webhook. */
type Message = { event: string; text: string } & Record<string, unknown>;

const hookOf = (db: Db, orgId: string) =>
  db.select().from(webhooks).where(eq(webhooks.org_id, orgId));

/** The id lets a receiver drop a retry of what it has already handled. */
const toJson = ({ clock }: Services, organization_id: string, message: Message): string =>
  JSON.stringify({ id: randomUUID(), at: clock.iso(), organization_id, ...message });

export async function queueWebhook(
  services: Services,
  tx: Db,
  orgId: string,
  message: Message,
): Promise<void> {
  if ((await hookOf(tx, orgId)).length === 0) return;
  await services.jobs.enqueue(tx, postWebhook, { orgId, json: toJson(services, orgId, message) });
}

/** Posts once, and records how it went. Returns why it failed, or null. */
async function post(
  { db, clock, outbound }: Services,
  { org_id, url, secret }: typeof webhooks.$inferSelect,
  json: string,
): Promise<string | null> {
  const signature = `sha256=${createHmac('sha256', secret).update(json).digest('hex')}`;
  let last_error: string | null = null;
  try {
    await outbound.post(url, json, { headers: { 'x-signage-signature': signature } });
  } catch (error) {
    if (!(error instanceof OutboundError)) throw error;
    last_error = error.message;
  }
  await db
    .update(webhooks)
    .set({ last_attempt_at: clock.iso(), last_error })
    .where(eq(webhooks.org_id, org_id));
  return last_error;
}

export function registerWebhook({ services, mount }: Feature): void {
  const { db, jobs, limits, settings } = services;

  jobs.work(postWebhook, async ({ orgId, json }) => {
    const [hook] = await hookOf(db, orgId);
    const failure = hook && (await post(services, hook, json));
    if (failure) throw new Error(failure);
  });

  mount(alertRoutes.webhook, async ({ caller }) => (await hookOf(db, caller.orgId))[0] ?? NONE);

  mount(alertRoutes.setWebhook, async ({ caller, body: { url } }) => {
    try {
      checkAddress(url, settings.fetchAllowHosts);
    } catch (error) {
      throw error instanceof OutboundError ? invalid(error.message, 'url') : error;
    }
    const set = { url, last_attempt_at: null, last_error: null };
    return only(
      await db
        .insert(webhooks)
        .values({ ...set, org_id: caller.orgId, secret: randomToken() })
        .onConflictDoUpdate({ target: webhooks.org_id, set })
        .returning(),
    );
  });

  mount(alertRoutes.removeWebhook, async ({ caller }) => {
    await db.delete(webhooks).where(eq(webhooks.org_id, caller.orgId));
  });

  mount(alertRoutes.testWebhook, async ({ caller: { orgId } }) => {
    const hook = found(await hookOf(db, orgId), 'Webhook');
    await limits.take(TESTS, orgId);
    const message = { event: 'test', text: 'Alerts about your screens will arrive here.' };
    await post(services, hook, toJson(services, orgId, message));
    return found(await hookOf(db, orgId), 'Webhook');
  });
}
