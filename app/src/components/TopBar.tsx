// The app bar: Back or the bell, a title, actions, and a thin line while loading.
import { useRoute } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { AlertBell } from '../alerts/AlertBell';
import { useNav } from '../navigation/useNav';
import { useSystemBack } from '../navigation/useSystemBack';
import { t } from '../services/i18n';
import { useDebounced } from '../services/useDebounced';
import { space, useTheme } from '../theme';
import { CappedText } from './CappedText';
import { IconAction } from './IconAction';

export type TopBarProps = {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  loading?: boolean;
  /** Shows Back even on a tab's first view, and replaces what it does. */
  onBack?: () => void;
};

export function TopBar({ title, subtitle, actions, loading, onBack }: TopBarProps): ReactElement {
  const { colors } = useTheme();
  const nav = useNav();
  const { key } = useRoute();
  const isFirst = nav.getState().routes[0]?.key === key;
  const back = onBack ?? (isFirst ? undefined : nav.goBack);
  useSystemBack(onBack);
  // Most requests end before this, so the line does not flicker with each live update.
  const slow = useDebounced(loading, 300);
  useEffect(() => nav.setOptions({ title }), [nav, title]);
  return (
    <View style={styles.bar}>
      {back && (
        <IconAction
          icon="arrow-left"
          label={t('common.action.back')}
          onPress={back}
          color={colors.onSurface}
        />
      )}
      <View style={[styles.titles, !back && styles.inset]}>
        <CappedText
          role="heading"
          aria-level={1}
          variant="titleLarge"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}>
          {title}
        </CappedText>
        {subtitle && (
          <CappedText
            variant="bodySmall"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={{ color: colors.onSurfaceVariant }}>
            {subtitle}
          </CappedText>
        )}
      </View>
      {actions}
      {!back && <AlertBell />}
      {loading && slow && (
        <View aria-hidden style={styles.line}>
          <ProgressBar indeterminate style={styles.progress} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  titles: { flex: 1, padding: space.xs },
  inset: { paddingLeft: space.md },
  title: { fontWeight: '600' },
  line: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 2 },
  progress: { height: 2 },
});
