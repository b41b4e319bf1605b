// A location above its screens, with a way to select them all.
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { EditButton } from '../../components/EditControls';
import { Hint } from '../../components/Hint';
import { formatCount } from '../../services/format';
import { t } from '../../services/i18n';
import { space, TOUCH } from '../../theme';

type Props = {
  id: string;
  name: string;
  count: number;
  selected: boolean;
  onSelect: (id: string, select: boolean) => void;
};

export const LocationHeading = memo(function LocationHeading({
  id,
  name,
  count,
  selected,
  onSelect,
}: Props): ReactElement {
  const action = selected ? 'deselect' : 'select';
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Text
          role="heading"
          aria-level={2}
          variant="titleSmall"
          numberOfLines={2}
          style={styles.name}>
          {name}
        </Text>
        <Hint>{formatCount(count)}</Hint>
      </View>
      <EditButton
        mode="text"
        label={t(`screens.list.${action}`)}
        accessibilityLabel={t(`screens.list.${action}At`, { name })}
        onPress={() => onSelect(id, !selected)}
        style={styles.button}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1, fontWeight: '700' },
  button: { marginRight: -space.md },
});
