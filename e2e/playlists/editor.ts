// Playlists to edit, and how to read their rows.
import { playlistRoutes } from '@signage/core/playlists/api';
import type { Page } from 'playwright-core';
import { solidImage, uploadAsset } from '../../server/testing/media';
import type { Account } from '../support/server';

const COLOURS = ['tomato', 'seagreen', 'steelblue', 'goldenrod', 'orchid'];

export async function addImages(owner: Account, names: string[]) {
  const assets = [];
  for (const [index, name] of names.entries())
    assets.push(await uploadAsset(owner, await solidImage(COLOURS[index % 5], `${name}.png`)));
  return assets;
}

export function addPlaylist(owner: Account, name: string, assets, durationOf = (_) => 10) {
  const items = assets.map(({ id }, index) => ({
    item_type: 'asset',
    item_id: id,
    duration_s: durationOf(index),
  }));
  return owner.call(playlistRoutes.create, { body: { name, items } });
}

export const fetchPlaylist = (owner: Account, { id }) =>
  owner.call(playlistRoutes.get, { params: { id } });

export const rowsOf = (app: Page) => app.getByTestId('playlist-item').filter({ visible: true });

/** The first letter of each row's name. */
export async function lettersOn(app: Page) {
  const texts = await rowsOf(app).allInnerTexts();
  return texts.map((text) => /(\w)\.png/.exec(text)?.[1]).join('');
}
