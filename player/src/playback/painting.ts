// When what the page asks for has really reached the display. A busy device can be seconds behind,
// so this counts frames and never time.

/** A browser works on up to three frames at once, so it starts the fourth after drawing the first. */
const PIPELINE_FRAMES = 4;
/** For a video with few frames, and for TVs that draw it outside the page and never report one. */
const SURELY_PLAYING_S = 0.3;

/** Resolves once the page as it is now has been drawn. A hidden tab draws nothing to wait for. */
export async function pageDrawn(): Promise<void> {
  for (let frame = 0; frame < PIPELINE_FRAMES && !document.hidden; frame += 1)
    await new Promise(requestAnimationFrame);
}

function nextFrame(video: HTMLVideoElement): Promise<unknown> {
  const from = video.currentTime;
  return new Promise((resolve) => {
    // It has ended, or it has failed and been released.
    if (video.ended || video.readyState === video.HAVE_NOTHING) resolve(null);
    video.requestVideoFrameCallback?.(resolve);
    video.addEventListener('ended', resolve);
    video.addEventListener('emptied', resolve);
    video.ontimeupdate = () => video.currentTime - from > SURELY_PLAYING_S && resolve(null);
  });
}

/**
 * Pictures and text arrive in the frame that reveals them. A video has a path of its own to the
 * display, and starts to use it only after a frame has been drawn with the video in view.
 */
export async function videosPainted(layer: Element): Promise<void> {
  const videos = [...layer.querySelectorAll('video')];
  if (videos.length === 0) return;
  await pageDrawn();
  await Promise.all(videos.map(nextFrame));
}
