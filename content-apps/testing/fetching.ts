// Runs an app's source against a local server, and draws its view from what the source returned.
import { afterAll } from 'vitest';
import { SourceError } from '../src/contract';
import { textOf } from './draw';
import { startFeedServer } from './feedServer';

const AT = '2027-01-06T10:00:00Z';
export const NOW = Date.parse(AT);

export async function fetching(app, source, View) {
  const feeds = await startFeedServer();
  afterAll(feeds.close);

  async function fetchBody(url) {
    if (new URL(url).origin !== feeds.origin) throw new Error(`Not the test's server: ${url}`);
    const response = await fetch(url);
    if (!response.ok) throw new SourceError(`Answered ${response.status}`);
    return { bytes: new Uint8Array(await response.arrayBuffer()), headers: response.headers, url };
  }

  /** A fetched picture reads "picture:" and then its body. */
  async function load(settings, { now = NOW, weatherUrl = undefined } = {}) {
    const fetchImage = async (url) => `picture:${Buffer.from((await fetchBody(url)).bytes)}`;
    const config = app.schema.parse({ ...app.sample_config, ...settings });
    const data = await source.load(config, { now, fetch: fetchBody, fetchImage, weatherUrl });
    return JSON.parse(JSON.stringify(data));
  }

  /** The words on screen. The data is fetched at `fetchedAt`, and drawn with `textOf`'s options. */
  async function read(settings, { fetchedAt = NOW, ...options } = {}) {
    const data = await load(settings, { now: fetchedAt });
    return textOf(app, View, settings, { at: AT, data, fetchedAt, ...options });
  }

  return { feeds, load, read };
}
