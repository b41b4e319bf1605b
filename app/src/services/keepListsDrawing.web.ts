// A browser's list waits for an idle moment to draw more rows, and Chromium may give none while a
// finger is down. With a deadline, react-native-web uses a timer instead.
import { InteractionManager } from 'react-native';

const FRAME_MS = 16;

export function keepListsDrawing(): void {
  InteractionManager.setDeadline(FRAME_MS);
}
