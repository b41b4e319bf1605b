import { z } from 'zod';
import type { AppDefinition } from '../contract';
import { addressField, columnsField, decimalMarkField } from '../fetched/fields';
import { choice, headingField, optionalText, themeField } from '../kit/fields';

const schema = z.strictObject({
  url: addressField('CSV or JSON address', 'It needs a column of labels and one of numbers.'),
  heading: headingField,
  kind: choice('Kind', { bar: 'Bars', line: 'Lines' }).default('bar'),
  columns: columnsField('Leave this empty to draw every column of numbers.', 4),
  path: optionalText('JSON path', 200, { description: 'Where the list is, such as report.days.' }),
  decimal_mark: decimalMarkField,
  theme: themeField('midnight'),
});
export type Config = z.output<typeof schema>;

export default {
  key: 'chart',
  name: 'Chart',
  description: 'Bars or lines from a spreadsheet or JSON.',
  category: 'data',
  icon: 'chart-bar',
  needs_address: true,
  schema,
  sample_config: { url: 'https://example.com/figures.csv' },
} satisfies AppDefinition<typeof schema>;
