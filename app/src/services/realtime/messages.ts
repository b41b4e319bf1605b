// Hands the socket's messages to whichever features listen for their type.
import type { AlertMessage } from '@signage/core/alerts/api';
import type { MediaMessage } from '@signage/core/media/api';
import type { RealtimeMessage } from '@signage/core/realtime/api';
import type { ScreenMessage } from '@signage/core/screens/api';
import { useEffect, useRef } from 'react';

export type Message = RealtimeMessage | ScreenMessage | AlertMessage | MediaMessage;
export type MessageOf<T extends Message['type']> = Extract<Message, { type: T }>;

const listeners = new Set<(message: Message) => void>();

export function deliver(message: Message): void {
  for (const listener of listeners) listener(message);
}

export function onMessage<T extends Message['type']>(
  type: T,
  handler: (message: MessageOf<T>) => void,
): () => void {
  const listener = (message: Message): void => {
    if (message.type === type) handler(message as MessageOf<T>);
  };
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function useMessage<T extends Message['type']>(
  type: T,
  handler: (message: MessageOf<T>) => void,
): void {
  const latest = useRef(handler);
  latest.current = handler;
  useEffect(() => onMessage(type, (message) => latest.current(message)), [type]);
}
