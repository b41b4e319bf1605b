// The sections of one view, side by side under tabs.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Tabs, TabScreen, TabsProvider } from 'react-native-paper-tabs';
import { SectionTabBar } from './SectionTabBar';

type Props = {
  /** Entries that are `false` are left out. */
  sections: ({ label: string; content: ReactNode } | false)[];
  onChange?: (index: number) => void;
};

export function SectionTabs({ sections, onChange }: Props): ReactElement {
  const shown = sections.filter((section) => section !== false);
  return (
    <TabsProvider defaultIndex={0} onChangeIndex={onChange}>
      <SectionTabBar labels={shown.map(({ label }) => label)} />
      <Tabs tabHeaderStyle={styles.hidden}>
        {shown.map(({ label, content }) => (
          <TabScreen key={label} label={label}>
            {content}
          </TabScreen>
        ))}
      </Tabs>
    </TabsProvider>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
