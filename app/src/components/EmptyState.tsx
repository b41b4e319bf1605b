// What a view shows in place of content: why there is none, and what to do next.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '../services/i18n';
import { radius, space, useTheme } from '../theme';
import { Button } from './Button';
import { EditButton } from './EditControls';
import { Icon } from './Icon';

export type EmptyStateProps = {
  icon: string;
  title: string;
  hint?: string;
  /** With `edits`, the button follows the edit guard. */
  action?: { label: string; onPress: () => unknown; edits?: boolean };
};

/** For a search that found nothing. */
export function noMatches(): EmptyStateProps {
  return {
    icon: 'magnify',
    title: t('common.state.noMatches'),
    hint: t('common.state.noMatchesHint'),
  };
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactElement {
  const { colors, tones } = useTheme();
  const ActionButton = action?.edits ? EditButton : Button;
  return (
    <View style={styles.state}>
      <View style={[styles.badge, { backgroundColor: tones.info.container }]}>
        <Icon name={icon} size={32} color={tones.info.main} />
      </View>
      <Text role="heading" aria-level={2} variant="titleMedium" style={styles.words}>
        {title}
      </Text>
      {hint && (
        <Text variant="bodyMedium" style={[styles.words, { color: colors.onSurfaceVariant }]}>
          {hint}
        </Text>
      )}
      {action && (
        <ActionButton
          mode="tonal"
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.xl, paddingVertical: 40 },
  badge: { padding: space.lg, borderRadius: radius.lg, marginBottom: space.sm },
  words: { textAlign: 'center', maxWidth: 340 },
  action: { marginTop: space.sm },
});
