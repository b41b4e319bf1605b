// The search box of a list. `useSearch` holds its text.
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { t } from '../../services/i18n';
import { space, TOUCH, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { IconAction } from '../IconAction';

type Props = { value: string; onChange: (text: string) => void; label?: string };

export function SearchField({
  value,
  onChange,
  label = t('common.action.search'),
}: Props): ReactElement {
  const { colors, fonts } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.elevation.level3 }]}>
      <View style={styles.icon}>
        <Icon name="magnify" size={22} />
      </View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        value={value}
        onChangeText={onChange}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          styles.input,
          {
            color: colors.onSurface,
            outlineColor: colors.primary,
            fontFamily: fonts.bodyLarge.fontFamily,
            fontSize: fonts.bodyLarge.fontSize,
          },
        ]}
      />
      {value !== '' && (
        <View style={styles.clear}>
          <IconAction
            icon="close"
            label={t('common.field.clearSearch')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: TOUCH / 2, justifyContent: 'center' },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  input: { minHeight: TOUCH, paddingHorizontal: TOUCH, borderRadius: TOUCH / 2 },
  clear: { position: 'absolute', right: 0 },
});
