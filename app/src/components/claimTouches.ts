// On a phone, the gesture handler already keeps a drag to itself.
import type { View } from 'react-native';

export const claimTouches: ((view: View | null) => void) | undefined = undefined;
