import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { dateField, list, optionalText, requiredText, themeField } from '../kit/fields';

const guest = z.strictObject({
  name: requiredText('Guest or group', 80),
  detail: optionalText('Where and when', 80),
  date: dateField('Date', { description: 'Leave empty to show every day.' }).optional(),
});

const schema = z.strictObject({
  greeting: requiredText('Greeting', 80),
  guests: list('Guests', guest, 0, 200, { add: 'Add a guest' }),
  theme: themeField('berry'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'welcome_board',
  name: 'Welcome board',
  description: "Greets today's guests and groups, and says where to go.",
  category: 'visitors',
  icon: 'hand-wave-outline',
  needs_address: false,
  schema,
  sample_config: {
    greeting: 'Welcome',
    guests: [
      { name: 'Regional sales team', detail: 'Garden Room, from 9:30' },
      { name: 'New starters', detail: 'Please wait in the lounge' },
      { name: 'Chamber choir', detail: 'Main Hall, from 14:00' },
    ],
  },
} satisfies AppDefinition<typeof schema>;
