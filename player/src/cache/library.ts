// What the player holds and may play: the newest manifest, the plan in use and their programmes.
import { type MediaFile, type Programme, filesOf } from '@signage/core/content/programme';
import type { ManifestProgramme, PairedManifest, Plan } from '@signage/core/device/manifest';
import { type Database, type Holdings, readNote } from './database';
import { planInUse, programmeIdAt, withoutDeleted } from './planInUse';

export class Library {
  /** The newest manifest that would play whole after a power cut. */
  savedVersion: number | undefined;
  /** By id: the programmes in use, less what has been deleted. */
  private playable = new Map<string, Programme>();
  private playablePlan: Plan | undefined;

  private constructor(
    private readonly db: Database,
    public holdings: Holdings | undefined,
    /** By hash: those in use and those on their way. */
    readonly programmes: Map<string, Programme>,
  ) {
    this.savedVersion = holdings?.version;
    if (holdings) this.hold(holdings);
  }

  static async open(db: Database): Promise<Library> {
    const { store } = db.transaction('programmes');
    const [hashes, programmes] = await Promise.all([store.getAllKeys(), store.getAll()]);
    const byHash = new Map(programmes.map((programme, index) => [hashes[index] ?? '', programme]));
    return new Library(db, await readNote(db, 'holdings'), byHash);
  }

  programmeAt(now: number): Programme | null {
    if (!this.holdings || !this.playablePlan) return null;
    const id = programmeIdAt(this.playablePlan, this.holdings.manifest, now);
    return (id && this.playable.get(id)) || null;
  }

  /** Those in use or on their way. */
  needed(): Programme[] {
    return [...this.neededHashes()].flatMap((hash) => this.programmes.get(hash) ?? []);
  }

  neededFiles(): MediaFile[] {
    return this.needed().flatMap(filesOf);
  }

  /** Those that stand in for something that is still on its way. */
  standIns(): Programme[] {
    const { plan, manifest } = this.holdings ?? {};
    return Object.values(plan?.content ?? {})
      .filter(({ id, hash }) => manifest?.content[id]?.hash !== hash)
      .flatMap(({ hash }) => this.programmes.get(hash) ?? []);
  }

  isInUse({ id, hash }: ManifestProgramme): boolean {
    return this.holdings?.plan.content[id]?.hash === hash;
  }

  /** Puts into use whatever of this manifest is already in use or has `arrived`. */
  adopt(manifest: PairedManifest, now: number, arrived?: ManifestProgramme): void {
    const before = this.holdings;
    const isHeld = (entry: ManifestProgramme): boolean =>
      entry.hash === arrived?.hash || this.isInUse(entry);
    const whole = Object.values(manifest.content).every(isHeld);
    this.hold({
      manifest,
      plan: planInUse(before?.plan, manifest, isHeld, now),
      version: whole ? manifest.version : before?.version,
      deleted: whole ? [] : (before?.deleted ?? []),
    });
  }

  forget(deleted: string[]): void {
    if (this.holdings) this.hold({ ...this.holdings, deleted });
  }

  /** In one transaction, so that a power cut never leaves a plan without its programmes. */
  async save(): Promise<void> {
    const { holdings } = this;
    if (!holdings) return;
    const needed = this.neededHashes();
    for (const hash of this.programmes.keys()) if (!needed.has(hash)) this.programmes.delete(hash);
    const programmes = new Map(this.programmes);
    const tx = this.db.transaction(['notes', 'programmes'], 'readwrite', { durability: 'strict' });
    const store = tx.objectStore('programmes');
    const write = async (): Promise<unknown> => {
      const stored = await store.getAllKeys();
      return Promise.all([
        tx.objectStore('notes').put(holdings, 'holdings'),
        ...stored.filter((hash) => !programmes.has(hash)).map((hash) => store.delete(hash)),
        ...[...programmes]
          .filter(([hash]) => !stored.includes(hash))
          .map(([hash, programme]) => store.put(programme, hash)),
      ]);
    };
    await Promise.all([tx.done, write()]);
    this.savedVersion = holdings.version;
  }

  private neededHashes(): Set<string> {
    const plans = this.holdings ? [this.holdings.plan, this.holdings.manifest] : [];
    return new Set(plans.flatMap((plan) => Object.values(plan.content).map(({ hash }) => hash)));
  }

  private hold(holdings: Holdings): void {
    const deleted = new Set(holdings.deleted);
    const content = { ...holdings.plan.content };
    this.holdings = holdings;
    this.playable = new Map();
    for (const entry of Object.values(content)) {
      const stored = this.programmes.get(entry.hash);
      const programme = stored && deleted.size > 0 ? withoutDeleted(stored, deleted) : stored;
      if (programme) this.playable.set(entry.id, programme);
      if (programme !== stored) content[entry.id] = { ...entry, playable: programme?.slots ?? [] };
    }
    this.playablePlan = { ...holdings.plan, content };
  }
}
