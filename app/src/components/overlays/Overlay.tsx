// The backdrop and panel that sheets and dialogs share.
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDialogs } from '../../services/feedback/dialogs';
import { useTextScale } from '../../services/useTextScale';
import { radius, space, useTheme } from '../../theme';

type Props = {
  label: string;
  place: 'bottom' | 'centre';
  /** A fixed height, for a list that would otherwise jump as it is searched. */
  tall?: boolean;
  /** Drawn within its parent on phones, since iOS presents only one modal at a time. */
  inline?: boolean;
  onClose: () => void;
  children: ReactNode;
  /** Drawn over the panel. */
  above?: ReactNode;
};

const TALL = 640;
const RISE = { from: { opacity: 0, translateY: 32 }, to: { opacity: 1, translateY: 0 } };

export function Overlay({
  label,
  place,
  tall,
  inline,
  onClose,
  children,
  above,
}: Props): ReactElement {
  const { colors, dark } = useTheme();
  const insets = useSafeAreaInsets();
  // In a browser, the library's backdrop would keep its size when the phone is turned.
  const frame = useWindowDimensions();
  const height = TALL * useTextScale();
  const isSheet = place === 'bottom';
  // Android sends Back to the sheet's own window, even while a question is drawn inside it.
  const goBack = (): void => {
    const [question] = useDialogs.getState().queue;
    if (question && !inline && Platform.OS === 'android') question.close(false);
    else onClose();
  };
  return (
    <Modal
      isVisible
      aria-label={label}
      coverScreen={!inline || Platform.OS === 'web'}
      statusBarTranslucent
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      animationIn={RISE}
      animationInTiming={160}
      backdropColor={colors.backdrop}
      backdropOpacity={1}
      backdropTransitionInTiming={160}
      onBackdropPress={onClose}
      onBackButtonPress={goBack}
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { paddingTop: insets.top + space.xl }, !isSheet && styles.centred]}>
        <View
          accessibilityViewIsModal
          style={[
            styles.panel,
            { backgroundColor: dark ? colors.elevation.level1 : colors.surface },
            isSheet ? [styles.sheet, { paddingBottom: insets.bottom + space.sm }] : styles.dialog,
            tall && { height },
          ]}>
          {children}
        </View>
      </KeyboardAvoidingView>
      {above}
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center', paddingHorizontal: space.xl },
  panel: { width: '100%', flexShrink: 1, overflow: 'hidden' },
  sheet: { maxWidth: 560, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  dialog: { maxWidth: 420, borderRadius: radius.lg, marginBottom: space.xl },
});
