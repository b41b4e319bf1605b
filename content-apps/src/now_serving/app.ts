import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { list, requiredText, themeField } from '../kit/fields';

const call = z.strictObject({
  ticket: requiredText('Ticket', 10),
  counter: requiredText('Counter', 30),
});

const schema = z.strictObject({
  calls: list('Calls', call, 0, 50, {
    add: 'Add a call',
    description: 'Add each new call at the end.',
  }),
  theme: themeField('midnight'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'now_serving',
  name: 'Now serving',
  description: 'The ticket being called and the counter to go to.',
  category: 'visitors',
  icon: 'ticket-outline',
  needs_address: false,
  schema,
  sample_config: {
    calls: [
      { ticket: 'A104', counter: 'Counter 1' },
      { ticket: 'B27', counter: 'Counter 4' },
      { ticket: 'A105', counter: 'Counter 2' },
      { ticket: 'A106', counter: 'Counter 3' },
    ],
  },
} satisfies AppDefinition<typeof schema>;
