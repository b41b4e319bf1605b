// The selected zone's outline and handles. They have two colours, to show on any picture.
import type { Box } from '@signage/core/layouts/zones';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lightTheme } from '../../theme';
import { HANDLES, MIDDLE } from './dragging';
import { placed } from './LayoutDrawing';

type Props = { box: Box; scale: number };

const DOT = 12;

export function SelectionFrame({ box, scale }: Props): ReactElement {
  const [width, height] = [box.w * scale, box.h * scale];
  // A short side has no room for a dot between its corners.
  const handles = HANDLES.filter(
    ({ x, y }) => (x !== MIDDLE.x || width > 3 * DOT) && (y !== MIDDLE.y || height > 3 * DOT),
  );
  return (
    <View style={[styles.frame, placed(box, scale)]}>
      {handles.map(({ x, y }) => (
        <View key={`${x} ${y}`} style={[styles.dot, { left: x * width, top: y * height }]} />
      ))}
    </View>
  );
}

const { primary, onPrimary } = lightTheme.colors;

const styles = StyleSheet.create({
  frame: { boxShadow: `0 0 0 1px ${onPrimary}, 0 0 0 3px ${primary}` },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    margin: -DOT / 2,
    borderRadius: DOT / 2,
    borderWidth: 2,
    borderColor: primary,
    backgroundColor: onPrimary,
  },
});
