// What stands for a list's entry while it is folded.
import { zoneLabel } from '../../locations/timeZones';
import { sayDate } from '../../schedules/words';
import { partOf, type SettingSchema } from './schema';

function wordsFor({ input, labels }: SettingSchema, value: string): string {
  if (input === 'date') return sayDate(value);
  return input === 'time_zone' ? zoneLabel(value) : (labels?.[value] ?? value);
}

function summaryOfList({ title, input, items = {} }: SettingSchema, values: unknown[]): string[] {
  const names = values.flatMap((item) => summaryOf(items, item).slice(0, 1));
  if (!items.enum || names.length === 0) return names;
  if (input === 'weekdays') return [names.map((day) => day.slice(0, 3)).join(', ')];
  return [`${title}: ${names.join(', ')}`];
}

/** The things written in it, in the form's order. Two times in a row are a span. */
export function summaryOf(schema: SettingSchema, value: unknown): string[] {
  if (typeof value === 'number') return [`${schema.title}: ${value}`];
  if (typeof value === 'string') return value ? [wordsFor(schema, value)] : [];
  if (Array.isArray(value)) return summaryOfList(schema, value);
  if (value === true) return [schema.title ?? ''];

  const summary: string[] = [];
  let afterTime = false;
  for (const [key, part] of Object.entries(schema.properties ?? {})) {
    const words = summaryOf(part, partOf(value, key));
    const isTime = part.input === 'time' && words.length > 0;
    if (isTime && afterTime) summary.push(`${summary.pop()}–${words[0]}`);
    else summary.push(...words);
    afterTime = isTime;
  }
  return summary;
}
