// Keeps in touch with the server: asks for the manifest while pairing, then sends heartbeats.
// Nothing queues up while the server is away, since each try says how things are at that moment.
import type { DeviceCommand, DeviceMessage, Heartbeat } from '@signage/core/device/api';
import type { Manifest } from '@signage/core/device/manifest';
import { HEARTBEAT_MS } from '@signage/core/device/timing';
import { type Client, NOT_OUR_SERVER, readJson } from './client';
import type { Clock } from './clock';
import { Alarm, backoff, oneAtATime } from './pacing';
import { Socket } from './socket';

const PAIRING_POLL_MS = 3_000;
const PAIRING_POLL_WITH_SOCKET_MS = 10_000;
const PROGRESS_MS = 5_000;

/** The part of a heartbeat that comes from playing and caching. */
export type Report = Omit<Heartbeat, 'screen_id' | 'sent_at' | 'storage_free_mb'>;

export type LinkOwner = {
  report: () => Report;
  freeMb: () => Promise<number | null>;
  onManifest: (manifest: Manifest) => void;
  onCommand: (command: DeviceCommand) => void;
  /** After each try. `returned` says that the server answered after it had not. */
  onContact: (returned: boolean) => void;
  /** The socket is up again, which may be the only sign that the server was restarted. */
  onSocket: () => void;
};

/** What the phone should learn at once, without waiting for the next heartbeat. */
function newsIn({ playing_item_id, playing_source_id, download, ...rest }: Report): string {
  return JSON.stringify([rest, Boolean(download)]);
}

export class Link {
  /** Undefined until the first try has ended. */
  online: boolean | undefined;
  private etag: string | null = null;
  private failures = 0;
  private told = '';
  private readonly alarm = new Alarm(() => this.contact());
  private readonly socket: Socket;

  constructor(
    private readonly client: Client,
    private readonly clock: Clock,
    private readonly owner: LinkOwner,
    public manifest: Manifest | null,
  ) {
    const recheck = (): unknown => this.alarm.set(backoff(1, 3_000, 3_000));
    this.socket = new Socket(client.token ?? '', (message) => this.hear(message), recheck);
  }

  start(): void {
    this.socket.open();
    addEventListener('online', this.contact);
    void this.contact();
  }

  reportNews(): void {
    if (!this.online || this.manifest?.state !== 'paired') return;
    if (newsIn(this.owner.report()) !== this.told) void this.contact();
  }

  /** Fetches the manifest even if it seems not to have changed. */
  refetch(): Promise<void> {
    this.etag = null;
    return this.fetchManifest();
  }

  private hear(message: DeviceMessage): void {
    if (message.type === 'command') this.owner.onCommand(message.command);
    if (message.type === 'manifest') this.fetchManifest().catch(this.contact);
    // Anything may have happened while the socket was down.
    if (message.type === 'ready') {
      void this.contact();
      this.owner.onSocket();
    }
  }

  private readonly fetchManifest = oneAtATime(async () => {
    const headers = this.etag ? { 'if-none-match': this.etag } : undefined;
    const read = async (response: Response): Promise<void> => {
      if (response.status === 304) return;
      const manifest = await readJson<Manifest>(response);
      if (manifest.state !== 'paired' && manifest.state !== 'pairing') {
        throw new Error(NOT_OUR_SERVER);
      }
      this.etag = response.headers.get('etag');
      this.manifest = manifest;
      this.owner.onManifest(manifest);
    };
    await this.client.request('manifest', {}, read, { headers });
  });

  private async beat(screen_id: string): Promise<void> {
    const storage_free_mb = await this.owner.freeMb();
    const report = this.owner.report();
    this.told = newsIn(report);
    const body = { ...report, screen_id, storage_free_mb, sent_at: new Date().toISOString() };
    const started = performance.now();
    const answer = await this.client.call('heartbeat', { body });
    const serverTime = Date.parse(answer.server_time);
    if (Number.isNaN(serverTime)) throw new Error(NOT_OUR_SERVER);
    this.clock.correct(serverTime, performance.now() - started);
    answer.commands.forEach(this.owner.onCommand);
    if (answer.manifest_version !== this.manifest?.version) await this.fetchManifest();
  }

  private readonly contact = oneAtATime(async () => {
    const before = this.online;
    try {
      if (this.manifest?.state !== 'paired' || !this.etag) await this.fetchManifest();
      if (this.manifest?.state === 'paired') await this.beat(this.manifest.screen_id);
      this.failures = 0;
    } catch {
      this.failures += 1;
    }
    this.online = this.failures === 0;
    this.alarm.set(this.pause());
    this.owner.onContact(this.online && !before);
  });

  private pause(): number {
    if (this.failures > 0) return backoff(this.failures, 4_000, HEARTBEAT_MS);
    if (this.manifest?.state !== 'paired') {
      return this.socket.connected ? PAIRING_POLL_WITH_SOCKET_MS : PAIRING_POLL_MS;
    }
    return this.owner.report().download ? PROGRESS_MS : HEARTBEAT_MS;
  }
}
