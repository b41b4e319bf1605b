// An organisation's members, and the invitations that add them.
import { z } from 'zod';
import { email, linkToken, role, session } from '../accounts/api';
import { id, idParams, instant } from '../api/fields';
import { pageOf, pageQuery, searchQuery } from '../api/page';
import { defineRoutes } from '../api/route';

export const member = z.object({
  id,
  org_id: id,
  user_id: id,
  email: z.string(),
  role,
  muted_location_ids: z.array(id),
  created_at: instant,
});
export type Member = z.infer<typeof member>;

export const invitation = z.object({
  id,
  email: z.string(),
  role,
  accept_url: z.string(),
  expires_at: instant,
  expired: z.boolean(),
  created_at: instant,
});
export type Invitation = z.infer<typeof invitation>;

export const teamRoutes = defineRoutes({
  members: {
    method: 'GET',
    path: '/members',
    summary: 'List members by email address',
    access: 'owner_any_plan',
    query: searchQuery,
    response: pageOf(member),
  },
  member: {
    method: 'GET',
    path: '/members/:id',
    summary: 'One member',
    access: 'owner_any_plan',
    params: idParams,
    response: member,
  },
  changeRole: {
    method: 'PATCH',
    path: '/members/:id',
    summary: 'Change a member’s role. The last owner keeps theirs',
    access: 'owner',
    params: idParams,
    body: z.strictObject({ role }),
    response: member,
  },
  removeMember: {
    method: 'DELETE',
    path: '/members/:id',
    summary: 'Remove a member, unless they are the last owner',
    access: 'owner_any_plan',
    params: idParams,
  },
  invitations: {
    method: 'GET',
    path: '/invitations',
    summary: 'List invitations that have not been accepted',
    access: 'owner_any_plan',
    query: pageQuery,
    response: pageOf(invitation),
  },
  invite: {
    method: 'POST',
    path: '/invitations',
    summary: 'Invite someone by email. Replaces an earlier invitation to that address',
    access: 'owner',
    status: 201,
    body: z.strictObject({ email, role }),
    response: invitation,
  },
  resendInvitation: {
    method: 'POST',
    path: '/invitations/:id/resend',
    summary: 'Mail an invitation again, and give it another 7 days',
    access: 'owner',
    params: idParams,
    response: invitation,
  },
  revokeInvitation: {
    method: 'DELETE',
    path: '/invitations/:id',
    summary: 'Revoke an invitation',
    access: 'owner_any_plan',
    params: idParams,
  },
  previewInvitation: {
    method: 'POST',
    path: '/invitations/preview',
    summary: 'What an invitation’s link offers',
    access: 'public',
    body: z.strictObject({ token: linkToken }),
    response: z.object({
      email: z.string(),
      role,
      organization_name: z.string(),
      has_account: z.boolean(),
    }),
  },
  acceptInvitation: {
    method: 'POST',
    path: '/invitations/accept',
    summary: 'Join. The password sets a new account’s, or must match an existing one’s',
    access: 'public',
    body: z.strictObject({
      token: linkToken,
      password: z.string().min(1, 'Enter a password').max(200, 'Use at most 200 characters'),
    }),
    response: session,
  },
});
