import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { headingField, list, requiredText, themeField, toggle, wholeNumber } from '../kit/fields';

const service = z.strictObject({
  name: requiredText('Service', 60),
  minutes: wholeNumber('Minutes', 0, 1440),
  closed: toggle('Closed', false),
});

const schema = z.strictObject({
  heading: headingField,
  services: list('Services', service, 1, 50, { add: 'Add a service' }),
  long_minutes: wholeNumber('Minutes that count as a long wait', 1, 1440).default(30),
  theme: themeField('daylight'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'wait_times',
  name: 'Wait times',
  description: 'How long the wait is for each service.',
  category: 'visitors',
  icon: 'account-clock-outline',
  needs_address: false,
  schema,
  sample_config: {
    heading: 'Current waiting times',
    services: [
      { name: 'Prescriptions', minutes: 0 },
      { name: 'Blood tests', minutes: 10 },
      { name: 'Nurse', minutes: 20 },
      { name: 'Walk-in doctor', minutes: 75 },
      { name: 'X-ray', minutes: 0, closed: true },
    ],
  },
} satisfies AppDefinition<typeof schema>;
