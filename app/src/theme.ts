// Every colour and measure of the app, in light and dark. LOOK.md says how they are used.
import {
  MD3DarkTheme,
  MD3LightTheme,
  useTheme as usePaperTheme,
  type MD3Theme,
} from 'react-native-paper';
import { BROWSER_TEXT_SCALE } from './services/browserTextScale';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { sm: 8, md: 12, lg: 20 } as const;
/** The smallest thing that a thumb can hit. */
export const TOUCH = 44;
/** On wide windows, content keeps to a column of this width. */
export const COLUMN = 720;

export type Tone = 'good' | 'warning' | 'danger' | 'info' | 'neutral';
/** `main` reads as text on `container` and on any surface; `edge` outlines a container. */
export type Tint = { main: string; container: string; edge: string };

export type Theme = MD3Theme & {
  tones: Record<Tone, Tint>;
  /** For things told apart by colour, such as calendar blocks. */
  palette: readonly [Tint, ...Tint[]];
  /** A screen's own black, and what is drawn over pictures: the same in light and dark. */
  stage: { background: string; text: string; scrim: string };
};

const tint = (main: string, container: string, edge: string): Tint => ({ main, container, edge });
const stage = { background: '#000000', text: '#ffffff', scrim: 'rgba(0, 0, 0, 0.62)' };

const fonts = Object.fromEntries(
  Object.entries(MD3LightTheme.fonts).map(([name, font]) => [
    name,
    'fontSize' in font
      ? {
          ...font,
          fontSize: font.fontSize * BROWSER_TEXT_SCALE,
          lineHeight: font.lineHeight * BROWSER_TEXT_SCALE,
        }
      : font,
  ]),
) as MD3Theme['fonts'];

export const lightTheme: Theme = {
  ...MD3LightTheme,
  fonts,
  roundness: 5,
  colors: {
    ...MD3LightTheme.colors,
    primary: '#0074a8',
    onPrimary: '#ffffff',
    primaryContainer: '#c0e2ff',
    onPrimaryContainer: '#001e30',
    secondary: '#8a5a00',
    onSecondary: '#ffffff',
    // Paper marks what is selected with this pair, and amber would read as "needs attention".
    secondaryContainer: '#d3eaff',
    onSecondaryContainer: '#001e30',
    tertiary: '#8a5a00',
    // The time picker marks AM or PM with this pair.
    tertiaryContainer: '#c0e2ff',
    onTertiaryContainer: '#001e30',
    error: '#c0201f',
    errorContainer: '#feedeb',
    onErrorContainer: '#5c0a0a',
    background: '#f9fdff',
    onBackground: '#151c22',
    surface: '#f9fdff',
    onSurface: '#151c22',
    surfaceVariant: '#e3eff9',
    onSurfaceVariant: '#465561',
    surfaceDisabled: 'rgba(21, 28, 34, 0.1)',
    onSurfaceDisabled: 'rgba(21, 28, 34, 0.42)',
    outline: '#6f7f8c',
    outlineVariant: '#d0dbe4',
    inverseSurface: '#283138',
    inverseOnSurface: '#edf2f7',
    inversePrimary: '#8ccdff',
    backdrop: 'rgba(10, 22, 32, 0.45)',
    elevation: {
      level0: 'transparent',
      level1: '#f1f6fa',
      level2: '#edf3f8',
      level3: '#eaf2f9',
      level4: '#e6eef6',
      level5: '#e1eaf3',
    },
  },
  tones: {
    good: tint('#00774a', '#e4f5ec', '#b3dec7'),
    warning: tint('#8a5a00', '#fdf1da', '#ecd29b'),
    danger: tint('#c0201f', '#feedeb', '#f3c1bc'),
    info: tint('#00689a', '#e6f3fe', '#b5d8f3'),
    neutral: tint('#505d68', '#edf1f4', '#d3dbe1'),
  },
  palette: [
    tint('#005a85', '#cfe8ff', '#7fb8e3'),
    tint('#754b00', '#ffe6b8', '#dcb15c'),
    tint('#006056', '#c4efe7', '#68bfb1'),
    tint('#6339a3', '#e9ddff', '#b79be6'),
    tint('#9a2257', '#ffdbe7', '#e594b3'),
    tint('#425f00', '#dcedb8', '#9fbc62'),
    tint('#933510', '#ffdecf', '#e8a283'),
    tint('#3547a0', '#dde2ff', '#9ba8ea'),
  ],
  stage,
};

export const darkTheme: Theme = {
  ...MD3DarkTheme,
  fonts,
  roundness: 5,
  colors: {
    ...MD3DarkTheme.colors,
    primary: '#8ccdff',
    onPrimary: '#00344e',
    primaryContainer: '#004b6f',
    onPrimaryContainer: '#cbe6ff',
    secondary: '#f5bf62',
    onSecondary: '#432c00',
    secondaryContainer: '#1c425c',
    onSecondaryContainer: '#cbe6ff',
    tertiary: '#f5bf62',
    tertiaryContainer: '#004b6f',
    onTertiaryContainer: '#cbe6ff',
    error: '#ffa59c',
    onError: '#5c0a0a',
    errorContainer: '#3b1c1b',
    onErrorContainer: '#ffdad5',
    background: '#0f161c',
    onBackground: '#e1e8ee',
    surface: '#0f161c',
    onSurface: '#e1e8ee',
    surfaceVariant: '#24313c',
    onSurfaceVariant: '#b3c1cd',
    surfaceDisabled: 'rgba(225, 232, 238, 0.12)',
    onSurfaceDisabled: 'rgba(225, 232, 238, 0.42)',
    outline: '#8594a1',
    outlineVariant: '#33414c',
    inverseSurface: '#e1e8ee',
    inverseOnSurface: '#1d262d',
    inversePrimary: '#00689a',
    backdrop: 'rgba(0, 0, 0, 0.6)',
    elevation: {
      level0: 'transparent',
      level1: '#161f27',
      level2: '#1a252e',
      level3: '#1e2a34',
      level4: '#212e39',
      level5: '#25333f',
    },
  },
  tones: {
    good: tint('#6fd9a4', '#122b20', '#22503b'),
    warning: tint('#f5bf62', '#30260f', '#5a461b'),
    danger: tint('#ffa59c', '#371b1a', '#66302d'),
    info: tint('#8ccdff', '#122a3b', '#224a66'),
    neutral: tint('#b3c1cd', '#1c252d', '#36434e'),
  },
  palette: [
    tint('#b5ddff', '#0d4263', '#3b7eab'),
    tint('#ffdc9c', '#523a06', '#9c7524'),
    tint('#a2e9dd', '#064740', '#2c897d'),
    tint('#dfccff', '#432a6e', '#7f5fba'),
    tint('#ffc9dc', '#651c3d', '#ad5079'),
    tint('#cfe69f', '#31440a', '#678528'),
    tint('#ffcfb9', '#632a11', '#ad5d3a'),
    tint('#ccd4ff', '#28346f', '#5b6bbd'),
  ],
  stage,
};

export function useTheme(): Theme {
  return usePaperTheme<Theme>();
}
