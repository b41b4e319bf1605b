import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { headingField, optionalText, requiredText, themeField, toggle } from '../kit/fields';

const schema = z.strictObject({
  network: requiredText('Network name', 32),
  password: optionalText('Password', 64, {
    description: 'Leave empty for an open network.',
  }).refine(
    (password) => password === '' || password.length >= 8,
    'A Wi-Fi password has at least 8 characters',
  ),
  hidden: toggle('The network is hidden', false),
  show_password: toggle('Show the password in words', true),
  heading: headingField,
  theme: themeField('daylight'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'guest_wifi',
  name: 'Guest Wi-Fi',
  description: 'A code that joins a phone to your network.',
  category: 'visitors',
  icon: 'wifi',
  needs_address: false,
  schema,
  sample_config: { heading: 'Scan to join our Wi-Fi', network: 'Guest', password: 'flat-white-42' },
} satisfies AppDefinition<typeof schema>;
