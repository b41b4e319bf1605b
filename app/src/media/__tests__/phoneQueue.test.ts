// The queue on a phone, over expo-file-system's own stand-in and a small tus server.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { fakeServer, SESSION } from '../../../testing/fakeServer';
import { setOnline, useConnection } from '../../services/connection';
import { deliver } from '../../services/realtime/messages';
import { setSession } from '../../services/session';
import { signOut } from '../../services/signOut';
import { queueFiles } from '../uploads/chooseUploads';
import { keptFile } from '../uploads/device/keptFiles';
import { runQueue } from '../uploads/runQueue';
import { useUploads } from '../uploads/store';

jest.mock('@signage/core/media/rules', () => ({
  ...jest.requireActual('@signage/core/media/rules'),
  UPLOAD_CHUNK_BYTES: 4,
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('../posters/grabFrame', () => ({}));

const CONTENT = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const PATIENCE = { timeout: 30_000 };

let held: number[];
let patches: number[];
let cutAt: number;
let url: string;
let requests: ReturnType<typeof fakeServer>;
let stop: () => void;

const asset = () => ({
  id: 'a1',
  upload: {
    url,
    state: held.length < 10 ? 'uploading' : 'processing',
    bytes: 10,
    received_bytes: held.length,
    progress: 0,
  },
});
const states = () => useUploads.getState().uploads.map(({ state }) => state);
const reach = (...wanted: string[]) => waitFor(() => expect(states()).toEqual(wanted), PATIENCE);
const keptCount = () => new Directory(Paths.document, 'uploads').list().length;

function queue(name = 'menu.pdf') {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(CONTENT));
  return queueFiles([{ name, mime: '', bytes: 10, uri: file.uri }], { folder_id: null });
}

/** The network goes after the first chunk. */
async function halfSent() {
  cutAt = 4;
  await queue();
  await waitFor(() => expect(useConnection.getState().online).toBe(false), PATIENCE);
  await reach('waiting');
  cutAt = Infinity;
}

beforeEach(async () => {
  [held, patches, cutAt, url] = [[], [], Infinity, '/uploads/u1'];
  const target = () => ({ asset: asset(), upload_url: url });
  requests = fakeServer({
    'POST /assets': () => [201, target()],
    'POST /assets/a1/retry': () => [200, target()],
    'GET /assets/a1': () => [200, asset()],
  });
  jest.spyOn(File.prototype, 'upload').mockImplementation(async function (
    this: File,
    _url,
    options,
  ) {
    const offset = Number(options!.headers!['Upload-Offset']);
    if (offset >= cutAt) {
      setOnline(false);
      throw new Error('The network connection was lost');
    }
    expect([options!.httpMethod, offset]).toEqual(['PATCH', held.length]);
    patches.push(this.size);
    held.push(...this.bytesSync());
    return { status: 204, body: '', headers: { 'Upload-Offset': String(held.length) } };
  });
  await AsyncStorage.clear();
  const kept = new Directory(Paths.document, 'uploads');
  if (kept.exists) kept.delete();
  setSession(SESSION);
  useConnection.setState({ online: true, live: 'live' });
  stop = runQueue();
});

afterEach(() => stop());

test('a file goes in chunks, and its copy is freed once it is ready', async () => {
  await queue();
  await reach('processing');
  expect([held, patches, keptCount()]).toEqual([CONTENT, [4, 4, 2], 1]);
  deliver({ type: 'assets', assets: [{ id: 'a1', upload: null } as never], deleted_ids: [] });
  expect([states(), keptCount()]).toEqual([[], 0]);
});

test('a wrong type is refused with no request', async () => {
  await queue('slides.pptx');
  expect(useUploads.getState().uploads).toMatchObject([
    { state: 'refused', reason: expect.stringContaining('PDF') },
  ]);
  expect(requests).toEqual([]);
  expect(new File(Paths.cache, 'slides.pptx').exists).toBe(false);
});

test('the phone is kept awake while it sends, and let go after a cut', async () => {
  await halfSent();
  const { id } = useUploads.getState().uploads[0]!;
  expect(activateKeepAwakeAsync).toHaveBeenLastCalledWith(id);
  expect(deactivateKeepAwake).toHaveBeenLastCalledWith(id);
});

test('an original that Android hands over is never moved or deleted', async () => {
  const originals = ['poster.pdf', 'notes.txt'].map((name) => {
    const original = new File(`content://media/${name}`);
    original.create({ overwrite: true, intermediates: true });
    original.write(new Uint8Array(CONTENT));
    return { name, mime: '', bytes: 10, uri: original.uri };
  });
  await queueFiles(originals, { folder_id: null });
  await reach('processing', 'refused');
  expect(originals.map(({ uri }) => new File(uri).exists)).toEqual([true, true]);
});

test('after a restart only the rest is sent, to the same asset', async () => {
  await halfSent();
  stop();
  setOnline(true);
  stop = runQueue();
  await reach('processing');
  expect([held, patches]).toEqual([CONTENT, [4, 4, 2]]);
  expect(requests.filter(({ line }) => line === 'POST /assets')).toHaveLength(1);
});

test('a copy that the system has cleared is asked for again', async () => {
  await halfSent();
  keptFile(useUploads.getState().uploads[0]!).delete();
  setOnline(true);
  await reach('lost');
});

test('no byte goes into a file that someone else has put in its place', async () => {
  await halfSent();
  url = '/uploads/theirs';
  setOnline(true);
  await reach();
  expect(patches).toEqual([4]);
});

test('a queue waits for its own organisation', async () => {
  await halfSent();
  setSession({ ...SESSION, organization_id: 'other', access_token: 'other' });
  expect(states()).toEqual([]);
  setOnline(true);
  setSession(SESSION);
  stop = runQueue();
  await reach('processing');
  expect(requests.filter(({ token }) => token === 'other')).toEqual([]);
});

test('signing out leaves no file or record', async () => {
  await halfSent();
  await signOut();
  expect(keptCount()).toBe(0);
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('upload:'))).toEqual([]);
});
