// The operator's side of support: `signage tickets`, and the mail about a new ticket.
import { planStatusAt } from '@signage/core/accounts/roles';
import { ticketText } from '@signage/core/support/api';
import { eq, sql, type SQL } from 'drizzle-orm';
import { organizations, users } from '../accounts/tables';
import type { Db } from '../platform/database/db';
import { only, OperatorError } from '../platform/errors';
import type { Services } from '../platform/services';
import { tickets } from './tables';

function selectCases(db: Db, where: SQL | undefined) {
  return db
    .select({ ticket: tickets, email: users.email, organization: organizations })
    .from(tickets)
    .innerJoin(users, eq(users.id, tickets.user_id))
    .innerJoin(organizations, eq(organizations.id, tickets.org_id))
    .where(where)
    .orderBy(tickets.created_at);
}

type Case = Awaited<ReturnType<typeof selectCases>>[number];

function paragraphsOf({ ticket, email, organization }: Case, now: number): string[] {
  return [
    `From ${email} of ${organization.name} (${planStatusAt(organization, now)})`,
    ticket.message,
    ...(ticket.diagnostics ? [ticket.diagnostics] : []),
    ...ticket.answers.map(({ at, text }) => `Answered ${at}: ${text}`),
  ];
}

export async function tellOperator(
  { settings, mail, clock }: Services,
  tx: Db,
  id: string,
): Promise<void> {
  if (!settings.supportEmail) return;
  const opened = only(await selectCases(tx, eq(tickets.id, id)));
  await mail.send(tx, {
    to: settings.supportEmail,
    replyTo: opened.email,
    subject: `Ticket from ${opened.organization.name}`,
    paragraphs: paragraphsOf(opened, clock.now()),
    note: `To answer: signage tickets answer ${id} "…"`,
  });
}

export async function listTickets({ db, clock }: Services, all: boolean): Promise<string> {
  const cases = await selectCases(db, all ? undefined : eq(tickets.state, 'open'));
  const entries = cases.map((entry) => {
    const { id, state, created_at } = entry.ticket;
    // Indented, so that a message cannot pass for another ticket's heading.
    const details = paragraphsOf(entry, clock.now()).join('\n').replace(/^/gm, '    ');
    return `${id}  ${state}  ${created_at}\n${details}`;
  });
  return entries.join('\n\n') || (all ? 'No tickets.' : 'No open tickets.');
}

export async function answerTicket(
  services: Services,
  id: string,
  answer: string,
): Promise<string> {
  const { db, clock, mail, settings } = services;
  const { data: text, error } = ticketText.safeParse(answer);
  if (error) throw new OperatorError(error.issues[0]?.message);
  return db.transaction(async (tx) => {
    const answers = sql`${tickets.answers} || ${JSON.stringify([{ text, at: clock.iso() }])}::jsonb`;
    const { ticket, email } = await change(services, tx, id, { state: 'answered', answers });
    await mail.send(tx, {
      to: email,
      replyTo: settings.supportEmail,
      subject: 'Signage support has answered you',
      paragraphs: [text],
      note: `You wrote: ${ticket.message}`,
    });
    return `Answered ${ticket.id}, and mailed ${email}.`;
  });
}

export async function closeTicket(services: Services, id: string): Promise<string> {
  const { ticket } = await change(services, services.db, id, { state: 'closed' });
  return `Closed ${ticket.id}.`;
}

/** Any start of an id will do, if only one ticket has it. */
async function change(
  { realtime }: Services,
  db: Db,
  id: string,
  values: { state: 'answered' | 'closed'; answers?: SQL },
): Promise<Case> {
  const [match, second] = id
    ? await selectCases(db, sql`starts_with(${tickets.id}::text, ${id.toLowerCase()})`).limit(2)
    : [];
  if (!match) throw new OperatorError(`No ticket has the id ${id}.`);
  if (second) throw new OperatorError(`Several tickets start with ${id}. Give more of the id.`);
  await db.update(tickets).set(values).where(eq(tickets.id, match.ticket.id));
  realtime.toOrg(db, match.ticket.org_id, { type: 'changed', resource: 'tickets' });
  return match;
}
