import type { AppSource } from '../contract';
import type { Config } from './app';

export type Snapshot = { picture: string };

export default {
  load: async ({ url }, context) => ({ picture: await context.fetchImage(url, 1600) }),
} satisfies AppSource<Config, Snapshot>;
