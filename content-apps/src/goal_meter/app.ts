import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { amount, field, optionalText, requiredText, themeField } from '../kit/fields';

const schema = z.strictObject({
  heading: requiredText('Goal', 80),
  current: amount('So far'),
  target: field(amount('Target').positive('Use a target above 0'), 'Target'),
  prefix: optionalText('Before the number', 4, { description: 'Such as $ or €.' }),
  suffix: optionalText('After the number', 20, { description: 'Such as km or members.' }),
  theme: themeField('midnight'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'goal_meter',
  name: 'Goal meter',
  description: 'Progress towards a target, and what is left to go.',
  category: 'workplace',
  icon: 'bullseye-arrow',
  needs_address: false,
  schema,
  sample_config: { heading: 'Community garden fund', current: 7250, target: 10000, prefix: '$' },
} satisfies AppDefinition<typeof schema>;
