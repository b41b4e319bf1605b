// The last good data of each app, kept fresh while online and kept as it is while not.
import { type AppContent, type Programme, leavesOf } from '@signage/core/content/programme';
import { lookOf } from '../playback/steps';
import type { Client } from '../sync/client';
import type { Database, FeedRecord } from './database';

/** How often data is fetched for content that is not on show. */
const WAITING_REFRESH_S = 900;
/** A camera's picture changes every few seconds, which would wear out a memory card. */
const SAVE_EVERY_MS = 300_000;

export function appsIn(programme: Programme): AppContent[] {
  const apps = programme.slots.flatMap(leavesOf).filter((leaf) => leaf.kind === 'app');
  return [...new Map(apps.map((app) => [app.id, app])).values()];
}

// Asked each second, of every programme.
const feedLists = new WeakMap<Programme, AppContent[]>();

function feedsIn(programme: Programme): AppContent[] {
  const feeds =
    feedLists.get(programme) ?? appsIn(programme).filter((app) => app.refresh_s !== null);
  feedLists.set(programme, feeds);
  return feeds;
}

export class Feeds {
  private readonly askedAt = new Map<string, number>();
  private readonly savedAt = new Map<string, number>();

  private constructor(
    private readonly db: Database,
    private readonly client: Client,
    readonly records: Map<string, FeedRecord>,
  ) {}

  static async open(db: Database, client: Client): Promise<Feeds> {
    const records = await db.getAll('feeds');
    return new Feeds(db, client, new Map(records.map((record) => [record.id, record])));
  }

  /** Asks for all of a new programme's data, and waits for that which its views cannot yet draw. */
  async prepare(programme: Programme): Promise<void> {
    await Promise.all(
      feedsIn(programme).map((app) => {
        this.savedAt.delete(app.id);
        const known = this.records.get(app.id)?.look === lookOf(app);
        const fetched = this.fetch(app);
        return known ? undefined : fetched;
      }),
    );
  }

  refreshDue(needed: Programme[], onShow: Programme | null): void {
    const now = performance.now();
    for (const programme of needed) {
      const least_s = programme.id === onShow?.id ? 0 : WAITING_REFRESH_S;
      for (const app of feedsIn(programme)) {
        const age_s = (now - (this.askedAt.get(app.id) ?? -Infinity)) / 1000;
        if (age_s >= Math.max(least_s, app.refresh_s ?? 0)) void this.fetch(app);
      }
    }
  }

  makeAllDue(): void {
    this.askedAt.clear();
  }

  async keepOnly(needed: Programme[]): Promise<void> {
    const ids = new Set(needed.flatMap(feedsIn).map((app) => app.id));
    for (const id of [...this.records.keys()].filter((each) => !ids.has(each))) {
      for (const map of [this.records, this.askedAt, this.savedAt]) map.delete(id);
      await this.db.delete('feeds', id);
    }
  }

  private async fetch(app: AppContent): Promise<void> {
    const { id } = app;
    const asked = performance.now();
    this.askedAt.set(id, asked);
    try {
      const answer = await this.client.call('appData', { params: { id } });
      if (!answer.fetched_at) return;
      const record = { ...answer, id, look: lookOf(app) };
      this.records.set(id, record);
      if (asked - (this.savedAt.get(id) ?? -Infinity) < SAVE_EVERY_MS) return;
      this.savedAt.set(id, asked);
      await this.db.put('feeds', record);
    } catch {
      // The view shows the data that it has, with its age. A feed that is down is no screen's fault.
    }
  }
}
