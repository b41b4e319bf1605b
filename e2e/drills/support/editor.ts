// An editor who saves playlists, assigns them and adds tags, and remembers what was acknowledged.
import { setTimeout as sleep } from 'node:timers/promises';
import { playlistRoutes } from '@signage/core/playlists/api';
import { screenRoutes } from '@signage/core/screens/api';
import { tagRoutes } from '@signage/core/tags/api';
import { expect } from 'vitest';
import type { Client } from '../../../server/testing/client';
import type { Crew } from './crew';
import { diceFor } from './plan';
import type { Paired } from './shop';

export type Editor = Awaited<ReturnType<typeof hireEditor>>;
type Draft = { name: string; assetIds: string[] };

/** A value that only this editor writes. It is read before each write, which would hide a loss. */
function watched<T>(crew: Crew, acknowledged: T, read: () => Promise<T>) {
  let unanswered: T[] = [];
  async function check(): Promise<T> {
    const stored = await read();
    expect([acknowledged, ...unanswered], 'an acknowledged write').toContainEqual(stored);
    return stored;
  }
  return {
    check,
    write: (value: T, send: () => Promise<unknown>) =>
      crew.persist(async () => {
        await check();
        unanswered.push(value);
        crew.mark('saving');
        await send();
        [acknowledged, unanswered] = [value, []];
        crew.mark('saved');
      }),
  };
}

async function addPlaylist(api: Client, crew: Crew, name: string) {
  const created = await api.call(playlistRoutes.create, { body: { name } });
  const params = { id: created.id };
  let { version } = created;
  const stored = watched<Draft>(crew, { name, assetIds: [] }, async () => {
    const playlist = await api.call(playlistRoutes.get, { params });
    version = playlist.version;
    return { name: playlist.name, assetIds: playlist.items.map((item) => item.item_id) };
  });
  const save = (draft: Draft) =>
    stored.write(draft, () => {
      const items = draft.assetIds.map((item_id) => ({ item_type: 'asset' as const, item_id }));
      return api.call(playlistRoutes.save, { params, body: { name: draft.name, version, items } });
    });
  return { id: created.id, check: stored.check, save };
}

export async function hireEditor(
  api: Client,
  crew: Crew,
  name: string,
  screens: Paired[],
  library: string[],
) {
  const dice = diceFor(name);
  const playlists = [await addPlaylist(api, crew, name), await addPlaylist(api, crew, name)];
  const tags = new Map<string, string>();
  let serial = 0;

  const assigned = watched<string | null>(crew, null, async () => {
    const params = { id: dice.pick(screens).id };
    return (await api.call(screenRoutes.get, { params })).assigned_id;
  });
  function assign() {
    const set = { assigned_type: 'playlist', assigned_id: dice.pick(playlists).id } as const;
    const body = { screen_ids: screens.map(({ id }) => id), set };
    return assigned.write(set.assigned_id, () => api.call(screenRoutes.bulk, { body }));
  }
  function save() {
    const assetIds = Array.from({ length: dice.between(1, 20) }, () => dice.pick(library));
    return dice.pick(playlists).save({ name: `${name} ${serial++}`, assetIds });
  }
  const addTag = () =>
    crew.persist(async () => {
      const body = { name: `${name} ${serial++}` };
      crew.mark('saving');
      tags.set((await api.call(tagRoutes.create, { body })).id, body.name);
      crew.mark('saved');
    });

  await assign();
  crew.repeat(async () => {
    await dice.pick([save, save, assign, addTag])();
    // Each change makes all of its screens fetch it, so larger fleets get longer to do that.
    await sleep(dice.between(50, 250 + 5 * screens.length));
  });

  return {
    async expectNothingLost() {
      for (const { check } of [...playlists, assigned]) await check();
      for (const [id, tag] of tags) {
        expect(await api.call(tagRoutes.get, { params: { id } })).toMatchObject({ name: tag });
      }
    },
    async expectContentOnPlayers() {
      const id = await assigned.check();
      const draft = await playlists.find((playlist) => playlist.id === id)!.check();
      const held = ({ player }: Paired) => {
        const { assigned_id, content } = player.manifest!;
        const programme = player.programmes.get(content[assigned_id ?? '']?.hash ?? '');
        const assetIds = programme?.slots.map((slot) => slot.content.id);
        return { id: assigned_id, name: programme?.name, assetIds };
      };
      await expect.poll(() => screens.map(held)).toEqual(screens.map(() => ({ id, ...draft })));
    },
  };
}
