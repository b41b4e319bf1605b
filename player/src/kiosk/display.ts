// Asks the browser to behave like a screen. It may refuse any of this, and the player plays on.
const ignore = (): void => undefined;

function stayAwake(): void {
  if (!document.hidden) navigator.wakeLock?.request('screen').catch(ignore);
}

function fillScreen(): void {
  if (!document.fullscreenElement) document.documentElement.requestFullscreen?.().catch(ignore);
}

export function takeOverDisplay(): void {
  stayAwake();
  // The lock ends whenever the page is hidden.
  document.addEventListener('visibilitychange', stayAwake);
  // Browsers allow full screen only after a tap, or a remote control's OK.
  addEventListener('click', fillScreen);
  addEventListener('keydown', ({ key }) => key === 'Enter' && fillScreen());
  navigator.storage?.persist?.().catch(ignore);
}
