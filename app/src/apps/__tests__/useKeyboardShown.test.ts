import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { useKeyboardShown } from '../useKeyboardShown';

test('follows the phone’s keyboard', () => {
  const { result } = renderHook(useKeyboardShown);
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  expect(result.current).toBe(true);
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(result.current).toBe(false);
});
