// Stands in for what is loading.
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { t } from '../services/i18n';
import { useTheme } from '../theme';

export function Spinner(): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.state.loading')}
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: 32 } });
