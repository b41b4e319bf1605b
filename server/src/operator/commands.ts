// What the operator can ask for. Arguments cross a socket as JSON, and each command returns text.
import { changePlan } from '../accounts/plan';
import type { Services } from '../platform/services';
import { answerTicket, closeTicket, listTickets } from '../support/desk';

const COMMANDS = { changePlan, listTickets, answerTicket, closeTicket };

export type CommandName = keyof typeof COMMANDS;

export type ArgumentsOf<N extends CommandName> = (typeof COMMANDS)[N] extends (
  services: Services,
  ...args: infer A
) => Promise<string>
  ? A
  : never;

export function execute(services: Services, name: CommandName, args: unknown[]): Promise<string> {
  const command = COMMANDS[name] as (services: Services, ...args: unknown[]) => Promise<string>;
  return command(services, ...args);
}
