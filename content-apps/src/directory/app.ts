import { z } from 'zod';
import type { AppDefinition } from '../contract';
import {
  choice,
  headingField,
  list,
  optionalText,
  requiredText,
  themeField,
  toggle,
} from '../kit/fields';

const entry = z.strictObject({
  name: requiredText('Name', 80),
  place: optionalText('Floor or room', 30),
  arrow: choice('Arrow', {
    none: 'None',
    ahead: 'Ahead or up',
    ahead_right: 'Ahead and right',
    right: 'Right',
    down: 'Down',
    left: 'Left',
    ahead_left: 'Ahead and left',
  }).default('none'),
});

const schema = z.strictObject({
  heading: headingField,
  entries: list('Entries', entry, 1, 300, { add: 'Add an entry' }),
  alphabetical: toggle('Sort by name', true),
  theme: themeField('charcoal'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'directory',
  name: 'Directory',
  description: 'Names, floors and arrows, a page at a time.',
  category: 'visitors',
  icon: 'sign-direction',
  needs_address: false,
  schema,
  sample_config: {
    heading: 'Directory',
    entries: [
      { name: 'Reception', place: 'Ground', arrow: 'ahead' },
      { name: 'Café', place: 'Ground', arrow: 'left' },
      { name: 'Meeting rooms', place: 'Floor 1', arrow: 'ahead_right' },
      { name: 'Design studio', place: 'Floor 2', arrow: 'right' },
      { name: 'Bicycle store', place: 'Basement', arrow: 'down' },
    ],
  },
} satisfies AppDefinition<typeof schema>;
