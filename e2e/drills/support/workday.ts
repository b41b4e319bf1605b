// A fleet, three editors and an uploader at work on one organisation, and the checks at the end.
import { setTimeout as sleep } from 'node:timers/promises';
import { beforeEach, test } from 'vitest';
import { expectCountsToMatchLists } from '../../../server/testing/tallies';
import { createCrew, type Moment } from './crew';
import { hireEditor, type Editor } from './editor';
import { pairFleet } from './fleet';
import { diceFor } from './plan';
import { openShop } from './shop';
import { atEnd } from './site';
import { hireUploader } from './uploader';

export type Workday = Awaited<ReturnType<typeof startWorkday>>;

const EDITORS = 3;
const WORST_MOMENTS: Moment[] = ['sending', 'processing', 'saving'];

export async function startWorkday(origin: string) {
  const shop = await openShop(origin);
  const crew = createCrew();
  atEnd(() => crew.fail(new Error('The drill has ended')));
  const fleet = await pairFleet(shop, crew);
  const uploader = await hireUploader(shop.api, crew);
  const editors: Editor[] = [];
  for (let index = 0; index < EDITORS; index++) {
    const screens = fleet.all.filter((_, at) => at % EDITORS === index);
    editors.push(await hireEditor(shop.api, crew, `Editor ${index}`, screens, uploader.library));
  }

  const dice = diceFor('faults');
  let turn = 0;
  return {
    shop,
    crew,
    fleet,
    uploader,
    editors,
    /** Lets some work through, then stops in the middle of an upload, a job and a save in turn. */
    async worstMoment() {
      // On a slow machine, a series of kills outlasts an access token.
      await crew.persist(shop.signIn);
      await crew.after(dice.between(2, 6), 'saved');
      await crew.after(1, WORST_MOMENTS[turn++ % WORST_MOMENTS.length]!);
      await sleep(dice.between(0, 30));
    },
    async expectRecovery() {
      await crew.after(5, 'saved');
      await crew.after(1, 'uploaded');
    },
  };
}

/** Declares the closing tests. `workday` is undefined until the file has begun one. */
export function checkOutcome(workday: () => Workday): void {
  // An access token does not last a whole run.
  beforeEach(() => workday()?.crew.persist(workday().shop.signIn));

  test('no acknowledged write was lost', async () => {
    const { crew, editors, uploader } = workday();
    await crew.finish();
    for (const worker of [...editors, uploader]) await worker.expectNothingLost();
    console.log(`${crew.counts.saved} saves and ${crew.counts.uploaded} uploads were acknowledged`);
  });

  test('no alert was doubled or missed', async () => {
    console.log(`${await workday().fleet.expectExactAlerts()} alerts were due and written`);
  });

  test('every count matches its list', () => expectCountsToMatchLists(workday().shop.api));

  test('every player ends connected, and on the right content', async () => {
    const { editors, fleet, crew } = workday();
    for (const editor of editors) await editor.expectContentOnPlayers();
    await fleet.expectAllConnected();
    await crew.finish();
  });
}
