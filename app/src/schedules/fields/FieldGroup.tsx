// A titled part of a form.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '../../components/SectionTitle';
import { space } from '../../theme';

type Props = { title: string; right?: ReactNode; children: ReactNode };

export function FieldGroup({ children, ...heading }: Props): ReactElement {
  return (
    <View style={styles.group}>
      <SectionTitle {...heading} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm } });
