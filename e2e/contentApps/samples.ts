// The settings, data and time with which each app is shown.
import { findSource } from '@signage/content-apps/sources';
import { sourceContext } from '../../server/src/apps/sourceContext';
import { createOutbound } from '../../server/src/platform/outbound/outbound';
import { startSampleFeeds } from '../support/sampleFeeds';

/** A Wednesday morning, on which every sample has something to say. */
const SAMPLE_TIME = '2027-01-06T10:09:35Z';

/** An app with a source gets its data through that source, from a local server. */
export async function startSamples() {
  const now = Date.parse(SAMPLE_TIME);
  const feeds = await startSampleFeeds(now);
  const outbound = createOutbound({ allowHosts: [feeds.host] });

  async function of(app) {
    const config = app.schema.parse({ ...app.sample_config, ...feeds.configs[app.key] });
    const data = await findSource(app.key)?.load(config, sourceContext(outbound, now));
    return { key: app.key, config, data: data ?? null, at: SAMPLE_TIME };
  }

  return { of, close: feeds.close };
}
