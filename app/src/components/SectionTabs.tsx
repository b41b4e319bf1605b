// The sections of one view, side by side under tabs.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Tabs, TabScreen, TabsProvider } from 'react-native-paper-tabs';
import { useTheme } from '../theme';

type Props = {
  /** Entries that are `false` are left out. */
  sections: ({ label: string; content: ReactNode } | false)[];
  onChange?: (index: number) => void;
};

export function SectionTabs({ sections, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <TabsProvider defaultIndex={0} onChangeIndex={onChange}>
      <Tabs
        uppercase={false}
        style={{
          ...styles.bar,
          backgroundColor: colors.background,
          borderColor: colors.outlineVariant,
        }}
        tabLabelStyle={styles.label}>
        {sections
          .filter((section) => section !== false)
          .map(({ label, content }) => (
            <TabScreen key={label} label={label}>
              {content}
            </TabScreen>
          ))}
      </Tabs>
    </TabsProvider>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: StyleSheet.hairlineWidth },
  // The library fades an inactive label below a readable contrast.
  label: { letterSpacing: 0, opacity: 1 },
});
