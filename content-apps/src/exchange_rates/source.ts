// Rates services agree on the shape, `{base, date, rates}`, but not on the names.
import { z } from 'zod';
import { SourceError, type AppSource } from '../contract';
import { bodyJson, unixSeconds } from '../formats/text';
import type { Config } from './app';

export type Rates = { base: string; date: string; rates: { code: string; rate: number }[] };

const table = z.record(z.string(), z.union([z.number(), z.string(), z.null()])).optional();
const currency = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/)
  .optional();
const answer = z.object({
  base: currency,
  base_code: currency,
  date: z.string().optional(),
  timestamp: unixSeconds.optional(),
  time_last_update_unix: unixSeconds.optional(),
  rates: table,
  conversion_rates: table,
});

export default {
  async load(config, context) {
    const json = bodyJson(
      await context.fetch(config.url, 'application/json'),
      answer,
      'exchange rates',
    );
    const own = json.base ?? json.base_code;
    const listed = json.rates ?? json.conversion_rates;
    if (!own || !listed) throw new SourceError('This address gives no “base” and “rates”');
    const stamp = json.timestamp ?? json.time_last_update_unix;
    const date = (json.date ?? (stamp ? new Date(stamp * 1000).toISOString() : '')).slice(0, 10);
    if (!z.iso.date().safeParse(date).success) {
      throw new SourceError('These rates have no “date” such as 2027-02-14');
    }
    const rateOf = (code: string) => {
      const rate = code === own ? 1 : Number(listed[code] ?? listed[code.toLowerCase()]);
      if (rate > 0) return rate;
      throw new SourceError(`This address has no rate for ${code}`);
    };
    const base = config.base ?? own;
    return {
      base,
      date,
      rates: config.currencies.map((code) => ({ code, rate: rateOf(code) / rateOf(base) })),
    };
  },
} satisfies AppSource<Config, Rates>;
