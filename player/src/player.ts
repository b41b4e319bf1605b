// One running player: joins the link to the server, the cache and playback.
import { type Programme, leavesOf } from '@signage/core/content/programme';
import type { Manifest } from '@signage/core/device/manifest';
import { localDate } from '@signage/core/schedules/wallClock';
import { type Database, freeMegabytes, readNote, wipe, writeNote } from './cache/database';
import { Feeds } from './cache/feeds';
import { Files } from './cache/files';
import { Library } from './cache/library';
import { Stocker } from './cache/stocker';
import { deviceDetails } from './kiosk/details';
import { checkForUpdate, keepViews } from './kiosk/release';
import { restart } from './kiosk/restart';
import { Director } from './playback/director';
import { everySecond } from './playback/everySecond';
import type { Host, Leaf } from './playback/host';
import { lookOf } from './playback/steps';
import { Client } from './sync/client';
import { Clock, knownZone } from './sync/clock';
import { type CommandRecord, Commands } from './sync/commands';
import { Faults, reportable } from './sync/faults';
import { Link, type Report } from './sync/link';
import { Alarm, oneAtATime } from './sync/pacing';

const IDENTIFY_MS = 10_000;
const CRASH_REPORT_MS = 600_000;
/** Content that failed and has had no turn since is given the benefit of the doubt. */
const FAULT_REPORT_MS = 86_400_000;
const CLOCK_SAVE_S = 60;

/** Each page of a document fails or plays by itself. */
const faultKeys = (leaf: Leaf): string[] =>
  leaf.kind === 'app' ? [lookOf(leaf)] : leaf.files.map((file) => file.hash);

type Stored = {
  db: Database;
  client: Client;
  clock: Clock;
  library: Library;
  files: Files;
  feeds: Feeds;
  records: CommandRecord[];
};

export class Player {
  readonly director = new Director(() => this.changed());
  readonly host: Host;
  readonly link: Link;
  readonly stocker: Stocker;
  identifying = false;
  private readonly contentFaults = new Faults(() => this.changed());
  private readonly ownFaults = new Faults(() => this.changed());
  private readonly commands: Commands;
  private programme: Programme | null = null;
  private readonly identified = new Alarm(() => this.identify(false));

  static async open(db: Database, token: string, draw: (player: Player) => void): Promise<Player> {
    let revoked: Promise<void> | undefined;
    const client = new Client(token, () => (revoked ??= wipe(db).finally(restart)));
    const [clock, records = [], library, files, feeds] = await Promise.all([
      readNote(db, 'clock'),
      readNote(db, 'commands'),
      Library.open(db),
      Files.open(db),
      Feeds.open(db, client),
    ]);
    return new Player(
      { db, client, clock: new Clock(clock), library, files, feeds, records },
      draw,
    );
  }

  private constructor(
    private readonly stored: Stored,
    private readonly draw: (player: Player) => void,
  ) {
    const { db, client, clock, library, files, feeds, records } = stored;
    const { now } = clock;
    this.stocker = new Stocker({
      client,
      library,
      files,
      feeds,
      now,
      keepViews,
      onChange: () => this.onStock(),
    });
    this.commands = new Commands(
      client,
      { restart, refresh: () => this.refresh(), identify: () => this.identify(true) },
      records,
      (all) => writeNote(db, 'commands', all),
    );
    this.link = new Link(
      client,
      clock,
      {
        report: () => this.report(),
        freeMb: freeMegabytes,
        onManifest: (manifest) => this.onManifest(manifest),
        onCommand: (command) => void this.commands.run(command),
        onContact: (returned) => this.onContact(returned),
        onSocket: checkForUpdate,
      },
      library.holdings?.manifest ?? null,
    );
    this.host = {
      async openFile(file) {
        const url = URL.createObjectURL(await files.read(file));
        return { url, close: () => URL.revokeObjectURL(url) };
      },
      appData: (id) => feeds.records.get(id),
      now,
      timeZone: () => library.holdings?.manifest.time_zone ?? 'UTC',
      online: () => this.link.online !== false,
      patience_s: 5,
      report: (leaf, problem) => this.onPlayed(leaf, problem),
    };
  }

  start(): void {
    const { clock, library, feeds } = this.stored;
    let seconds = 0;
    this.play();
    this.link.start();
    // Rules start on whole minutes, and a clock that is corrected can jump anywhere.
    everySecond(clock.now, () => {
      this.play();
      if (this.link.online) feeds.refreshDue(library.needed(), this.programme);
      if ((seconds += 1) % CLOCK_SAVE_S === 0) this.saveClock();
    });
  }

  noteCrash(message: string): void {
    this.ownFaults.set('crash', message, CRASH_REPORT_MS);
  }

  /** Gathers all that one event changed. It may have come while Preact was drawing. */
  private readonly changed = oneAtATime(async () => {
    this.draw(this);
    this.link.reportNews();
  });

  private play(): void {
    const now = this.host.now();
    this.programme = this.stored.library.programmeAt(now);
    this.director.play(this.programme, localDate(now, this.host.timeZone()));
  }

  private report(): Report {
    const { holdings, savedVersion } = this.stored.library;
    const { shown } = this.director.scene;
    const { errors, progress } = this.stocker;
    return {
      ...deviceDetails(holdings?.manifest.rotation ?? 0),
      playing_item_id: shown?.step?.slot.id ?? null,
      playing_source_id: shown?.step?.content.id ?? null,
      playing_content_id: shown?.programme_id ?? null,
      manifest_version: savedVersion,
      download: progress,
      cache_ok: errors.length === 0,
      errors: reportable([...errors, ...this.ownFaults.messages, ...this.contentFaults.messages]),
    };
  }

  private onManifest(manifest: Manifest): void {
    if (manifest.state === 'paired') {
      const time_zone = knownZone(manifest.time_zone);
      const problem = `This browser does not know ${manifest.time_zone}, so it uses ${time_zone}`;
      this.ownFaults.set('zone', time_zone === manifest.time_zone ? null : problem);
      this.stocker.receive({ ...manifest, time_zone });
    }
    void this.changed();
  }

  private onStock(): void {
    const leaves = this.stored.library.needed().flatMap(({ slots }) => slots.flatMap(leavesOf));
    this.contentFaults.keepOnly(new Set(leaves.flatMap(faultKeys)));
    this.play();
    void this.changed();
  }

  private onContact(returned: boolean): void {
    void this.changed();
    if (!this.link.online) return;
    if (returned) {
      this.stocker.resume();
      this.stored.feeds.makeAllDue();
      checkForUpdate();
    }
    this.play();
    this.saveClock();
    void this.commands.report();
    void this.stocker.dropDeleted();
  }

  private onPlayed(leaf: Leaf, problem: string | null): void {
    const [key = ''] = faultKeys(leaf);
    this.contentFaults.set(key, problem && `“${leaf.name}” ${problem}`, FAULT_REPORT_MS);
    if (problem && leaf.kind !== 'app') void this.stocker.repair(leaf.files);
  }

  private saveClock(): void {
    const { db, clock } = this.stored;
    // Full storage is reported by the download that filled it.
    writeNote(db, 'clock', clock.state).catch(() => undefined);
  }

  private async refresh(): Promise<void> {
    await this.link.refetch();
    this.stored.feeds.makeAllDue();
    checkForUpdate();
    void this.stocker.repair(this.stored.library.neededFiles(), true);
  }

  private identify(on: boolean): void {
    this.identifying = on;
    if (on) this.identified.set(IDENTIFY_MS);
    void this.changed();
  }
}
