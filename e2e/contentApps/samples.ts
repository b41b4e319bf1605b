// The settings, data and time with which each app is shown.
import holidays from '@signage/content-apps/public_holidays/source';

/** A Wednesday morning, on which every self-contained sample has something to say. */
const SAMPLE_TIME = '2027-01-06T10:09:35Z';

export async function sampleOf(app) {
  const config = app.schema.parse(app.sample_config);
  const now = Date.parse(SAMPLE_TIME);
  const data = app.key === 'public_holidays' ? await holidays.load(config, { now }) : null;
  return { key: app.key, config, data, at: SAMPLE_TIME };
}
