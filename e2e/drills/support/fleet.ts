// Players at work, each with the alerts that it has earned. Most are steady, some flap, some go dark.
import { setTimeout as sleep } from 'node:timers/promises';
import { deviceRoutes } from '@signage/core/device/api';
import { screenRoutes } from '@signage/core/screens/api';
import { OFFLINE_AFTER_MS } from '@signage/core/screens/status';
import { expect } from 'vitest';
import { eachOf } from '../../../bench/src/measure';
import { RefusedError } from '../../../server/src/demo/client';
import { everyPage } from '../../../server/testing/tallies';
import { isOutage, type Crew } from './crew';
import { SIZE, diceFor } from './plan';
import type { Paired, Shop } from './shop';
import { advanceClock } from './site';

const FLAPPING = 4;
const DARK = 3;

/** A programme that was saved again between a player's two requests is gone. It is told again. */
const isRace = (error: unknown) => error instanceof RefusedError && error.status === 404;

export async function pairFleet(shop: Shop, crew: Crew) {
  const { api } = shop;
  async function pair(place: string, count: number) {
    const location = await shop.addLocation(place);
    const paired: Paired[] = [];
    await eachOf([...Array(count).keys()], async (index) => {
      paired[index] = await shop.pair(`${place} ${index}`, location);
    });
    return paired;
  }
  const steady = await pair('Steady', SIZE.players - FLAPPING - DARK);
  const flapping = await pair('Flapping', FLAPPING);
  const dark = await pair('Dark', DARK);
  const all = [...steady, ...flapping, ...dark];
  const earned = Object.fromEntries(all.map(({ id }) => [id, ['online']]));
  const persist = (work: () => Promise<void>) =>
    crew.persist(() => work().catch((error) => isRace(error) || Promise.reject(error)));
  const beat = ({ player }: Paired) => persist(() => player.beat());

  const dice = diceFor('fleet');
  for (const screen of steady) {
    let retry: NodeJS.Timeout | undefined;
    // As a real player does, it tries again soon.
    screen.player.on('failure', (error) => {
      if (!isRace(error) && !isOutage(error)) return crew.fail(error);
      retry ??= setTimeout(
        () => {
          retry = undefined;
          screen.player.beat().catch((again) => screen.player.emit('failure', again));
        },
        dice.between(2000, 5000),
      ).unref();
    });
    screen.player.connect();
    screen.player.keepBeating();
  }

  // These have no socket and send one heartbeat at a time, so their alerts are known exactly.
  for (const screen of flapping) {
    const own = diceFor(`flapping ${flapping.indexOf(screen)}`);
    const history = earned[screen.id]!;
    screen.player.follows = false;
    crew.repeat(async () => {
      const failing = history.at(-1) === 'online';
      screen.player.fault = failing ? { storage_free_mb: 100 } : {};
      await beat(screen);
      history.push(failing ? 'attention' : 'online');
      // Ten minutes on replaced content would be a reason for attention too, and end the flapping.
      await persist(() => screen.player.sync());
      await sleep(own.between(200, 1500));
    });
  }

  /** A retry of a post keeps its id, so two ids would be two notices. */
  const toldOfDark = (event: string) =>
    [...new Map(shop.posts.map((post) => [post.id, post])).values()]
      .filter((post) => post.event === event)
      .flatMap((post) => post.screens.map(({ id }) => id))
      .filter((id) => dark.some((screen) => screen.id === id))
      .sort();
  const darkIds = dark.map(({ id }) => id).sort();

  return {
    all,
    steady,
    /** Five minutes pass, in which all but the dark ones are heard from. */
    async passFiveMinutes() {
      // Not `beat`, which goes on fetching for as long as the editors go on changing things.
      const report = ({ player }: Paired) =>
        crew.persist(() =>
          player.client.call(deviceRoutes.heartbeat, { body: player.heartbeat()! }),
        );
      // A flapping one keeps its own pace, and its next answer may be to a heartbeat sent earlier.
      const flapTwice = ({ id }: Paired) =>
        expect.poll(() => earned[id]!.length).toBeGreaterThan(earned[id]!.length + 1);
      for (let part = 0; part < 3; part++) {
        await Promise.all([eachOf(steady, report), ...flapping.map(flapTwice)]);
        advanceClock(OFFLINE_AFTER_MS / 3);
      }
      await eachOf(steady, report);
      await crew.persist(shop.signIn);
    },
    async expectAllConnected() {
      const connected = async () => {
        const screens = await everyPage((query) => api.call(screenRoutes.list, { query }));
        return screens.filter((screen) => screen.connected).length;
      };
      await expect.poll(connected).toBe(steady.length);
    },
    /** Call it once the crew has finished. */
    async expectExactAlerts() {
      await expect.poll(() => toldOfDark('screens.offline')).toEqual(darkIds);
      for (const { id } of dark) earned[id]!.push('offline', 'online');
      for (const screen of [...dark, ...flapping]) {
        screen.player.follows = true;
        await beat(screen);
      }
      await expect.poll(() => toldOfDark('screens.online')).toEqual(darkIds);
      expect(toldOfDark('screens.offline')).toEqual(darkIds);
      expect(await shop.histories()).toEqual(earned);
      return Object.values(earned).flat().length;
    },
  };
}
