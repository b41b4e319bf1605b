// A playlist's first few items as one square: the first large, or up to four in a grid.
import type { ContentCard } from '@signage/core/content/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { CardThumbnail } from '../../content/CardThumbnail';
import { radius, useTheme } from '../../theme';
import { PLAYLIST_ICON } from '../playlistActions';

const SIDE = 78;
const GAP = 2;

type Props = { cards: ContentCard[] };

export function Cover({ cards }: Props): ReactElement {
  const { colors } = useTheme();
  if (cards.length === 0) {
    return (
      <View style={[styles.cover, styles.empty, { backgroundColor: colors.surfaceVariant }]}>
        <Icon name={PLAYLIST_ICON} size={28} />
      </View>
    );
  }
  if (cards.length === 1) return <CardThumbnail card={cards[0]} size={SIDE} />;
  // Two or three items repeat to fill the grid, as they do on a screen.
  const places = cards.length === 2 ? [0, 1, 1, 0] : [0, 1, 2, 3];
  return (
    <View style={[styles.cover, styles.grid]}>
      {places.map((place, index) => (
        <CardThumbnail key={index} card={cards[place % cards.length]} size={(SIDE - GAP) / 2} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { width: SIDE, height: SIDE },
  empty: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
