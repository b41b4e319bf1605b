export const HEARTBEAT_MS = 60_000;
export const SOCKET_PING_MS = 8_000;
