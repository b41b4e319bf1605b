// An app's settings: checking them, and keeping its addresses on the server.
import { catalogue } from '@signage/content-apps/catalogue';
import type { AppDraft, CatalogueEntry } from '@signage/core/apps/api';
import { z } from 'zod';
import { invalid } from '../platform/errors';
import { validate } from '../platform/http/validate';

type Config = AppDraft['config'];
type Described = { entry: CatalogueEntry; schema: z.ZodObject; addressKeys: string[] };

const holdsAddress = (field: unknown): boolean =>
  JSON.stringify(field).includes('"input":"address"');

const apps = new Map(
  catalogue.map(({ schema, ...rest }): [string, Described] => {
    const config_schema = z.toJSONSchema(schema, { io: 'input' });
    const fields = Object.entries(config_schema.properties ?? {});
    const addressKeys = fields.filter(([, field]) => holdsAddress(field)).map(([key]) => key);
    return [rest.key, { entry: { ...rest, config_schema }, schema, addressKeys }];
  }),
);

export const catalogueEntries = [...apps.values()].map(({ entry }) => entry);

export const addressKeysOf = (appKey: string): string[] => apps.get(appKey)?.addressKeys ?? [];

/** The draft with its defaults filled in, or a 400. */
export function checkDraft({ app_key, config }: AppDraft): AppDraft {
  const app = apps.get(app_key);
  if (!app) throw invalid('There is no such app', 'app_key');
  return { app_key, config: validate(app.schema, config, 'config') };
}

/** An address may hold a password or a private calendar's key. */
export function withoutAddresses({ app_key, config }: AppDraft): Config {
  // A screen opens a web page itself.
  const secret = app_key === 'web_page' ? [] : addressKeysOf(app_key);
  return Object.fromEntries(Object.entries(config).filter(([key]) => !secret.includes(key)));
}
