// An app's settings as JSON Schema, from which its form is made.
import type { FieldMeta } from '@signage/content-apps/contract';
import { z } from 'zod';

export type SettingSchema = Partial<FieldMeta> & {
  type?: string;
  default?: unknown;
  enum?: string[];
  minimum?: number;
  maxItems?: number;
  items?: SettingSchema;
  properties?: Record<string, SettingSchema>;
  required?: string[];
};

export type SettingProps = {
  schema: SettingSchema;
  value: unknown;
  onChange: (value: unknown) => void;
  /** The form's errors for this setting: its own `message`, and its parts' by key or index. */
  errors: unknown;
  /** It may be left out, and has no default. */
  optional?: boolean;
};

export const describe = (schema: z.ZodType): SettingSchema =>
  z.toJSONSchema(schema, { io: 'input' }) as SettingSchema;

export const partOf = (whole: unknown, key: string | number): unknown =>
  (whole as Record<string, unknown> | undefined)?.[key];

export function errorOf(errors: unknown): string | undefined {
  // A setting may itself be called `message`, and then this is that setting's error.
  const messages = [partOf(errors, 'message'), partOf(partOf(errors, 'root'), 'message')];
  return messages.find((message) => typeof message === 'string');
}

/** The label, hint and error that every kind of field shows. */
export function wordsOf({ schema, errors }: SettingProps): {
  label: string;
  hint?: string;
  error?: string;
} {
  return { label: schema.title ?? '', hint: schema.description, error: errorOf(errors) };
}

export function isOptional(parent: SettingSchema, key: string): boolean {
  return !parent.required?.includes(key) && parent.properties?.[key]?.default === undefined;
}

/** What a setting holds before anything is entered. A list that must be filled has one entry. */
export function blankOf(schema: SettingSchema): unknown {
  if (schema.default !== undefined) return schema.default;
  if (schema.items) return schema.items.enum ? [] : [blankOf(schema.items)];
  if (schema.type === 'string') return '';
  if (!schema.properties || schema.input === 'city') return undefined;
  const parts = Object.entries(schema.properties).filter(([key]) => !isOptional(schema, key));
  return Object.fromEntries(parts.map(([key, part]) => [key, blankOf(part)]));
}
