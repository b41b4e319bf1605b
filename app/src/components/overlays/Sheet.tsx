// A panel that rises from the bottom. It is open for as long as it is rendered.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInView } from '../../navigation/useInView';
import { space } from '../../theme';
import { FeedbackHost } from './FeedbackHost';
import { Overlay } from './Overlay';
import { SheetHeader } from './SheetHeader';

type Props = {
  title: string;
  onClose: () => void;
  /** A fixed height, which a `PagedList` needs. */
  tall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

export function Sheet({ title, onClose, tall, footer, children }: Props): ReactElement | null {
  // A link or a notification can open another view, which the sheet would lie on top of.
  if (!useInView()) return null;
  return (
    <Overlay label={title} place="bottom" tall={tall} onClose={onClose} above={<FeedbackHost />}>
      <SheetHeader title={title} onClose={onClose} />
      <View style={tall ? styles.tall : styles.fitted}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  tall: { flex: 1 },
  fitted: { flexShrink: 1 },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.sm },
});
