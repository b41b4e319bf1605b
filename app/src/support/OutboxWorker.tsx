// Sends waiting messages from any tab: at start, on reconnecting, and again while any is left.
import { useEffect } from 'react';
import { useOnline } from '../services/connection';
import { useMessage } from '../services/realtime/messages';
import { flushOutbox, useOutbox } from './outbox';

const RETRY_MS = 30_000;

export function OutboxWorker(): null {
  const online = useOnline();
  const anyWaiting = useOutbox(({ waiting }) => waiting.length > 0);
  useEffect(() => void flushOutbox(), [online]);
  useMessage('ready', flushOutbox);
  useEffect(() => {
    if (!anyWaiting) return;
    const timer = setInterval(flushOutbox, RETRY_MS);
    return () => clearInterval(timer);
  }, [anyWaiting]);
  // The next account must not see this one's messages.
  useEffect(() => () => useOutbox.setState(useOutbox.getInitialState()), []);
  return null;
}
