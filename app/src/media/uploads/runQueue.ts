// Runs an account's upload queue: picks up what was stored, and sends a few files at a time.
import { AppState } from 'react-native';
import { useConnection } from '../../services/connection';
import { onMessage } from '../../services/realtime/messages';
import { accountKey, useSession } from '../../services/session';
import { beforeSignOut } from '../../services/signOut';
import { releaseFile } from './device/keptFiles';
import { heldByOtherWindows } from './device/otherWindows';
import { checkOutcome, followAsset, followDeletion } from './outcome';
import { drawPreview } from './previews';
import { addUploads, changeUpload, dropUpload, findUpload, NONE_DONE, useUploads } from './store';
import { eraseUpload, readUploads } from './storedUploads';
import { transfer } from './transfer';
import type { Upload } from './upload';

/** Two, so that photos still flow beside a long video. */
const AT_ONCE = 2;
const POLL_MS = 3000;

const uploads = (): Upload[] => useUploads.getState().uploads;

/** After any time away: the network, the server or the app itself. */
function catchUp(): void {
  for (const upload of uploads()) {
    if (upload.state === 'cut') changeUpload(upload.id, { state: 'waiting' });
    else if (upload.state !== 'waiting' && upload.state !== 'sending') void checkOutcome(upload);
  }
}

function pollWithoutSocket(): void {
  const { online, live } = useConnection.getState();
  if (!online || live === 'live') return;
  for (const upload of uploads()) if (upload.state === 'processing') void checkOutcome(upload);
}

async function storedFor(account: string | null): Promise<Upload[]> {
  const taken = await heldByOtherWindows();
  return (await readUploads())
    .filter((upload) => upload.account === account && !taken.includes(upload.id))
    .map((upload) => (upload.state === 'sending' ? { ...upload, state: 'waiting' } : upload));
}

/** Signing out leaves no file on the device, of any of the user's organisations. */
async function forgetAll(): Promise<void> {
  for (const { id } of uploads()) dropUpload(id);
  for (const upload of await readUploads()) {
    eraseUpload(upload);
    releaseFile(upload);
  }
}

/** Returns a function that stops it, leaving the stored queue for the account's return. */
export function runQueue(): () => void {
  const account = accountKey();
  const running = new Map<string, AbortController>();
  let stopped = false;

  function advance(): void {
    for (const [id, control] of running) if (!findUpload(id)) control.abort();
    if (stopped || running.size >= AT_ONCE || !useConnection.getState().online) return;
    const next = uploads().find(({ id, state }) => state === 'waiting' && !running.has(id));
    if (!next) return;
    const control = new AbortController();
    running.set(next.id, control);
    void transfer(next, control.signal).then(() => {
      running.delete(next.id);
      advance();
    });
    // As any change does, this comes back here, and so fills the next place.
    changeUpload(next.id, { state: 'sending' });
  }

  const poll = setInterval(pollWithoutSocket, POLL_MS);
  const foreground = AppState.addEventListener('change', (now) => now === 'active' && catchUp());
  const subscriptions = [
    useUploads.subscribe(advance),
    useConnection.subscribe((now, before) => {
      if (now.online && !before.online) catchUp();
      advance();
    }),
    onMessage('ready', catchUp),
    onMessage('resync', catchUp),
    onMessage('assets', ({ assets, deleted_ids }) => {
      assets.forEach(followAsset);
      deleted_ids.forEach(followDeletion);
    }),
    // At once, not at the next render: no file may be sent with another organisation's token.
    useSession.subscribe((now) => accountKey(now) !== account && stop()),
    beforeSignOut(forgetAll),
  ];

  function stop(): void {
    if (stopped) return;
    stopped = true;
    useUploads.setState({ uploads: [], done: NONE_DONE });
    clearInterval(poll);
    foreground.remove();
    for (const unsubscribe of subscriptions) unsubscribe();
  }

  void storedFor(account).then((stored) => {
    if (stopped) return;
    const restored = stored.filter(({ id }) => !findUpload(id));
    addUploads(restored);
    for (const upload of restored) void drawPreview(upload);
    catchUp();
  });
  return stop;
}
