// The phone's pickers and video frames, against stand-ins written from the libraries' source.
import { waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';
import { Linking } from 'react-native';
import { dismissDialogs, useDialogs } from '../../services/feedback/dialogs';
import { grabFrame } from '../posters/grabFrame';
import { chooseFiles, interruptedPick } from '../uploads/device/chooseFiles';
import { usePicking } from '../uploads/store';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const answer = (method: unknown, value: unknown) => (method as jest.Mock).mockResolvedValue(value);

function cached(name: string, bytes: number) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  return file.uri;
}

async function choose(label: string) {
  const onPicked = jest.fn();
  chooseFiles(true, onPicked);
  const sheet = useDialogs.getState().queue[0]!;
  sheet.close(true);
  if (sheet.kind === 'actions')
    await sheet.actions.find((action) => action.label === label)!.onPress();
  return onPicked.mock.calls[0][0];
}

beforeEach(() => {
  dismissDialogs();
  jest.clearAllMocks();
  const saveAsync = async () => ({ uri: cached('saved.jpg', 7), base64: 'ZnJhbWU=' });
  const context = {
    release: jest.fn(),
    renderAsync: async () => ({ release: jest.fn(), saveAsync }),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
});

test('photos come as JPEG and H.264, with the size of the copy that is sent', async () => {
  answer(ImagePicker.requestMediaLibraryPermissionsAsync, { granted: true });
  answer(ImagePicker.launchImageLibraryAsync, {
    assets: [
      { uri: cached('a.heic', 5), fileName: 'IMG_1.HEIC', mimeType: 'image/heic' },
      { uri: cached('b.mp4', 9), fileName: null, mimeType: 'video/mp4', fileSize: 99 },
      { uri: cached('c.mp4', 4), fileName: 'Sent to me.MOV', mimeType: 'video/quicktime' },
    ],
  });
  expect(await choose('Photo library')).toMatchObject([
    { name: 'IMG_1.jpg', mime: 'image/jpeg', bytes: 7 },
    { name: 'b.mp4', mime: 'video/mp4', bytes: 9 },
    { name: 'Sent to me.MOV', mime: 'video/mp4', bytes: 4 },
  ]);
  expect(new File(Paths.cache, 'a.heic').exists).toBe(false);
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      preferredAssetRepresentationMode: 'compatible',
      videoExportPreset: ImagePicker.VideoExportPreset.H264_3840x2160,
    }),
  );
});

test('the app says that it is preparing until the picker answers, even with a failure', async () => {
  let fail = (_error: Error) => {};
  answer(getDocumentAsync, new Promise((_resolve, reject) => (fail = reject)));
  const picked = choose('Files');
  expect(usePicking.getState()).toBe(1);
  fail(new Error('Failed to read the document'));
  await expect(picked).rejects.toThrow('Failed to read');
  expect(usePicking.getState()).toBe(0);
});

test('photos picked while Android had closed the app are found at the next start', async () => {
  const assets = [{ uri: cached('d.jpeg', 6), fileName: 'Window.jpg', mimeType: 'image/jpeg' }];
  answer(ImagePicker.getPendingResultAsync, { canceled: false, assets });
  expect(await interruptedPick()).toMatchObject([{ name: 'Window.jpg', bytes: 6 }]);
  answer(ImagePicker.getPendingResultAsync, null);
  expect(await interruptedPick()).toEqual([]);
});

test('denied photo access says how to allow it, and opens Settings', async () => {
  answer(ImagePicker.requestMediaLibraryPermissionsAsync, { granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const picked = choose('Photo library');
  await waitFor(
    () => expect(useDialogs.getState().queue).toMatchObject([{ confirmLabel: 'Open Settings' }]),
    { timeout: 30_000 },
  );
  useDialogs.getState().queue[0]!.close(true);
  expect(await picked).toEqual([]);
  expect(openSettings).toHaveBeenCalled();
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('a file whose provider gives no size or type is still taken', async () => {
  answer(getDocumentAsync, { assets: [{ uri: cached('c.pdf', 3), name: 'Menu.pdf' }] });
  expect(await choose('Files')).toMatchObject([{ name: 'Menu.pdf', mime: '', bytes: 3 }]);
});

test('a frame is taken only once the player holds the video, and the player is freed', async () => {
  let tell = (_change: object) => {};
  const player = {
    duration: 0,
    addListener: (_event: string, listener: typeof tell) => (tell = listener),
    replaceAsync: async () =>
      void setTimeout(() => {
        player.duration = 30;
        tell({ status: 'readyToPlay' });
      }),
    generateThumbnailsAsync: async (): Promise<object[]> => (player.duration ? [{}] : []),
    release: jest.fn(),
  };
  (createVideoPlayer as jest.Mock).mockReturnValue(player);
  expect(await grabFrame('file:///clip.mp4')).toBe('ZnJhbWU=');
  expect(player.release).toHaveBeenCalled();
});
