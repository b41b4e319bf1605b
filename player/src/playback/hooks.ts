// Hooks of the renderer. They use layout effects, since plain ones wait for a frame.
import type { MediaFile } from '@signage/core/content/programme';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import { everySecond } from './everySecond';
import type { Host, OpenFile } from './host';

/** For callbacks that outlive the render that made them. */
export function useLatest<T>(value: T): { readonly current: T } {
  const ref = useRef(value);
  ref.current = value;
  return ref;
}

/** Calls back with the seconds counted so far. A hidden tab decodes nothing, so it counts none. */
export function useVisibleSeconds(running: boolean, onSecond: (seconds: number) => void): void {
  const latest = useLatest(onSecond);
  useLayoutEffect(() => {
    if (!running) return;
    let seconds = 0;
    const timer = setInterval(() => document.hidden || latest.current((seconds += 1)), 1000);
    return () => clearInterval(timer);
  }, [running, latest]);
}

export function useNow(host: Host): number {
  const [now, setNow] = useState(host.now);
  useLayoutEffect(() => everySecond(host.now, setNow), [host]);
  return now;
}

/** The address of a file, for as long as the component lives. Its file never changes. */
export function useFileUrl(
  host: Host,
  file: MediaFile | undefined,
  onFail: (problem: string) => void,
): string | undefined {
  const [url, setUrl] = useState<string>();
  const latest = useLatest({ file, onFail });
  useLayoutEffect(() => {
    const { file: wanted } = latest.current;
    let opened: OpenFile | undefined;
    let gone = false;
    (wanted ? host.openFile(wanted) : Promise.reject(new Error('No file'))).then(
      (open) => {
        opened = open;
        if (gone) open.close();
        else setUrl(open.url);
      },
      () => gone || latest.current.onFail('is missing from the player’s storage'),
    );
    return () => {
      gone = true;
      opened?.close();
    };
  }, [host, latest]);
  return url;
}
