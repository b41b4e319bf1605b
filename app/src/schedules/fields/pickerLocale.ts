// The words of the date and time pickers, which the library shows only once they are registered.
import { enGB, registerTranslation } from 'react-native-paper-dates';

export const PICKER_LOCALE = 'en-GB';
registerTranslation(PICKER_LOCALE, enGB);
