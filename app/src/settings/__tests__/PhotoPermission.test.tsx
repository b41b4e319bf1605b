import { fireEvent, render, screen } from '@testing-library/react-native';
import { useMediaLibraryPermissions } from 'expo-image-picker';
import { AppState, Linking } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { lightTheme } from '../../theme';
import { PhotoPermission } from '../permissions/PhotoPermission';

jest.mock('expo-image-picker', () => ({ useMediaLibraryPermissions: jest.fn() }));

function show(answer) {
  const [ask, check] = [jest.fn(), jest.fn()];
  jest.mocked(useMediaLibraryPermissions).mockReturnValue([answer, ask, check]);
  const listen = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  render(
    <PaperProvider theme={lightTheme}>
      <PhotoPermission />
    </PaperProvider>,
  );
  return { ask, check, comeBack: () => listen.mock.lastCall![1]('active') };
}

test('a tap asks for the photo library while the system still allows asking', () => {
  const { ask } = show({ granted: false, canAskAgain: true });
  fireEvent.press(screen.getByText('Not allowed yet. Tap to allow.'));
  expect(ask).toHaveBeenCalled();
});

test('once it is refused for good, a tap opens the phone’s settings, and returning checks again', () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { ask, check, comeBack } = show({ granted: false, canAskAgain: false });
  fireEvent.press(screen.getByText(/^Open Settings/));
  expect(openSettings).toHaveBeenCalled();
  expect(ask).not.toHaveBeenCalled();
  comeBack();
  expect(check).toHaveBeenCalled();
});
