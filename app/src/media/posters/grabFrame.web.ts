// One frame of a video, as a JPEG in base64, from the browser's own decoder.
import { FRAME_PATIENCE_MS, FRAME_SIDE, frameTime } from './frame';

export async function grabFrame(uri: string): Promise<string> {
  const video = document.createElement('video');
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await new Promise((resolve, reject) => {
      timer = setTimeout(reject, FRAME_PATIENCE_MS);
      Object.assign(video, { muted: true, playsInline: true, crossOrigin: 'anonymous', src: uri });
      video.onloadedmetadata = () => (video.currentTime = frameTime(video.duration));
      video.onseeked = resolve;
      video.onerror = reject;
    });
    // A codec that the browser lacks can load without an error, as sound only.
    if (video.videoWidth === 0) throw new Error('The video gave no frame');
    const scale = Math.min(1, FRAME_SIDE / Math.max(video.videoWidth, video.videoHeight));
    const canvas = document.createElement('canvas');
    canvas.width = Math.ceil(video.videoWidth * scale);
    canvas.height = Math.ceil(video.videoHeight * scale);
    canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg', 0.8).replace(/^.*,/, '');
  } finally {
    clearTimeout(timer);
    video.removeAttribute('src');
    video.load();
  }
}
