import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { list, optionalText, requiredText, themeField, tickerSpeedField } from '../kit/fields';

const schema = z.strictObject({
  label: optionalText('Label', 30, { description: 'Stays in place at the start.' }),
  messages: list('Messages', requiredText('Message', 300), 1, 30, { add: 'Add a message' }),
  speed: tickerSpeedField,
  theme: themeField('midnight'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'ticker',
  name: 'Ticker',
  description: 'Messages that scroll across a band of the screen.',
  category: 'messages',
  icon: 'format-text-rotation-none',
  needs_address: false,
  schema,
  sample_config: {
    label: 'Today',
    messages: ['Free refills', 'Quiz night is on Friday', 'Ask about our loyalty card'],
  },
} satisfies AppDefinition<typeof schema>;
