// Chromium takes a quick drag for a fling even where nothing scrolls, and spends the next tap on
// stopping it. A drag whose moves are cancelled starts no fling.
import type { View } from 'react-native';

const cancel = (event: Event): void => event.preventDefault();

export function claimTouches(view: View | null): void {
  (view as HTMLElement | null)?.addEventListener('touchmove', cancel, { passive: false });
}
