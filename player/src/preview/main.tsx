// The page that the app frames to preview content. It has no pairing, cache or network of its own.
import type { PreviewEvent, PreviewRequest } from '@signage/core/content/preview';
import { localDate } from '@signage/core/schedules/wallClock';
import { render } from 'preact';
import { Canvas } from '../playback/Canvas';
import { Director } from '../playback/director';
import { everySecond } from '../playback/everySecond';
import type { Host } from '../playback/host';
import { IdleImage } from '../playback/IdleImage';
import { Stage } from '../playback/Stage';
import '../theme.css';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage: (text: string) => void };
  }
}

let request: PreviewRequest | undefined;
let clockOffset = 0;
let shownKey: number | undefined;

function post(event: PreviewEvent): void {
  const text = JSON.stringify(event);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else parent.postMessage(text, '*');
}

const host: Host = {
  async openFile({ hash }) {
    const url = request?.preview.file_urls[hash];
    if (!url) throw new Error('The preview has no address for this file');
    return { url, close: () => undefined };
  },
  appData: (id) => request?.preview.app_data[id],
  now: () => Date.now() + clockOffset,
  timeZone: () => request?.time_zone ?? 'UTC',
  online: () => true,
  // Files stream over the phone's connection.
  patience_s: 20,
  report: ({ name }, problem) => problem && console.warn(`${name} ${problem}`),
};

const director = new Director(({ shown }) => {
  // The director may be called while Preact is drawing.
  queueMicrotask(() => {
    const idle = <IdleImage caption="Nothing to show" />;
    render(
      <Canvas rotation={0}>
        {(size) => <Stage {...size} director={director} host={host} idle={idle} />}
      </Canvas>,
      document.body,
    );
    if (!shown || shown.key === shownKey) return;
    shownKey = shown.key;
    post({ type: 'playing', slot_id: shown.step?.slot.id ?? null });
  });
});

function play(): void {
  if (request) director.play(request.preview.programme, localDate(host.now(), host.timeZone()));
}

function receive(event: Event): void {
  const { data, source } = event as MessageEvent<unknown>;
  // A WebView's messages have no source. A page framed by a content app is not listened to.
  if ((source !== null && source !== parent) || typeof data !== 'string') return;
  if (!data.startsWith('{')) return;
  const message = JSON.parse(data) as PreviewRequest;
  if (message.type !== 'show') return;
  request = message;
  clockOffset = message.at ? Date.parse(message.at) - Date.now() : 0;
  play();
}

// A WebView delivers to the window on iOS, and to the document on Android.
addEventListener('message', receive);
document.addEventListener('message', receive);
everySecond(host.now, play);
post({ type: 'ready' });
