import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { calendarAddressField } from '../fetched/fields';
import { hourFormatField, requiredText, themeField, toggle } from '../kit/fields';

const schema = z.strictObject({
  room: requiredText('Room name', 60),
  url: calendarAddressField,
  show_titles: toggle('Show meeting titles', true, {
    description: 'Private meetings never show theirs.',
  }),
  hour_format: hourFormatField,
  theme: themeField('charcoal'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'room_sign',
  name: 'Room sign',
  description: 'Whether a meeting room is free, and what is next, from its calendar.',
  category: 'workplace',
  icon: 'door',
  needs_address: true,
  schema,
  sample_config: { url: 'https://example.com/room.ics', room: 'Boardroom' },
} satisfies AppDefinition<typeof schema>;
