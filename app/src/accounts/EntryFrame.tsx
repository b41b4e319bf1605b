// The frame of everything before the tabs: a curved header with the app's icon, then a form.
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path, Rect } from 'react-native-svg';
import { lightTheme, space, useTheme } from '../theme';

const BRAND = lightTheme.colors;

type Props = { title: string; hint?: string; children: ReactNode };

export function EntryFrame({ title, hint, children }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // On a short phone, the form needs the room more than the header does.
  const header = useWindowDimensions().height < 640 ? 112 : 184;
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.fill}>
      <StatusBar style="light" />
      <View style={{ height: insets.top, backgroundColor: BRAND.primary }} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + space.xl }}>
        <View aria-hidden style={[styles.header, { height: header }]}>
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 100 100"
            preserveAspectRatio="none"
            style={StyleSheet.absoluteFill}>
            <Path d="M0 0H100V74Q50 124 0 74Z" fill={BRAND.primary} opacity={0.25} />
            <Path d="M0 0H100V66Q50 116 0 66Z" fill={BRAND.primary} />
          </Svg>
          <Svg
            width="100%"
            height={header * 0.56}
            viewBox="128 128 768 768"
            style={[styles.mark, { marginTop: header * 0.15 }]}>
            <Rect x={192} y={260} width={640} height={420} rx={56} fill={BRAND.surface} />
            <Path
              d="M448 376v188l164-94z"
              fill={BRAND.primary}
              stroke={BRAND.primary}
              strokeWidth={28}
              strokeLinejoin="round"
            />
            <Rect x={372} y={728} width={280} height={48} rx={24} fill={BRAND.primaryContainer} />
          </Svg>
        </View>
        <View style={styles.form}>
          <View style={styles.titles}>
            <Text role="heading" aria-level={1} variant="headlineSmall" style={styles.title}>
              {title}
            </Text>
            {hint && (
              <Text variant="bodyMedium" style={[styles.hint, { color: colors.onSurfaceVariant }]}>
                {hint}
              </Text>
            )}
          </View>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { alignItems: 'center' },
  mark: { position: 'relative' },
  form: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    padding: space.xl,
    paddingTop: space.lg,
    gap: space.md,
  },
  titles: { gap: space.xs, marginBottom: space.xs },
  title: { textAlign: 'center', fontWeight: '600' },
  hint: { textAlign: 'center' },
});
