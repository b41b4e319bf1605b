import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { columnsField, csvAddressField, secondsEachField } from '../fetched/fields';
import { headingField, themeField } from '../kit/fields';

const schema = z.strictObject({
  url: csvAddressField,
  heading: headingField,
  columns: columnsField('Leave this empty to show them all.', 8),
  seconds: secondsEachField,
  theme: themeField('daylight'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'table',
  name: 'Table',
  description: 'Rows from a spreadsheet, a page at a time.',
  category: 'data',
  icon: 'table',
  needs_address: true,
  schema,
  sample_config: { url: 'https://example.com/table.csv' },
} satisfies AppDefinition<typeof schema>;
