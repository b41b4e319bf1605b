// Browser windows share storage, so a new one asks the others which uploads they are sending.
// Web Locks would do this, but plain HTTP on a shop's network does not have them.
import { useUploads } from '../store';

const PATIENCE_MS = 400;

const channel = new BroadcastChannel('uploads');
let held: string[] = [];

channel.onmessage = ({ data }: MessageEvent<'ask' | string[]>) => {
  if (data === 'ask') channel.postMessage(useUploads.getState().uploads.map(({ id }) => id));
  else held.push(...data);
};

export async function heldByOtherWindows(): Promise<string[]> {
  held = [];
  channel.postMessage('ask');
  await new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  return held;
}
