// The server's way of saying "look now". It only makes things quick: heartbeats say the same.
import type { DeviceMessage } from '@signage/core/device/api';
import { SOCKET_PING_MS } from '@signage/core/device/timing';
import { Alarm, backoff } from './pacing';

export class Socket {
  connected = false;
  private socket: WebSocket | undefined;
  private failures = 0;
  private readonly retry = new Alarm(() => this.open());
  /** A pulled cable closes nothing, so silence has to be noticed. */
  private readonly silence = new Alarm(() => this.drop());

  constructor(
    private readonly token: string,
    private readonly onMessage: (message: DeviceMessage) => void,
    private readonly onLost: () => void,
  ) {}

  open(): void {
    const socket = new WebSocket(`${location.origin.replace('http', 'ws')}/device/socket`);
    this.socket = socket;
    this.silence.set(SOCKET_PING_MS * 3);
    socket.onopen = () => socket.send(JSON.stringify({ token: this.token }));
    socket.onclose = () => this.drop();
    socket.onmessage = ({ data }) => {
      const message = JSON.parse(data) as DeviceMessage;
      this.silence.set(SOCKET_PING_MS * 3);
      this.connected = true;
      // Not on `ready`: a socket that is closed as soon as it opens must still back off.
      if (message.type === 'ping') this.failures = 0;
      this.onMessage(message);
    };
  }

  private drop(): void {
    const { socket, connected } = this;
    if (socket) socket.onopen = socket.onclose = socket.onmessage = null;
    socket?.close();
    this.connected = false;
    this.silence.clear();
    this.retry.set(backoff((this.failures += 1), 2_000, 30_000));
    if (connected) this.onLost();
  }
}
