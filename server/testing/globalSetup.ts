import { embeddedTemplate } from './storage';

/** Builds the template once, before the test files each want it. */
export async function setup(): Promise<void> {
  if (!process.env.TEST_DATABASE_URL) await embeddedTemplate();
}
