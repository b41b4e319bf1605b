import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { choice, headingField, requiredText, themeField } from '../kit/fields';

const schema = z.strictObject({
  heading: headingField,
  message: requiredText('Message', 1000, { input: 'multiline' }),
  align: choice('Alignment', { left: 'Left', center: 'Centre' }).default('left'),
  theme: themeField('sunshine'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'announcement',
  name: 'Announcement',
  description: 'A message that sizes itself to fill the space.',
  category: 'messages',
  icon: 'bullhorn-outline',
  needs_address: false,
  schema,
  sample_config: { heading: 'Good to know', message: 'We now stay open until nine on Thursdays' },
} satisfies AppDefinition<typeof schema>;
