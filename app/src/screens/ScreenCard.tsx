// A screen in a list: what is wrong with it, or else what it plays.
import type { Screen } from '@signage/core/screens/screen';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenPicture } from './ScreenPicture';
import { describeAssigned, describeDownload } from './status';
import { StatusCard } from './StatusCard';
import { usePlaying } from './usePlaying';

const PICTURE = 64;

type Props = {
  screen: Screen;
  withLocation?: boolean;
  /** Shows what it plays. The cards that are given the same screens share one request. */
  batch?: Screen[];
  selected?: boolean;
  onPress?: (screen: Screen) => void;
  onLongPress?: (screen: Screen) => void;
};

export const ScreenCard = memo(function ScreenCard({
  screen,
  withLocation,
  batch,
  selected,
  onPress,
  onLongPress,
}: Props): ReactElement {
  const playing = usePlaying(screen.id, batch);
  const content = (screen.up_to_date && playing?.content_name) || describeAssigned(screen);
  const state = screen.problem ?? describeDownload(screen) ?? content;
  return (
    <StatusCard
      name={screen.name}
      detail={withLocation ? `${screen.location_name} · ${state}` : state}
      picture={
        batch && (
          <View style={styles.picture}>
            <ScreenPicture
              screen={screen}
              playing={playing}
              size={screen.orientation === 'portrait' ? 48 : PICTURE}
            />
          </View>
        )
      }
      status={screen.status}
      since={screen.status_since}
      selected={selected}
      onPress={onPress && (() => onPress(screen))}
      onLongPress={onLongPress && (() => onLongPress(screen))}
    />
  );
});

const styles = StyleSheet.create({ picture: { width: PICTURE, alignItems: 'center' } });
