// Brings the library up to the newest manifest. Work is done in passes, each starting from what is
// stored, so a pass can be cut short at any point: by a newer manifest, a failure or a power cut.
import { type MediaFile, type Programme, filesOf, leavesOf } from '@signage/core/content/programme';
import type { Heartbeat } from '@signage/core/device/api';
import type { ManifestProgramme, PairedManifest } from '@signage/core/device/manifest';
import { playingAt } from '@signage/core/schedules/engine';
import { type Client, NOT_OUR_SERVER } from '../sync/client';
import { reasonOf } from '../sync/faults';
import { Alarm, backoff, oneAtATime } from '../sync/pacing';
import { download, isStorageFull } from './download';
import { type Feeds, appsIn } from './feeds';
import type { Files } from './files';
import type { Library } from './library';
import { idsIn } from './planInUse';

/** Passes in a row that fail and gain nothing before it counts as a fault. */
const FAILING = 3;
const IDS_PER_QUESTION = 10_000;

export type StockerParts = {
  client: Client;
  library: Library;
  files: Files;
  feeds: Feeds;
  now: () => number;
  /** Resolves once the code of the apps' views can be loaded offline. */
  keepViews: () => Promise<void>;
  onChange: () => void;
};

const sum = (numbers: number[]): number => numbers.reduce((total, each) => total + each, 0);

export class Stocker {
  /** Why the cache is not as it should be; empty while downloads are merely under way. */
  errors: string[] = [];
  /** By hash: the files that were missing when the present download began. */
  private batch = new Map<string, MediaFile>();
  private failures = 0;
  private pass = new AbortController();
  private readonly checked = new Set<string>();
  private readonly retry = new Alarm(() => this.run());

  constructor(private readonly parts: StockerParts) {}

  get progress(): NonNullable<Heartbeat['download']> | null {
    const batch = [...this.batch.values()];
    if (batch.length === 0) return null;
    return {
      done_bytes: sum(batch.map((file) => this.parts.files.storedBytes(file))),
      total_bytes: sum(batch.map((file) => file.bytes)),
    };
  }

  receive(manifest: PairedManifest): void {
    this.parts.library.adopt(manifest, this.parts.now());
    this.parts.onChange();
    this.pass.abort();
    void this.run();
  }

  /** Failures while the server was away say nothing about the download. */
  resume(): void {
    this.failures = 0;
    this.errors = [];
    void this.run();
  }

  /** Fetches again those of these files that storage has lost or damaged. */
  async repair(suspects: MediaFile[], evenIfChecked = false): Promise<void> {
    const { files } = this.parts;
    for (const file of suspects) {
      if (!files.has(file) || (this.checked.has(file.hash) && !evenIfChecked)) continue;
      this.checked.add(file.hash);
      if (await files.check(file)) continue;
      this.checked.delete(file.hash);
      void this.run();
    }
  }

  /** Old content plays on during a download, but not once it has been deleted. */
  async dropDeleted(): Promise<void> {
    const { client, library, onChange } = this.parts;
    const ids = [...new Set(library.standIns().flatMap(idsIn))];
    const deleted: string[] = [];
    try {
      while (ids.length > 0) {
        const body = { ids: ids.splice(0, IDS_PER_QUESTION) };
        deleted.push(...(await client.call('deleted', { body })).ids);
      }
      if (deleted.every((id) => library.holdings?.deleted.includes(id))) return;
      library.forget(deleted);
      onChange();
      await library.save();
    } catch {
      // Asked again after the next heartbeat.
    }
  }

  private readonly run = oneAtATime(async () => {
    const manifest = this.parts.library.holdings?.manifest;
    if (!manifest) return;
    this.retry.clear();
    this.pass = new AbortController();
    const { signal } = this.pass;
    const missing = this.missingBytes();
    const { problems, full } = await this.stock(manifest, signal);
    if (signal.aborted) return;

    const gained = this.missingBytes() < missing;
    this.failures = problems.length === 0 ? 0 : gained ? 1 : this.failures + 1;
    this.errors = full || this.failures >= FAILING ? problems : [];
    if (problems.length === 0) this.batch.clear();
    else this.retry.set(backoff(this.failures, full ? 120_000 : 2_000, 900_000));
    this.parts.onChange();
  });

  private async stock(
    manifest: PairedManifest,
    signal: AbortSignal,
  ): Promise<{ problems: string[]; full: boolean }> {
    const { library } = this.parts;
    const outcome = { problems: [] as string[], full: false };
    // One thing that fails holds up nothing else.
    const attempt = async (what: string, job: () => Promise<unknown>): Promise<void> => {
      try {
        if (!signal.aborted) await job();
      } catch (error) {
        const full = isStorageFull(error);
        outcome.full ||= full;
        outcome.problems.push(
          `Cannot ${what}: ${full ? 'the player’s storage is full' : reasonOf(error)}`,
        );
      }
    };
    const adoptIfWhole = (entry: ManifestProgramme): Promise<void> =>
      attempt('download the apps', () => this.adoptIfWhole(manifest, entry, signal));

    for (const entry of this.inOrder(manifest)) {
      await attempt(`download a ${entry.type}`, () => this.fetchProgramme(entry, signal));
      await adoptIfWhole(entry);
    }
    this.planBatch(manifest);
    void this.dropDeleted();
    await attempt('store the schedule', () => this.saveAndEvict(signal));

    const tried = new Set<string>();
    for (const entry of this.inOrder(manifest)) {
      const missing = this.missingOf(entry);
      for (const { name, file } of missing) {
        if (tried.has(file.hash) || outcome.full) continue;
        tried.add(file.hash);
        await attempt(`download “${name}”`, () =>
          download(this.parts.client, this.parts.files, file, signal),
        );
      }
      if (library.isInUse(entry)) continue;
      await adoptIfWhole(entry);
      if (library.isInUse(entry))
        await attempt('store the schedule', () => this.saveAndEvict(signal));
    }
    return outcome;
  }

  /** Takeovers and what should be on show come first; otherwise, whatever will be whole soonest. */
  private inOrder(manifest: PairedManifest): ManifestProgramme[] {
    // A takeover is named outright, since it may start a moment ahead by this player's clock.
    const urgent = [playingAt(manifest, this.parts.now()), ...manifest.takeovers].map(
      (each) => each.content_id,
    );
    return Object.values(manifest.content)
      .map((entry) => {
        const bytes = sum(this.missingOf(entry).map(({ file }) => file.bytes));
        return { entry, urgency: urgent.lastIndexOf(entry.id), bytes };
      })
      .sort((a, b) => b.urgency - a.urgency || a.bytes - b.bytes)
      .map(({ entry }) => entry);
  }

  private missingOf({ hash }: ManifestProgramme): { name: string; file: MediaFile }[] {
    const { library, files } = this.parts;
    return (library.programmes.get(hash)?.slots ?? [])
      .flatMap(leavesOf)
      .flatMap((leaf) =>
        leaf.kind === 'app' ? [] : leaf.files.map((file) => ({ name: leaf.name, file })),
      )
      .filter(({ file }) => !files.has(file));
  }

  private missingBytes(): number {
    const { library, files } = this.parts;
    return sum(library.neededFiles().map((file) => file.bytes - files.storedBytes(file)));
  }

  private planBatch(manifest: PairedManifest): void {
    const { library, files, onChange } = this.parts;
    const wanted = Object.values(manifest.content)
      .flatMap(({ hash }) => library.programmes.get(hash) ?? [])
      .flatMap(filesOf)
      .filter((file) => !files.has(file) || this.batch.has(file.hash));
    this.batch = new Map(wanted.map((file) => [file.hash, file]));
    onChange();
  }

  private async fetchProgramme(
    { type, id, hash }: ManifestProgramme,
    signal: AbortSignal,
  ): Promise<void> {
    const { client, library } = this.parts;
    if (library.programmes.has(hash)) return;
    const programme: Programme = await client.call(
      'programme',
      { params: { type, id, hash } },
      { signal },
    );
    if (programme.id !== id) throw new Error(NOT_OUR_SERVER);
    library.programmes.set(hash, programme);
  }

  private async adoptIfWhole(
    manifest: PairedManifest,
    entry: ManifestProgramme,
    signal: AbortSignal,
  ): Promise<void> {
    const { library, feeds, keepViews, now, onChange } = this.parts;
    const programme = library.programmes.get(entry.hash);
    if (!programme || library.isInUse(entry) || this.missingOf(entry).length > 0) return;
    if (appsIn(programme).length > 0)
      await unlessAborted(signal, Promise.all([keepViews(), feeds.prepare(programme)]));
    if (signal.aborted) return;
    library.adopt(manifest, now(), entry);
    onChange();
  }

  /** In this order, so that the stored plan never names a file that has gone. */
  private async saveAndEvict(signal: AbortSignal): Promise<void> {
    const { library, files, feeds } = this.parts;
    try {
      await library.save();
    } finally {
      // Even so after a failed save, which may have failed for want of this room.
      await files.keepOnly(new Set(library.neededFiles().map((file) => file.hash)), signal);
      await feeds.keepOnly(library.needed());
    }
  }
}

function unlessAborted(signal: AbortSignal, work: Promise<unknown>): Promise<unknown> {
  return Promise.race([work, new Promise((resolve) => signal.addEventListener('abort', resolve))]);
}
