import { z } from 'zod';
import { flag, id, instant, text } from '../api/fields';
import { pageOf, pageQuery } from '../api/page';
import { defineRoutes } from '../api/route';
import { screenStatus } from '../screens/screen';

const alert = z.object({
  id,
  org_id: id,
  screen_id: id,
  screen_name: z.string(),
  location_id: id,
  location_name: z.string(),
  time_zone: z.string(),
  from_status: screenStatus,
  to_status: screenStatus,
  /** Why it needed attention. */
  reason: z.string().nullable(),
  at: instant,
  /** By the user who asks. */
  read: z.boolean(),
});
export type Alert = z.infer<typeof alert>;

const unread = z.object({ count: z.int() });

const switches = z.strictObject({
  push: z.boolean(),
  email: z.boolean(),
  /** Also say when a screen that was reported is back. */
  recoveries: z.boolean(),
});

const notificationSettings = z.object({ ...switches.shape, muted_location_ids: z.array(id) });
export type NotificationSettings = z.infer<typeof notificationSettings>;

const token = text(400).min(1, 'Send a token');
const pushTokenInput = z.strictObject({ token, platform: text(40).min(1, 'Name the platform') });
const pushToken = z.object({ ...pushTokenInput.shape, user_id: id });

export const webhookInput = z.strictObject({
  url: text(2000).pipe(
    z.url({ protocol: /^https?$/, error: 'Enter an address that starts with https:// or http://' }),
  ),
});

const webhook = z.object({
  /** Null when none is set. */
  url: z.string().nullable(),
  /** Signs each request. */
  secret: z.string().nullable(),
  last_attempt_at: instant.nullable(),
  /** Null if the last attempt worked. */
  last_error: z.string().nullable(),
});
export type Webhook = z.infer<typeof webhook>;

export type Push = {
  title: string;
  body: string;
  /** A user's pushes come from all of their organisations. */
  organization_id: string;
  location_id: string;
  /** Set when the push is about one screen. */
  screen_id: string | null;
};

/** On `/realtime`. `partial` means that there are more new alerts than are listed. */
export type AlertMessage =
  { type: 'alerts'; alerts: Alert[]; partial: boolean } | ({ type: 'push' } & Push);

export const alertRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/alerts',
    summary: 'Status changes, newest first',
    access: 'member',
    query: pageQuery.extend({
      screen_id: id.optional(),
      location_id: id.optional(),
      unread: flag.optional(),
    }),
    response: pageOf(alert),
  },
  unread: {
    method: 'GET',
    path: '/alerts/unread',
    summary: 'How many alerts you have not read',
    access: 'member',
    response: unread,
  },
  markRead: {
    method: 'POST',
    path: '/alerts/read',
    summary: 'Mark some alerts, or all, as read by you',
    access: 'member',
    body: z
      .strictObject({
        ids: z.array(id).min(1).max(500).optional(),
        all: z.literal(true).optional(),
      })
      .refine((body) => !body.ids !== !body.all, 'Send either ids or all'),
    response: unread,
  },
  settings: {
    method: 'GET',
    path: '/notification-settings',
    summary: 'How you are told of alerts in this organisation',
    access: 'member',
    response: notificationSettings,
  },
  updateSettings: {
    method: 'PATCH',
    path: '/notification-settings',
    summary: 'Change how you are told of alerts',
    access: 'member',
    body: switches.partial(),
    response: notificationSettings,
  },
  pushTokens: {
    method: 'GET',
    path: '/push-tokens',
    summary: 'Your push tokens',
    access: 'user',
    query: pageQuery,
    response: pageOf(pushToken),
  },
  addPushToken: {
    method: 'POST',
    path: '/push-tokens',
    summary: 'Register a phone’s push token',
    access: 'user',
    status: 201,
    body: pushTokenInput,
    response: pushToken,
  },
  removePushToken: {
    method: 'DELETE',
    path: '/push-tokens/:token',
    summary: 'Forget a push token',
    access: 'user',
    params: z.strictObject({ token }),
  },
  webhook: {
    method: 'GET',
    path: '/webhook',
    summary: 'The address that alerts are posted to',
    access: 'owner_any_plan',
    response: webhook,
  },
  setWebhook: {
    method: 'PUT',
    path: '/webhook',
    summary: 'Post alerts to an address',
    access: 'owner',
    body: webhookInput,
    response: webhook,
  },
  removeWebhook: {
    method: 'DELETE',
    path: '/webhook',
    summary: 'Stop posting alerts',
    access: 'owner_any_plan',
  },
  testWebhook: {
    method: 'POST',
    path: '/webhook/test',
    summary: 'Post a test message now. `last_error` says how it went',
    access: 'owner',
    response: webhook,
  },
});
