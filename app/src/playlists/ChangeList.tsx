// What changed from one design to another, a line each.
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Hint } from '../components/Hint';
import { Icon } from '../components/Icon';
import { Spinner } from '../components/Spinner';
import { t } from '../services/i18n';
import { space } from '../theme';
import { changesBetween, type Change } from './draft/changes';
import type { Design } from './draft/design';
import { useCards } from './useCards';
import { describeChange } from './words';

const ICONS: Record<Change['kind'], string> = {
  name: 'pencil-outline',
  transition: 'transition',
  order: 'swap-vertical',
  added: 'plus-circle-outline',
  removed: 'minus-circle-outline',
  setting: 'tune-variant',
};

type Props = { before: Design; after: Design };

export function ChangeList({ before, after }: Props): ReactElement {
  const items = useMemo(() => [...before.items, ...after.items], [before, after]);
  const { cards, settled } = useCards(items);
  const changes = changesBetween(before, after);
  if (changes.length === 0) return <Hint>{t('playlists.change.none')}</Hint>;
  if (!settled) return <Spinner />;
  return (
    <View role="list" style={styles.list}>
      {changes.map((change, index) => (
        <View key={index} role="listitem" style={styles.line}>
          <Icon name={ICONS[change.kind]} size={20} />
          <Text variant="bodyMedium" style={styles.words}>
            {describeChange(change, after, cards)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  line: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
