#!/usr/bin/env node
// The `signage` command.
import { Argument, Command } from 'commander';
import type { PlanChange } from './accounts/plan';
import { serve } from './operator/serve';
import { runCommand } from './operator/socket';
import { OperatorError } from './platform/errors';
import { readSettings } from './platform/settings';

const MAX_EXTENSION_DAYS = 3650;

const settings = () => readSettings(process.env);
const program = new Command('signage').description(
  'The signage server, and its operator’s commands.',
);

program
  .command('serve')
  .description('run the server')
  .action(async () => void (await serve(settings())));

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
      console.log(await runCommand(settings(), 'changePlan', email, change, options.organization));
    },
  );

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
