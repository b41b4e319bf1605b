#!/usr/bin/env node
// The `signage` command.
import { Argument, Command } from 'commander';
import type { PlanChange } from './accounts/plan';
import { serve } from './operator/serve';
import { runCommand } from './operator/socket';
import { OperatorError, rootCause } from './platform/errors';
import { readSettings } from './platform/settings';

const MAX_EXTENSION_DAYS = 3650;

const settings = () => readSettings(process.env);
/** Users wrote parts of this, and control characters in it could drive the terminal. */
const printable = (text: string) => text.replace(/[^\P{Cc}\n\t]/gu, '');
const print = (text: string) => console.log(printable(text));
const program = new Command('signage').description(
  'The signage server, and its operator’s commands.',
);

program
  .command('serve')
  .description('run the server')
  .action(async () => void (await serve(settings())));

program
  .command('demo')
  .description('run a throwaway server with a sample organisation and simulated screens')
  .option('--screens <count>', 'how many', '40')
  .action(async ({ screens }) => {
    const { runDemo } = await import('./demo/command');
    await runDemo(process.env, Number(screens));
  });

program
  .command('plan')
  .description('change the plan of the organisation that a user owns')
  .argument('<email>')
  .addArgument(new Argument('<action>').choices(['activate', 'extend', 'expire']))
  .argument('[days]', 'for extend')
  .option('--organization <id or name>', 'which one, if the user owns several')
  .action(
    async (email: string, action: PlanChange['action'], given: string | undefined, options) => {
      const days = Number(given);
      if (
        action === 'extend' &&
        !(Number.isInteger(days) && days >= 1 && days <= MAX_EXTENSION_DAYS)
      ) {
        throw new OperatorError(`Give a whole number of days, from 1 to ${MAX_EXTENSION_DAYS}.`);
      }
      if (action !== 'extend' && given)
        throw new OperatorError(`${action} takes no number of days.`);
      const change = action === 'extend' ? { action, days } : { action };
      print(await runCommand(settings(), 'changePlan', email, change, options.organization));
    },
  );

const tickets = program.command('tickets').description('the support desk');
tickets
  .command('list')
  .description('show the open tickets')
  .option('--all', 'show answered and closed ones too', false)
  .action(async ({ all }) => print(await runCommand(settings(), 'listTickets', all)));
tickets
  .command('answer <id> <text...>')
  .description('answer in the app and by email')
  .action(async (id: string, words: string[]) =>
    print(await runCommand(settings(), 'answerTicket', id, words.join(' '))),
  );
tickets
  .command('close <id>')
  .description('close a ticket')
  .action(async (id: string) => print(await runCommand(settings(), 'closeTicket', id)));

program
  .command('backup <file>')
  .description('save the database and the files in one archive')
  .action(async (file: string) => {
    const { backUp } = await import('./backup/backUp');
    // Exiting removes the unfinished file, which dying of the signal would not.
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));
    print(await backUp(settings(), file));
  });

program
  .command('restore <file>')
  .description('load an archive into an empty installation')
  .action(async (file: string) => {
    const { restore } = await import('./backup/restore');
    print(await restore(settings(), file));
  });

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? printable(error.message) : rootCause(error));
  process.exit(1);
}
