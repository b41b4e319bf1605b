// The browser's text size setting, which by itself has no effect on sizes in pixels.
export const BROWSER_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
