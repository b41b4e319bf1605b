/// <reference lib="dom" />
// Runs a player through hours in seconds, and measures what it holds on to. The benchmark uses it too.
import type { CDPSession, Page } from 'playwright-core';
import sharp from 'sharp';

type Probe = { skip(ms: number): void; timers: Map<number, unknown>; urls: Set<string> };
type Probed = Window & typeof globalThis & { probe: Probe };

/**
 * An init script: a clock that the page itself can skip forward, with a count of timers and object
 * URLs. Playwright's fake clock would cost a round trip, and some of the heap, for each skip.
 */
export const skippableClock = `{
  const timers = new Map();
  const urls = new Set();
  let skipped = 0;
  const after = (owner, name, then) => {
    const real = owner[name].bind(owner);
    owner[name] = (...args) => then(real(...args), ...args);
  };
  after(performance, 'now', (now) => now + skipped);
  after(URL, 'createObjectURL', (url) => (urls.add(url), url));
  after(URL, 'revokeObjectURL', (_, url) => void urls.delete(url));
  after(window, 'setInterval', (id) => (timers.set(id, { due: Infinity }), id));
  after(window, 'clearInterval', (_, id) => void timers.delete(id));
  after(window, 'clearTimeout', (_, id) => void timers.delete(id));
  const realTimeout = setTimeout;
  window.setTimeout = (callback, ms = 0) => {
    const run = () => (clearTimeout(id), callback());
    const id = realTimeout(run, ms);
    timers.set(id, { run, due: performance.now() + ms });
    return id;
  };
  const skip = (ms) => {
    skipped += ms;
    for (const [id, { run, due }] of [...timers]) if (timers.has(id) && due <= performance.now()) run();
  };
  window.probe = { skip, timers, urls };
}`;

/** `heap` is in bytes. `data` is the same without the code that the engine compiles as it warms up. */
export type Held = { heap: number; data: number; elements: number; timers: number; urls: number };

async function dataBytes(devtools: CDPSession): Promise<number> {
  let json = '';
  devtools.on('HeapProfiler.addHeapSnapshotChunk', ({ chunk }) => (json += chunk));
  await devtools.send('HeapProfiler.takeHeapSnapshot');
  const { snapshot, nodes } = JSON.parse(json);
  const fields: string[] = snapshot.meta.node_fields;
  let bytes = 0;
  for (let at = 0; at < nodes.length; at += fields.length) {
    const type = snapshot.meta.node_types[0][nodes[at + fields.indexOf('type')]];
    // Native objects lie outside the heap, and are mostly the debugger's own records.
    if (type !== 'code' && type !== 'native') bytes += nodes[at + fields.indexOf('self_size')];
  }
  return bytes;
}

const tenFrames = (page: Page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 10; frame += 1) await new Promise(requestAnimationFrame);
  });

async function heldBy(page: Page): Promise<Held> {
  // A video is let go a few frames after it has left.
  await tenFrames(page);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('HeapProfiler.collectGarbage');
  const { usedSize } = await devtools.send('Runtime.getHeapUsage');
  // Counts those that have left the page too.
  const { nodes } = await devtools.send('Memory.getDOMCounters');
  const data = await dataBytes(devtools);
  await devtools.detach();
  const counts = await page.evaluate(() => {
    const { timers, urls } = (window as Probed).probe;
    return { timers: timers.size, urls: urls.size };
  });
  return { heap: usedSize, data, elements: nodes, ...counts };
}

/** The mean colours of a screen with no content on it: black, and the page's own backdrop. */
const BLANKS = [
  [0, 0, 0],
  [0, 75, 112],
];

/** Watches the frames that the browser really draws, as many as it will hand over. */
export async function recordFrames(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  const tally = { count: 0, blank: 0 };
  let checked: Promise<unknown> = Promise.resolve();
  async function check(data: string): Promise<void> {
    const mean = await sharp(Buffer.from(data, 'base64'))
      .resize(1, 1, { fit: 'fill' })
      .raw()
      .toBuffer();
    tally.count += 1;
    if (BLANKS.some((rgb) => rgb.every((value, at) => Math.abs(mean[at]! - value) < 12)))
      tally.blank += 1;
  }
  devtools.on('Page.screencastFrame', ({ data, sessionId }) => {
    devtools.send('Page.screencastFrameAck', { sessionId }).catch(() => undefined);
    checked = checked.then(() => check(data));
  });
  // A busy browser may still be drawing the idle image that came before the content.
  await tenFrames(page);
  await devtools.send('Page.startScreencast', { format: 'jpeg', maxWidth: 64, maxHeight: 64 });
  return {
    tally,
    async stop() {
      await devtools.detach();
      await checked;
      return tally;
    },
  };
}

/**
 * Skips to the end of each 3 s item, and waits until the next is uncovered. Counts the changes that
 * showed something not yet decoded.
 */
export function change(page: Page, times: number): Promise<number> {
  return page.evaluate(async (count) => {
    const shown = '[data-role=shown] > *';
    const leaving = '[data-role=leaving]';
    let undecoded = 0;
    for (let turn = 0; turn < count; turn += 1) {
      const before = document.querySelector(shown);
      (window as Probed).probe.skip(3000);
      do await new Promise(requestAnimationFrame);
      while (document.querySelector(shown) === before || document.querySelector(leaving));
      const media = document.querySelector(shown);
      const isImage = media instanceof HTMLImageElement && media.naturalWidth > 0;
      if (!isImage && !(media instanceof HTMLVideoElement && media.videoWidth > 0)) undecoded += 1;
    }
    return undecoded;
  }, times);
}

/** What is held after the first hundred changes and after them all, and what was shown too soon. */
export async function soak(page: Page, changes: number) {
  const frames = await recordFrames(page);
  let undecoded = await change(page, 100);
  const early = await heldBy(page);
  undecoded += await change(page, changes - 100);
  const late = await heldBy(page);
  const { count, blank } = await frames.stop();
  return { early, late, frames: count, blank, undecoded };
}

/** For a player whose network is down: skips a minute after each heartbeat that fails. */
export async function failHeartbeats(page: Page, total: number) {
  const fail = (times: number) =>
    page.evaluate(async (count) => {
      const realFetch = fetch;
      let failed = 0;
      await new Promise<void>((resolve) => {
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = () =>
          failed < count ? (window as Probed).probe.skip(60_000) : resolve();
        window.fetch = (address, init) =>
          realFetch(address, init).finally(() => {
            if (address === '/heartbeats') port2.postMessage((failed += 1));
          });
        port2.postMessage(0);
      });
      window.fetch = realFetch;
    }, times);
  await fail(500);
  const early = await heldBy(page);
  await fail(total - 500);
  return { early, late: await heldBy(page) };
}
