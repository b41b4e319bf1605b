// Picking files in the app, and finding its tiles.
import { createHash, randomBytes } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { assetRoutes } from '@signage/core/media/api';
import type { Page } from 'playwright-core';
import { afterAll } from 'vitest';
import { FIXTURES, fixture, paddingHeader } from '../../server/testing/mediaSamples';
import { tap } from '../support/app';
import type { Account } from '../support/server';

export const MB = 1024 * 1024;

const folder = mkdtempSync(join(tmpdir(), 'picked-'));
afterAll(() => rmSync(folder, { recursive: true }));

export const sample = (name: string) => join(FIXTURES, 'everyday', name);
export const sha256 = (data: Buffer) => createHash('sha256').update(data).digest('hex');

export function onDisk(name: string, data: Buffer) {
  const path = join(folder, name);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, data);
  return path;
}

/** A real video, padded with noise so that any misplaced byte changes its checksum. */
export function videoOf(bytes: number) {
  const video = fixture('one-second.mp4');
  const padding = bytes - video.length;
  return Buffer.concat([video, paddingHeader(padding), randomBytes(padding - 8)]);
}

export async function pick(page: Page, paths: string[], button = 'Upload') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  await chooser.setFiles(paths);
}

/** Drops real files and folders, as a file manager does. */
export async function drop(page: Page, files: string[]) {
  const devtools = await page.context().newCDPSession(page);
  const data = { items: [], files, dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
    await devtools.send('Input.dispatchDragEvent', { type, x: 150, y: 400, data });
  }
}

export async function assetsOf(owner: Account) {
  return (await owner.call(assetRoutes.list, { query: { sort: 'oldest' } })).items;
}

export async function statesOf(owner: Account) {
  return (await assetsOf(owner)).map(({ state }) => state);
}

export const check = (page: Page, name: string) =>
  page.getByRole('checkbox', { name }).last().tap();
