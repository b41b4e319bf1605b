// Builds requests for any route from its schemas.
import { randomUUID } from 'node:crypto';
import type { Route } from '@signage/core/api/route';
import { z } from 'zod';
import { CLIENTS_OWN, COMPLETE, KIND_OF, KIND_OF_TYPE, valuesIn } from './vocabulary';
import type { World } from './world';

export type Schema = z.core.JSONSchema.JSONSchema;
export type Request = { params?: object; query?: object; body?: object };

export const nameOf = ({ method, path }: Pick<Route, 'path'> & { method: string }) =>
  `${method} ${path}`;

export const choicesOf = (schema: Schema): Schema[] =>
  (schema.anyOf ?? schema.oneOf)?.flatMap(choicesOf) ?? [schema];
const isId = (schema: Schema) => choicesOf(schema).some(({ format }) => format === 'uuid');

/** The JSON schemas that the OpenAPI document shows for a route, as one object. */
export function requestSchema(route: Route): Schema {
  const parts = (['params', 'query', 'body'] as const).filter((part) => route[part]);
  const properties = Object.fromEntries(
    parts.map((part) => [
      part,
      z.toJSONSchema(route[part]!, { io: 'input', unrepresentable: 'any' }),
    ]),
  );
  return { type: 'object', properties, required: parts };
}

/**
 * The first request has only the required fields. Each of the others adds one field that holds an
 * id, once for every kind of thing that it can name; with `everyField`, any one field.
 */
export function requestsFor(route: Route, world: World, everyField = false): Request[] {
  const known = valuesIn(world);
  const name = nameOf(route);

  function idAt(path: string[]): string {
    if (CLIENTS_OWN.test(path.join('.'))) return randomUUID();
    const field = path.at(-1)!.replace(/s$/, '');
    const kind =
      KIND_OF[path[0] === 'params' ? route.path.split(`/:${field}`)[0]! : field] ??
      KIND_OF[`${name} ${field}`];
    if (!kind) throw new Error(`${name}: add ${path.join('.')} to testing/routes/vocabulary.ts`);
    return world.ids[kind];
  }

  function ofObject(schema: Schema, path: string[]): object[] {
    const fields = Object.entries(schema.properties ?? {}) as [string, Schema][];
    const least: Record<string, unknown> = {};
    const extras: object[] = [];
    for (const [key, field] of fields) {
      const typeKey = key.replace(/(ref_)?id$/, 'type');
      const types = isId(field) && (schema.properties?.[typeKey] as Schema | undefined)?.enum;
      if (types) {
        const pairs = types.map((type) => ({
          [typeKey]: type,
          [key]: world.ids[KIND_OF_TYPE[String(type)]!],
        }));
        if (schema.required?.includes(typeKey)) Object.assign(least, pairs[0]);
        extras.push(...pairs.filter((pair) => pair[key]));
        continue;
      }
      const [first, ...others] = valuesOf(field, [...path, key]);
      if (schema.required?.includes(key)) least[key] ??= first;
      else others.unshift(first);
      extras.push(
        ...others
          .filter((value) => everyField || holdsId(value))
          .map((value) => ({ [key]: value })),
      );
    }
    return [least, ...extras.map((extra) => ({ ...least, ...extra }))];
  }

  function holdsId(value: unknown): boolean {
    return Object.values(world.ids).some((id) => JSON.stringify(value)?.includes(id));
  }

  function valuesOf(whole: Schema, path: string[]): unknown[] {
    return choicesOf(whole).flatMap((schema): unknown[] => {
      if (schema.type === 'null') return [null];
      if (schema.format === 'uuid') return [idAt(path)];
      if (schema.type === 'object') return ofObject(schema, path);
      if (schema.type === 'array')
        return valuesOf(schema.items as Schema, path).map((item) => [item]);
      return [known[path.at(-1)!] ?? plainValue(schema)];
    });
  }

  const requests: Request[] = ofObject(requestSchema(route), []);
  const completed = requests.map((request) => ({
    ...request,
    body: COMPLETE[name]?.({ ...request.body }, world) ?? request.body,
  }));
  return [...new Map(completed.map((request) => [JSON.stringify(request), request])).values()];
}

function plainValue(schema: Schema): unknown {
  if (schema.enum || 'const' in schema) return schema.const ?? schema.enum?.[0];
  if (schema.type === 'boolean') return false;
  if (schema.type === 'integer' || schema.type === 'number')
    return Math.max(schema.minimum ?? 1, 1);
  if (schema.format === 'date') return '2027-02-14';
  return schema.format === 'date-time' ? '2027-02-14T09:00:00Z' : 'sample';
}

/** Copies of `value`, each with one thing inside it swapped for one of its replacements. */
export function mutations<T>(
  value: T,
  replace: (inner: unknown, path: string) => unknown[],
  path = '',
): T[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => {
    const at = `${path}.${key}`;
    return [...replace(inner, at), ...mutations(inner, replace, at)].map((other) =>
      Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: other }),
    );
  }) as T[];
}
