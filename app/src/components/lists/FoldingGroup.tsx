// Rows that fold away under a heading.
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { Row } from './Row';

type Props = {
  title: string;
  description?: string;
  icon?: string;
  startOpen?: boolean;
  children: ReactNode;
};

export function FoldingGroup({ startOpen = false, children, ...heading }: Props): ReactElement {
  const { colors } = useTheme();
  const [open, setOpen] = useState(startOpen);
  return (
    <View style={[styles.group, { borderColor: colors.outlineVariant }]}>
      <View style={open && { backgroundColor: colors.elevation.level2 }}>
        <Row
          {...heading}
          iconColor={colors.primary}
          expanded={open}
          onPress={() => setOpen(!open)}
        />
      </View>
      {open && children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { borderBottomWidth: StyleSheet.hairlineWidth } });
