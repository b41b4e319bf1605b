// How much larger than usual the user has asked text to be, on a phone or in a browser.
import { useWindowDimensions } from 'react-native';
import { BROWSER_TEXT_SCALE } from './browserTextScale';

export function useTextScale(): number {
  return useWindowDimensions().fontScale * BROWSER_TEXT_SCALE;
}

/** Whether text is so large that what stood side by side should be stacked. */
export function useLargeText(): boolean {
  return useTextScale() > 1.15;
}
