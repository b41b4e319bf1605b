// Tickets to the operator's support desk.
import { z } from 'zod';
import { id, idParams, instant, text } from '../api/fields';
import { pageOf, pageQuery } from '../api/page';
import { defineRoutes } from '../api/route';

export const TICKET_STATES = ['open', 'answered', 'closed'] as const;

export const ticket = z.object({
  id,
  org_id: id,
  user_id: id,
  user_email: z.string(),
  client_id: id.nullable(),
  screen_id: id.nullable(),
  /** As it was when the ticket was opened. */
  screen_name: z.string().nullable(),
  message: z.string(),
  state: z.enum(TICKET_STATES),
  answers: z.array(z.object({ text: z.string(), at: instant })),
  created_at: instant,
});
export type Ticket = z.infer<typeof ticket>;

export const ticketText = text(5000).min(1, 'Write a message');

export const supportRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/tickets',
    summary: 'List the caller’s tickets, newest first. An owner sees the whole organisation’s',
    access: 'member',
    query: pageQuery,
    response: pageOf(ticket),
  },
  get: {
    method: 'GET',
    path: '/tickets/:id',
    summary: 'A ticket with its answers',
    access: 'member',
    params: idParams,
    response: ticket,
  },
  create: {
    method: 'POST',
    path: '/tickets',
    summary: 'Open a ticket. Sending the same `client_id` again returns the first ticket',
    access: 'member',
    status: 201,
    body: z.strictObject({
      message: ticketText,
      /** Its diagnostics are attached. A 404 means that it is gone: send again without it. */
      screen_id: id.nullable().optional(),
      client_id: id.optional(),
    }),
    response: ticket,
  },
});
