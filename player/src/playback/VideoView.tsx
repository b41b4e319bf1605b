// A video that repeats to fill its time, and that gives up when it stops moving.
import type { MediaContent } from '@signage/core/content/programme';
import type { JSX } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import { useFileUrl, useVisibleSeconds } from './hooks';
import type { ViewOf } from './host';
import { pageDrawn } from './painting';

type Props = ViewOf<MediaContent> & { /** Endless in a zone. */ duration_s?: number };

function start(video: HTMLVideoElement): void {
  video.play().catch((error: DOMException) => {
    // Most browsers refuse sound until someone has touched the page. Any other refusal leaves the
    // video standing still, which is noticed.
    if (error.name !== 'NotAllowedError' || video.muted) return;
    video.muted = true;
    start(video);
  });
}

/**
 * Frees the decoder, which removing the element would leave to the garbage collector. That blanks
 * the video at once, so it waits until the screen has been drawn without it.
 */
async function release(video: HTMLVideoElement): Promise<void> {
  video.pause();
  await pageDrawn();
  video.removeAttribute('src');
  video.load();
}

export function VideoView(props: Props): JSX.Element {
  const { host, content, fit, sound, active, onReady, onFail, duration_s = Infinity } = props;
  const url = useFileUrl(host, content.files[0], onFail);
  const ref = useRef<HTMLVideoElement>(null);
  const watch = useRef({ startedAt: 0, position: -1, still_s: 0 }).current;
  const playing = active && url !== undefined;

  useLayoutEffect(() => {
    const video = ref.current;
    return () => void (video && release(video));
  }, []);

  useLayoutEffect(() => {
    if (!playing || !ref.current) return;
    watch.startedAt = performance.now();
    ref.current.muted = !sound;
    start(ref.current);
  }, [playing, sound, watch]);

  useVisibleSeconds(playing, () => {
    const video = ref.current;
    if (!video || video.ended) return;
    watch.still_s = video.currentTime === watch.position ? watch.still_s + 1 : 0;
    watch.position = video.currentTime;
    if (watch.still_s >= host.patience_s) onFail('froze');
    else if (video.paused) start(video);
  });

  return (
    <video
      ref={ref}
      class={`cover ${fit}`}
      src={url}
      aria-label={content.name}
      preload="auto"
      playsInline
      onLoadedData={({ currentTarget }) => {
        // Without the codec, Chromium plays the sound and raises no error.
        if (currentTarget.videoWidth > 0) onReady();
        else onFail('uses a video format that this browser cannot show');
      }}
      onEnded={({ currentTarget }) => {
        // Durations are whole seconds. The last frame fills a fraction left over.
        const left_s = duration_s - (performance.now() - watch.startedAt) / 1000;
        watch.position = -1;
        if (left_s > Math.min(1, currentTarget.duration / 2)) start(currentTarget);
      }}
      onError={() => onFail('could not be decoded')}
    />
  );
}
