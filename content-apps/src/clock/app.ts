import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { choice, hourFormatField, themeField, toggle } from '../kit/fields';

const schema = z.strictObject({
  face: choice('Face', { digital: 'Digital', analogue: 'Analogue' }).default('digital'),
  hour_format: hourFormatField,
  show_seconds: toggle('Show seconds', false),
  show_date: toggle('Show the date', true),
  theme: themeField('midnight'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'clock',
  name: 'Clock',
  description: 'The time where the screen is, digital or analogue.',
  category: 'time',
  icon: 'clock-outline',
  needs_address: false,
  schema,
  sample_config: { face: 'digital' },
} satisfies AppDefinition<typeof schema>;
