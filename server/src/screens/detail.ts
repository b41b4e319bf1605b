// One screen with its tags, its recent errors and what it is showing.
import type { ScreenDetail } from '@signage/core/screens/screen';
import { sql } from 'drizzle-orm';
import { reader } from '../platform/database/reader';
import { found } from '../platform/errors';
import type { Services } from '../platform/services';
import { tags } from '../tags/tables';
import { playingOn } from './playing';
import { screens } from './tables';
import { screenFields, screenJoins, withProblem } from './view';

const readDetail = reader({
  ...screenFields,
  org_id: screens.org_id,
  recent_errors: screens.recent_errors,
  tags: sql<ScreenDetail['tags']>`(
    select coalesce(json_agg(json_build_object('id', t.id, 'name', t.name) order by t.folded_name), '[]')
    from ${tags} t where t.id = any(${screens.tag_ids}))`,
});

export async function screenDetail(
  services: Services,
  orgId: string,
  id: string,
): Promise<ScreenDetail> {
  const [rows, playing] = await Promise.all([
    readDetail(
      services.db,
      sql`${screens} ${screenJoins} where ${screens.org_id} = ${orgId} and ${screens.id} = ${id}`,
    ),
    playingOn(services, orgId, [id]),
  ]);
  const screen = withProblem(found(rows, 'Screen'));
  return {
    ...screen,
    pair_code: null,
    tag_ids: screen.tags.map((tag) => tag.id),
    playing: playing[id] ?? null,
  };
}
