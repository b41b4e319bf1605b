import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { list, optionalText, requiredText, themeField, wholeNumber } from '../kit/fields';

const quote = z.strictObject({
  text: requiredText('Quote', 400, { input: 'multiline' }),
  author: optionalText('Who said it', 80),
  stars: wholeNumber('Stars', 1, 5).optional(),
});

const schema = z.strictObject({
  quotes: list('Quotes', quote, 1, 50, { add: 'Add a quote' }),
  seconds: wholeNumber('Seconds for each', 5, 120).default(12),
  theme: themeField('paper'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'testimonials',
  name: 'Testimonials',
  description: 'What customers say, one quote at a time, with its stars.',
  category: 'messages',
  icon: 'format-quote-open',
  needs_address: false,
  schema,
  sample_config: {
    quotes: [
      {
        text: 'Put the kindest thing a customer has said about you right here.',
        author: 'A sample quote',
        stars: 5,
      },
    ],
  },
} satisfies AppDefinition<typeof schema>;
