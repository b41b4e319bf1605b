import Color from 'color';
import { darkTheme, lightTheme } from '../theme';

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s text has a contrast of 4.5 wherever it stands', (_, { colors, tones, palette }) => {
  const tints = Object.values(tones);
  const grounds = [
    colors.background,
    colors.elevation.level1,
    colors.elevation.level2,
    colors.elevation.level3,
    ...tints.map((tint) => tint.container),
  ];
  const inks = [
    colors.onSurface,
    colors.onSurfaceVariant,
    colors.primary,
    colors.error,
    ...tints.map((tint) => tint.main),
  ];
  const pairs = [
    ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
    ...palette.map(({ main, container }) => [main, container]),
    [colors.onPrimary, colors.primary],
    [colors.onError, colors.error],
    [colors.inversePrimary, colors.inverseSurface],
  ];
  expect(pairs.filter(([ink, ground]) => Color(ink).contrast(Color(ground)) < 4.5)).toEqual([]);
});
