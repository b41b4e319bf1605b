import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { headingField, list, requiredText, themeField, wholeNumber } from '../kit/fields';

const step = z.strictObject({
  text: requiredText('Step', 200),
  seconds: wholeNumber('Seconds', 2, 600).default(5),
});

const schema = z.strictObject({
  heading: headingField,
  steps: list('Steps', step, 1, 12, { add: 'Add a step' }),
  theme: themeField('daylight'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'safety_steps',
  name: 'Safety steps',
  description: 'Numbered steps, each shown for as long as it takes.',
  category: 'workplace',
  icon: 'format-list-numbered',
  needs_address: false,
  schema,
  sample_config: {
    heading: 'Wash your hands',
    steps: [
      { text: 'Wet your hands and add soap' },
      { text: 'Scrub palms, backs, thumbs and nails', seconds: 20 },
      { text: 'Rinse under running water' },
      { text: 'Dry with a clean towel' },
    ],
  },
} satisfies AppDefinition<typeof schema>;
