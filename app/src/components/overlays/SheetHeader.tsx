// A sheet's title and its way out.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { IconAction } from '../IconAction';
import { SectionTitle } from '../SectionTitle';

type Props = { title: string; onClose: () => void };

export function SheetHeader({ title, onClose }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <SectionTitle
        title={title}
        right={<IconAction icon="close" label={t('common.action.close')} onPress={onClose} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
});
