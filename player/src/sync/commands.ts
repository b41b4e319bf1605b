// Runs each command once, though it may arrive by the socket and again by heartbeats, and reports
// how it ended, even across the restart that it asked for.
import type { CommandKind, DeviceCommand } from '@signage/core/device/api';
import { type Client, Refusal } from './client';
import { oneAtATime } from './pacing';

export type CommandRecord = { id: string; state: 'running' | 'done' | 'failed' | 'reported' };

const REMEMBERED = 100;

type Actions = Record<CommandKind, () => unknown>;

export class Commands {
  constructor(
    private readonly client: Client,
    private readonly actions: Actions,
    private records: CommandRecord[],
    private readonly save: (records: CommandRecord[]) => Promise<unknown>,
  ) {
    // Whatever was running when the page last ended has been overtaken by a fresh start.
    for (const record of records) if (record.state === 'running') record.state = 'done';
  }

  async run({ id, kind }: DeviceCommand): Promise<void> {
    if (this.records.some((record) => record.id === id)) return;
    const record: CommandRecord = { id, state: 'running' };
    this.records = [...this.records.slice(1 - REMEMBERED), record];
    try {
      // A restart that cannot be recorded would run again after itself, so it fails instead.
      await this.save(this.records);
      await this.actions[kind]();
      if (kind === 'restart') return;
      record.state = 'done';
    } catch {
      record.state = 'failed';
    }
    await this.report();
  }

  /** What cannot be reported now waits for the next call. */
  readonly report = oneAtATime(async () => {
    for (const record of this.records) {
      const { id, state } = record;
      if (state !== 'done' && state !== 'failed') continue;
      const heard = await this.client
        .request(
          'finishCommand',
          { params: { id }, body: { state } },
          async (r) => r.status === 204,
        )
        // The server itself says that it no longer waits for this one.
        .catch((error) => error instanceof Refusal && !!error.code && error.status < 429);
      if (!heard) return;
      record.state = 'reported';
      await this.save(this.records).catch(() => undefined);
    }
  });
}
