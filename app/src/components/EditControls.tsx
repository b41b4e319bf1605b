// Controls that change something. Each follows the edit guard, so views need not.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useEditGuard, type Need } from '../services/useEditGuard';
import { radius, space, useTheme } from '../theme';
import { Button, type ButtonProps } from './Button';
import { IconAction, type IconActionProps } from './IconAction';
import { Row, type RowProps } from './lists/Row';

type Control = { onPress: () => unknown; disabled?: boolean; need?: Need };

function useGuarded<P extends Control>(props: P): P | null {
  const { visible, disabled, guard } = useEditGuard(props.need);
  return visible
    ? { ...props, disabled: disabled || props.disabled, onPress: guard(props.onPress) }
    : null;
}

export function EditButton(props: ButtonProps & Control): ReactElement | null {
  const guarded = useGuarded(props);
  return guarded && <Button {...guarded} />;
}

export function EditIconAction(props: IconActionProps & Control): ReactElement | null {
  const guarded = useGuarded(props);
  return guarded && <IconAction {...guarded} />;
}

export function EditRow(props: RowProps & Control): ReactElement | null {
  const guarded = useGuarded(props);
  return guarded && <Row {...guarded} />;
}

/** A view's main action, floating over its list. Give it to `Page` as `fab`. */
export function EditFab(props: ButtonProps & Control): ReactElement | null {
  const { colors } = useTheme();
  const guarded = useGuarded(props);
  const raised = guarded?.disabled
    ? { backgroundColor: colors.elevation.level5 }
    : { boxShadow: `0 2px 8px ${colors.backdrop}` };
  return guarded && <Button icon="plus" {...guarded} style={[styles.fab, raised]} />;
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    minHeight: 56,
    borderRadius: radius.lg,
  },
});
