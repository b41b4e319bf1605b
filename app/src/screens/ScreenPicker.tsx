// Choosing a screen by its name or its location's, or several.
import { screenRoutes } from '@signage/core/screens/api';
import type { Screen } from '@signage/core/screens/screen';
import type { ReactElement } from 'react';
import { PickerSheet, type PickerProps } from '../components/overlays/PickerSheet';
import { useNav } from '../navigation/useNav';
import { useApiList } from '../services/api/hooks';
import { t } from '../services/i18n';
import { useSearch } from '../services/useSearch';
import { STATUS_LOOK } from './status';

type Props = PickerProps<Screen> & {
  /** A line more about each screen. */
  noteOf?: (screen: Screen) => string;
};

export function ScreenPicker({
  title = t('screens.choose'),
  noteOf,
  ...sheet
}: Props): ReactElement {
  const { q, ...search } = useSearch();
  const list = useApiList(screenRoutes.list, { query: { q } });
  const nav = useNav();
  const pair = (): void => {
    sheet.onClose();
    nav.push('PairScreen');
  };
  return (
    <PickerSheet
      {...sheet}
      {...search}
      title={title}
      list={list}
      describe={(screen) => {
        const { name, status, location_name: location } = screen;
        const place = `${location} · ${t(`screens.status.${status}`)}`;
        return {
          title: name,
          description: noteOf ? `${place}\n${noteOf(screen)}` : place,
          // The tick of "online" would read as a choice already made.
          icon: status === 'online' ? 'television' : STATUS_LOOK[status].icon,
        };
      }}
      empty={{
        icon: 'television',
        title: t('screens.empty'),
        hint: t('screens.emptyHint'),
        action: { label: t('screens.pair.title'), onPress: pair, edits: true },
      }}
    />
  );
}
