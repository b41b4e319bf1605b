// Text in a place of fixed size, such as a bar or a calendar cell. Large text stops at a limit.
import type { ComponentProps, ReactElement } from 'react';
import { Text, type MD3TypescaleKey } from 'react-native-paper';
import { BROWSER_TEXT_SCALE } from '../services/browserTextScale';
import { useTheme } from '../theme';

type Props = Omit<ComponentProps<typeof Text>, 'variant'> & {
  variant: `${MD3TypescaleKey}`;
  maxFontSizeMultiplier: number;
};

export function CappedText({ style, variant, ...text }: Props): ReactElement {
  const font = useTheme().fonts[variant];
  // A phone applies the limit itself. In a browser the theme's fonts are already enlarged.
  const shrink = Math.min(1, text.maxFontSizeMultiplier / BROWSER_TEXT_SCALE);
  const size = { fontSize: font.fontSize * shrink, lineHeight: font.lineHeight * shrink };
  return <Text {...text} style={[font, size, style]} />;
}
