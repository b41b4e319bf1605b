// A video that repeats to fill its time, and that gives up when it stops moving.
import type { MediaContent } from '@signage/core/content/programme';
import type { JSX } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import { useFileUrl, useLatest, useVisibleSeconds } from './hooks';
import type { ViewOf } from './host';

/** Some TVs draw video outside the page, and never say that a frame has been presented. */
const FIRST_FRAME_MS = 500;
/** A busy device says so late, and going ahead without that frame would show black. */
const FIRST_FRAME_WAITS = 'requestVideoFrameCallback' in HTMLVideoElement.prototype ? 6 : 1;
const COPY_SIDE = 1280;
const RELEASE_MS = 500;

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
 * A video reaches the screen by a path of its own, a moment after the page that reveals it. A copy
 * of its first frame, lying beneath it, fills that moment.
 */
function copyFrame(video: HTMLVideoElement, canvas: HTMLCanvasElement): void {
  const scale = Math.min(1, COPY_SIDE / Math.max(video.videoWidth, video.videoHeight));
  canvas.width = video.videoWidth * scale;
  canvas.height = video.videoHeight * scale;
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
}

/**
 * Frees the decoder, which removing the element would leave to the garbage collector. That blanks
 * the video at once, so it waits until the screen has been drawn without it.
 */
function release(video: HTMLVideoElement): void {
  video.pause();
  setTimeout(() => {
    video.removeAttribute('src');
    video.load();
  }, RELEASE_MS);
}

export function VideoView(props: Props): JSX.Element {
  const { host, content, fit, sound, active, onReady, onFail, duration_s = Infinity } = props;
  const url = useFileUrl(host, content.files[0], onFail);
  const ref = useRef<HTMLVideoElement>(null);
  const firstFrame = useRef<HTMLCanvasElement>(null);
  const watch = useRef({
    startedAt: 0,
    position: -1,
    still_s: 0,
    timer: 0,
    presented: false,
  }).current;
  const ready = useLatest((video: HTMLVideoElement) => {
    watch.presented = true;
    if (!active && firstFrame.current) copyFrame(video, firstFrame.current);
    onReady();
  });
  const playing = active && url !== undefined;

  function awaitFirstFrame(video: HTMLVideoElement, waits: number): void {
    watch.timer = window.setTimeout(() => {
      if (waits > 1 && !watch.presented && !document.hidden) awaitFirstFrame(video, waits - 1);
      else ready.current(video);
    }, FIRST_FRAME_MS);
  }

  useLayoutEffect(() => {
    const video = ref.current;
    // Loaded is not enough: there may be no frame to copy until one has been presented.
    video?.requestVideoFrameCallback?.(() => ready.current(video));
    return () => {
      clearTimeout(watch.timer);
      if (video) release(video);
    };
  }, [ready, watch]);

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
    <>
      <video
        ref={ref}
        class={`cover ${fit}`}
        src={url}
        aria-label={content.name}
        preload="auto"
        playsInline
        onLoadedData={({ currentTarget }) => {
          // Without the codec, Chromium plays the sound and raises no error.
          if (currentTarget.videoWidth > 0) awaitFirstFrame(currentTarget, FIRST_FRAME_WAITS);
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
      <canvas ref={firstFrame} class={`cover first-frame ${fit}`} />
    </>
  );
}
