// The conditions behind a view of the library, each in the form that an index answers.
import type { AssetFilter } from '@signage/core/media/api';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { matches, wordsOf } from '../../platform/database/search';
import { assetSearch, assets, placeOfAsset, shortWordsOfAsset } from '../tables';

/** As `placeOfAsset` gives it. Undefined is anywhere. */
export function placeOf(orgId: string, { folder_id }: AssetFilter): string | undefined {
  return folder_id === 'root' ? orgId : folder_id;
}

/** Everything but the search. */
export function filterOf(orgId: string, filter: AssetFilter): SQL | undefined {
  const { state } = filter;
  const place = placeOf(orgId, filter);
  return and(
    eq(assets.org_id, orgId),
    place === undefined ? undefined : eq(placeOfAsset, place),
    // Written out, since the planner must know which it is: nearly every asset is ready.
    state && sql`${assets.state} = ${state}`.inlineParams(),
  );
}

/** Which other letters the trigram index holds depends on the database's locale. */
const TRIGRAM = /[a-z0-9]{3}/;

function pairsIn(word: string): string[] {
  const letters = [...word];
  return letters.length === 1 ? letters : letters.slice(1).map((last, at) => letters[at] + last);
}

/** `test` is cheap to ask of one asset. `among` gives all that match, under the name `assets`. */
export type Search = { test: SQL; among: (where: SQL | undefined) => SQL };

export function searchFor(q: string | undefined): Search | undefined {
  const test = matches(assets.folded_name, q);
  if (!test) return undefined;
  const words = wordsOf(q);
  const lookup = words.some((word) => TRIGRAM.test(word))
    ? test
    : and(
        sql`${shortWordsOfAsset} @> ${sql.param(words.flatMap(pairsIn))}::text[]`,
        matches(sql`(${assets.folded_name} || '')`, q),
      );
  return {
    test,
    // The offset keeps a limit outside from luring the planner into a scan.
    among: (where) =>
      sql`(select * from ${assetSearch} ${assets} where ${and(where, lookup)} offset 0) ${assets}`,
  };
}
