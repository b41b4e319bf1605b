// The General Bikeshare Feed Specification, versions 1 to 3.
import { fold } from '@signage/core/api/search';
import { z } from 'zod';
import { SourceError, type AppSource } from '../contract';
import { bodyJson, shorten } from '../formats/text';
import type { Config } from './app';

/** `docks` is null where parking is unlimited; `bikes` is null where none can be taken. */
export type Station = { name: string; bikes: number | null; docks: number | null };
export type Stations = { stations: Station[]; warning?: string };

const MAX_STATIONS = 24;
const MAX_AGE_MS = 30 * 60_000;

const feeds = z.object({ feeds: z.array(z.object({ name: z.string(), url: z.string() })) });
// Before version 3, feeds are listed by language.
const discovery = z.object({
  data: z.union([feeds, z.record(z.string(), feeds).transform((all) => Object.values(all)[0])]),
});
const stationId = z.coerce.string();
const localised = z.array(z.object({ text: z.string() })).transform((all) => all[0]?.text ?? '');
const information = z.object({
  data: z.object({
    stations: z.array(z.object({ station_id: stationId, name: z.union([z.string(), localised]) })),
  }),
});
// Version 1 writes 1 and 0 for true and false.
const flag = z.union([z.boolean(), z.number().transform(Boolean)]);
const status = z.object({
  last_updated: z.union([
    z.number().transform((s) => s * 1000),
    z.string().transform((it) => Date.parse(it)),
  ]),
  data: z.object({
    stations: z.array(
      z.object({
        station_id: stationId,
        num_bikes_available: z.number().optional(),
        num_vehicles_available: z.number().optional(),
        num_docks_available: z.number().nullish(),
        is_installed: flag,
        is_renting: flag,
        is_returning: flag,
      }),
    ),
  }),
});

export default {
  async load({ url, stations: wanted }, context) {
    const index = bodyJson(await context.fetch(url), discovery, 'a GBFS index (gbfs.json)');
    const read = async <Schema extends z.ZodType>(name: string, schema: Schema) => {
      const feed = index.data?.feeds.find((each) => each.name === name);
      if (!feed) throw new SourceError('This bike system has no stations');
      return bodyJson(await context.fetch(feed.url), schema, `valid GBFS in ${name}`);
    };
    const [names, counts] = await Promise.all([
      read('station_information', information),
      read('station_status', status),
    ]);
    if (context.now - counts.last_updated > MAX_AGE_MS) {
      throw new SourceError('The operator has not updated this feed in the last 30 minutes');
    }

    const all = names.data.stations;
    const matches = wanted.map((text) => {
      const exact = all.filter(
        ({ name, station_id }) => station_id === text || fold(name) === fold(text),
      );
      return exact.length ? exact : all.filter(({ name }) => fold(name).includes(fold(text)));
    });
    const missing = wanted.find((_text, place) => !matches[place]?.length);
    const examples = shorten(
      all
        .slice(0, 3)
        .map(({ name }) => name)
        .join(', '),
      120,
    );
    const warning = missing && `No station is called “${missing}”. Names look like: ${examples}`;
    if (!matches.flat().length) throw new SourceError(warning);

    const stations = [...new Set(matches.flat())].slice(0, MAX_STATIONS).map((station) => {
      const now = counts.data.stations.find(
        (it) => it.station_id === station.station_id && it.is_installed,
      );
      return {
        name: shorten(station.name, 60),
        bikes: now?.is_renting
          ? (now.num_vehicles_available ?? now.num_bikes_available ?? null)
          : null,
        docks: now?.is_returning ? (now.num_docks_available ?? null) : 0,
      };
    });
    return { stations, warning };
  },
} satisfies AppSource<Config, Stations>;
