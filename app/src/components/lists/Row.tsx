// A plain list row: an icon, a title, a line below, and a value, tick, switch or chevron.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { useLargeText } from '../../services/useTextScale';
import { space, useTheme } from '../../theme';
import { Hint } from '../Hint';
import { Icon } from '../Icon';
import { RowMark, type Mark } from './RowMark';

export type RowProps = {
  title: string;
  description?: string;
  icon?: string;
  iconColor?: string;
  /** In place of the icon, such as a thumbnail. */
  left?: ReactNode;
  value?: string;
  /** Beside the part that is tapped, so it may hold a button of its own. */
  right?: ReactNode;
  chevron?: boolean;
  /** Makes the whole row a switch, a checkbox or a radio button, whose state is `checked`. */
  mark?: Mark;
  checked?: boolean;
  expanded?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  /** No side padding, for a row inside a card or a padded body. */
  flush?: boolean;
  onPress?: () => unknown;
  onLongPress?: () => void;
};

export function Row(props: RowProps): ReactElement {
  const {
    title,
    description,
    icon,
    value,
    mark,
    checked = false,
    expanded,
    disabled,
    onPress,
  } = props;
  const { colors } = useTheme();
  const valueBelow = useLargeText();
  const ink = disabled ? colors.onSurfaceDisabled : props.destructive ? colors.error : undefined;
  const style = [styles.main, props.flush && styles.flush];
  const content = (
    <>
      {props.left ?? (icon && <Icon name={icon} color={ink ?? props.iconColor} />)}
      <View style={styles.words}>
        <Text variant="bodyLarge" style={{ color: ink ?? colors.onSurface }}>
          {title}
        </Text>
        {description ? <Hint>{description}</Hint> : null}
        {value && valueBelow ? <Hint>{value}</Hint> : null}
      </View>
      {value && !valueBelow ? (
        <Text variant="bodyMedium" style={[styles.value, { color: colors.onSurfaceVariant }]}>
          {value}
        </Text>
      ) : null}
      {mark && <RowMark mark={mark} checked={checked} disabled={disabled} />}
      {props.chevron && <Icon name="chevron-right" size={20} />}
      {expanded !== undefined && <Icon name={expanded ? 'chevron-up' : 'chevron-down'} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <TouchableRipple
          role={mark ?? 'button'}
          aria-checked={mark && checked}
          aria-expanded={expanded}
          disabled={disabled}
          onPress={() => void onPress()}
          onLongPress={props.onLongPress}
          style={style}>
          {content}
        </TouchableRipple>
      ) : (
        <View style={style}>{content}</View>
      )}
      {props.right ? <View style={!props.flush && styles.right}>{props.right}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  flush: { paddingHorizontal: 0 },
  words: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
  right: { paddingRight: space.sm },
});
