// Signing up and in, and what a user manages of their own.
import { z } from 'zod';
import { id, instant, name, text } from '../api/fields';
import { defineRoutes } from '../api/route';
import { PLAN_STATUSES, ROLES } from './roles';

export const role = z.enum(ROLES, 'Choose owner, editor or viewer');
const planStatus = z.enum(PLAN_STATUSES);

const EMAIL_HINT = 'Enter an email address such as name@example.com';
export const email = z
  .string(EMAIL_HINT)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_HINT)
  .regex(z.regexes.html5Email, EMAIL_HINT);

const password = z.string('Enter your password').max(200, 'Use at most 200 characters');
const currentPassword = password.min(1, 'Enter your password');
export const newPassword = password.min(8, 'Use at least 8 characters');

/** The `token` of a mailed link. */
export const linkToken = text(500).min(1, 'This link is incomplete');
const refreshToken = z.strictObject({ refresh_token: text(500) });

/** Mailed links open `PUBLIC_URL/app/<kind>?token=…`, or `signage://<kind>?token=…` on a phone. */
export type LinkKind = 'magic' | 'reset' | 'confirm' | 'invite';
export const PHONE_SCHEME = 'signage';

/** A phone build sends `phone`, so that the mailed link opens the installed app. */
const linkRequest = z.strictObject({ email, client: z.enum(['web', 'phone']).optional() });

export const session = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  user_id: id,
  /** Both are null for a user who is in no organisation just now. */
  organization_id: id.nullable(),
  plan_status: planStatus.nullable(),
});
export type Session = z.infer<typeof session>;

export const organization = z.object({
  id,
  name: z.string(),
  plan_status: planStatus,
  trial_ends_at: instant,
  /** Rounded up; 0 once expired and null on an active plan. */
  trial_days_left: z.int().nullable(),
  created_at: instant,
});
export type Organization = z.infer<typeof organization>;

export const me = z.object({
  user: z.object({
    id,
    email: z.string(),
    email_confirmed: z.boolean(),
    /** False once a magic link has confirmed the address. A reset link sets a new one. */
    has_password: z.boolean(),
  }),
  /** These three are null after leaving or being removed, until the user switches or creates one. */
  organization: organization.nullable(),
  role: role.nullable(),
  plan_status: planStatus.nullable(),
  /** Every organisation of the user's, the current one included. */
  organizations: z.array(z.object({ id, name: z.string(), role, plan_status: planStatus })),
});
export type Me = z.infer<typeof me>;

/**
 * Refusals that a client acts on, by `code`:
 * - 401 `unauthenticated`: refresh once. 401 `session_ended`, from the refresh: sign out.
 * - 403 `role_forbids`, `plan_expired`, `no_organization`: refetch `/me`.
 */
export const accountRoutes = defineRoutes({
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create a user and an organisation with a 7-day trial',
    access: 'public',
    status: 201,
    body: z.strictObject({ email, password: newPassword, organization_name: name }),
    response: session,
  },
  logIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a password',
    access: 'public',
    body: z.strictObject({ email, password: currentPassword }),
    response: session,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens. Safe to repeat if the reply is lost',
    access: 'public',
    body: refreshToken,
    response: session,
  },
  logOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End a session',
    access: 'public',
    body: refreshToken,
  },
  requestMagicLink: {
    method: 'POST',
    path: '/auth/magic-link',
    summary: 'Mail a sign-in link, if the address has an account',
    access: 'public',
    body: linkRequest,
  },
  verifyMagicLink: {
    method: 'POST',
    path: '/auth/magic/verify',
    summary: 'Sign in with a mailed link',
    access: 'public',
    body: z.strictObject({ token: linkToken }),
    response: session,
  },
  requestReset: {
    method: 'POST',
    path: '/auth/reset-link',
    summary: 'Mail a link that sets a new password, if the address has an account',
    access: 'public',
    body: linkRequest,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset',
    summary: 'Set a new password with a mailed link, and end every other session',
    access: 'public',
    body: z.strictObject({ token: linkToken, password: newPassword }),
    response: session,
  },
  handOver: {
    method: 'POST',
    path: '/auth/handover',
    summary: 'A token for /auth/magic/verify, with which the sign-up page opens the app',
    access: 'user',
    response: z.object({ token: z.string() }),
  },
  requestConfirmation: {
    method: 'POST',
    path: '/auth/confirm-link',
    summary: 'Mail the confirmation link again',
    access: 'user',
  },
  confirmEmail: {
    method: 'POST',
    path: '/auth/confirm',
    summary: 'Confirm the signed-in user’s address with its mailed link',
    access: 'user',
    body: z.strictObject({ token: linkToken }),
  },
  me: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user, their organisation, role and plan',
    access: 'user',
    response: me,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    summary: 'Change the password, and end every other session',
    access: 'user',
    body: z.strictObject({ current_password: currentPassword, password: newPassword }),
  },
  deleteAccount: {
    method: 'POST',
    path: '/me/delete',
    summary: 'Delete the account, and each organisation that has no other member',
    access: 'user',
    body: z.strictObject({ password: currentPassword }),
  },
  switchOrganization: {
    method: 'POST',
    path: '/me/organization',
    summary: 'Move this session to another of the user’s organisations',
    access: 'user',
    body: z.strictObject({ organization_id: id }),
    response: session,
  },
  createOrganization: {
    method: 'POST',
    path: '/organizations',
    summary: 'Start an organisation, for a user who belongs to none',
    access: 'user',
    status: 201,
    body: z.strictObject({ name }),
    response: session,
  },
  organization: {
    method: 'GET',
    path: '/organization',
    summary: 'The organisation and its plan',
    access: 'member',
    response: organization,
  },
  renameOrganization: {
    method: 'PATCH',
    path: '/organization',
    summary: 'Rename the organisation',
    access: 'owner',
    body: z.strictObject({ name }),
    response: organization,
  },
  leaveOrganization: {
    method: 'POST',
    path: '/organization/leave',
    summary: 'Leave the organisation. Its last owner cannot',
    access: 'member',
  },
});
