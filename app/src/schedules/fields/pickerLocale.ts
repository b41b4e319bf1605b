// The words of the date and time pickers, which the library shows only once they are registered.
import { enGB, registerTranslation } from 'react-native-paper-dates';
import { writesMonthFirst } from '../../services/format';
import { t } from '../../services/i18n';

/** Decides the order in which a date is typed. */
export const PICKER_LOCALE = writesMonthFirst() ? 'en-US' : 'en-GB';
registerTranslation(PICKER_LOCALE, {
  ...enGB,
  notAccordingToDateFormat: (format) => t('schedules.time.noSuchDate', { format }),
});
