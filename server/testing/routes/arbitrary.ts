// Random requests drawn from a route's schemas: mostly allowed values at their limits, and some junk.
import type { Route } from '@signage/core/api/route';
import fc from 'fast-check';
import { choicesOf, requestSchema, requestsFor, type Request, type Schema } from './requests';
import type { World } from './world';

const NESTING = 1500;
const nested = (open: string, close: string): unknown =>
  JSON.parse(`${open.repeat(NESTING)}1${close.repeat(NESTING)}`);

const HUGE = [2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, -(2 ** 53), 1e308, 5e-324];
const DATES = ['0000-01-01', '0001-01-01', '1969-12-31', '2028-02-29', '9999-12-31'];
const PIECES = [
  '\0',
  '%',
  '_',
  '\\',
  "'",
  '"',
  '$1',
  '{',
  ',',
  ' ',
  '\r\n',
  'İ',
  'ß',
  '\u202e',
  '🎉',
];

export const awkwardText = fc.string({
  unit: fc.oneof(fc.constantFrom(...PIECES), fc.string({ unit: 'grapheme', maxLength: 2 })),
  maxLength: 6,
});

const junk = fc.oneof(
  awkwardText,
  fc.constantFrom(...HUGE, null, true, nested('[', ']'), nested('{"a":', '}')),
  fc.jsonValue({ maxDepth: 2 }),
);

export function arbitraryRequest(route: Route, world: World): fc.Arbitrary<Request> {
  const id = fc.constantFrom(...Object.values(world.ids));
  const instant = fc.constantFrom(...DATES).map((date) => `${date}T23:59:59Z`);
  const cursor = fc
    .array(fc.oneof(id, instant, awkwardText, fc.constantFrom(...HUGE, null)), { maxLength: 4 })
    .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

  function allowed(schema: Schema, usual: unknown, key: string): fc.Arbitrary<unknown> {
    const { type, format, minimum = 0, maximum = 1e308, maxLength = 300 } = schema;
    if (schema.enum || 'const' in schema)
      return fc.constantFrom(...(schema.enum ?? [schema.const]));
    if (key === 'cursor') return cursor;
    if (format === 'uuid') return id;
    if (format === 'date') return fc.constantFrom(...DATES);
    if (format === 'date-time') return instant;
    if (type === 'null') return fc.constant(null);
    if (type === 'boolean') return fc.boolean();
    if (type === 'integer' || type === 'number') {
      return fc.constantFrom(minimum, maximum, Math.min(maximum, 2 ** 31), minimum + 1);
    }
    if (type === 'string') {
      const longest = fc.constantFrom('x', 'ﷺ').map((letter) => letter.repeat(maxLength));
      return fc.oneof(awkwardText, longest);
    }
    if (type === 'array') {
      const item = varied((schema.items ?? {}) as Schema, Object(usual)[0], key);
      return fc.array(item, { minLength: schema.minItems, maxLength: (schema.minItems ?? 0) + 3 });
    }
    if (!schema.properties) return fc.dictionary(awkwardText, junk, { maxKeys: 2 });
    const fields = Object.entries(schema.properties).map(([name, field]) => {
      const known = Object(usual)[name];
      const value = varied(field as Schema, known, name);
      const isNeeded = known !== undefined || schema.required?.includes(name);
      return [
        name,
        isNeeded ? value : fc.oneof(fc.constant(undefined), fc.constant(undefined), value),
      ];
    });
    return fc.record(Object.fromEntries(fields));
  }

  /** `usual` is known to pass. Keeping it often lets the other fields get past validation. */
  function varied(schema: Schema, usual: unknown, key: string): fc.Arbitrary<unknown> {
    // Other apps would fetch from the internet.
    if (key === 'app_key') return fc.constant('clock');
    const drawn = fc.oneof(...choicesOf(schema).map((choice) => allowed(choice, usual, key)));
    if (['params', 'query', 'body'].includes(key)) return drawn;
    return fc.oneof(
      { weight: usual === undefined ? 0 : 12, arbitrary: fc.constant(usual) },
      { weight: 8, arbitrary: drawn },
      { weight: 1, arbitrary: junk },
    );
  }

  const schema = requestSchema(route);
  const requests = requestsFor(route, world).map((usual) => allowed(schema, usual, ''));
  return fc.oneof(...requests) as fc.Arbitrary<Request>;
}
