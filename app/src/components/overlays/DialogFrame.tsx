// A question in the middle of the screen, with its buttons always in reach.
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '../../services/i18n';
import { space } from '../../theme';
import { Button, type ButtonProps } from '../Button';
import { Overlay } from './Overlay';

type Props = {
  title: string;
  accept: ButtonProps;
  cancelLabel?: string | null;
  onCancel: () => void;
  children: ReactNode;
};

export function DialogFrame({
  title,
  accept,
  cancelLabel = t('common.action.cancel'),
  onCancel,
  children,
}: Props): ReactElement {
  return (
    <Overlay inline label={title} place="centre" onClose={onCancel}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}>
        <Text role="heading" aria-level={2} variant="titleLarge">
          {title}
        </Text>
        {children}
      </ScrollView>
      <View style={styles.buttons}>
        {cancelLabel !== null && <Button mode="text" label={cancelLabel} onPress={onCancel} />}
        <Button {...accept} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.xl, paddingBottom: space.sm, gap: space.md },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.lg,
  },
});
