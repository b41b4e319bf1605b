// A screen in a list: what is wrong with it, or else what it plays.
import type { Screen } from '@signage/core/screens/screen';
import { memo, type ReactElement } from 'react';
import { describeAssigned, describeDownload } from './status';
import { StatusCard } from './StatusCard';

type Props = {
  screen: Screen;
  withLocation?: boolean;
  selected?: boolean;
  onPress?: (screen: Screen) => void;
  onLongPress?: (screen: Screen) => void;
};

export const ScreenCard = memo(function ScreenCard({
  screen,
  withLocation,
  selected,
  onPress,
  onLongPress,
}: Props): ReactElement {
  const state = screen.problem ?? describeDownload(screen) ?? describeAssigned(screen);
  return (
    <StatusCard
      name={screen.name}
      detail={withLocation ? `${state} · ${screen.location_name}` : state}
      status={screen.status}
      since={screen.status_since}
      selected={selected}
      onPress={onPress && (() => onPress(screen))}
      onLongPress={onLongPress && (() => onLongPress(screen))}
    />
  );
});
