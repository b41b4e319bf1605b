import { z } from 'zod';
import type { AppDefinition } from '../contract';
import {
  headingField,
  hourFormatField,
  list,
  optionalText,
  requiredText,
  themeField,
  timeField,
  weekdaysField,
} from '../kit/fields';
import { WEEKDAYS } from '../kit/time';

const shift = z.strictObject({
  name: requiredText('Name', 60),
  role: optionalText('Role or contact', 60),
  days: weekdaysField,
  from: timeField('Starts'),
  until: timeField('Ends', { description: 'May be the next morning.' }),
});

const schema = z.strictObject({
  heading: headingField,
  shifts: list('Shifts', shift, 1, 200, { add: 'Add a shift' }),
  hour_format: hourFormatField,
  theme: themeField('ocean'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'on_duty',
  name: 'On duty',
  description: 'Who is in right now, from a weekly rota.',
  category: 'workplace',
  icon: 'badge-account-outline',
  needs_address: false,
  schema,
  sample_config: {
    heading: 'On duty now',
    shifts: [
      {
        name: 'Day manager',
        role: 'Extension 201',
        days: [...WEEKDAYS],
        from: '07:00',
        until: '19:00',
      },
      {
        name: 'Night manager',
        role: 'Extension 202',
        days: [...WEEKDAYS],
        from: '19:00',
        until: '07:00',
      },
      {
        name: 'First aider',
        role: 'Extension 555',
        days: [...WEEKDAYS],
        from: '06:00',
        until: '22:00',
      },
      {
        name: 'Fire warden',
        role: 'Front desk',
        days: ['mon', 'tue', 'wed', 'thu', 'fri'],
        from: '09:00',
        until: '17:30',
      },
    ],
  },
} satisfies AppDefinition<typeof schema>;
