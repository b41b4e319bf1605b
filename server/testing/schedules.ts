// Content and rules for tests of what plays when.
import { playlistRoutes } from '@signage/core/playlists/api';
import { ruleRoutes } from '@signage/core/schedules/api';
import type { RuleInput } from '@signage/core/schedules/rule';
import { solidImage, uploadAsset } from './media';
import type { Account } from './server';

const pictures = new WeakMap<Account, ReturnType<typeof uploadAsset>>();

/** A playlist of one picture, as the two fields by which rules and takeovers name it. */
export async function addContent(editor: Account, name: string, { empty = false } = {}) {
  const picture = pictures.get(editor) ?? uploadAsset(editor, await solidImage('teal'));
  pictures.set(editor, picture);
  const items = empty ? [] : [{ item_type: 'asset' as const, item_id: (await picture).id }];
  const { id } = await editor.call(playlistRoutes.create, { body: { name, items } });
  return { content_type: 'playlist' as const, content_id: id };
}

type RuleFields = Partial<RuleInput> & Pick<RuleInput, 'content_type' | 'content_id'>;

/** All day, every day, on every screen, unless the fields say otherwise. */
export const ruleOf = (fields: RuleFields) => ({
  target_type: 'organization' as const,
  start_date: '2020-01-01',
  start_time: '00:00',
  end_time: '24:00',
  ...fields,
});

export const addRule = (editor: Account, fields: RuleFields) =>
  editor.call(ruleRoutes.create, { body: ruleOf(fields) });

export const on = (target_type: RuleInput['target_type'], target_id: string) => ({
  target_type,
  target_id,
});

export const hours = (start_time: string, end_time: string) => ({ start_time, end_time });
