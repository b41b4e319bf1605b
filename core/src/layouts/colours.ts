// The colours that a layout can be asked for by name, in a prompt or from the designer's swatches.
export const NAMED_COLOURS = {
  white: '#ffffff',
  black: '#000000',
  navy: '#17324d',
  blue: '#0b57a4',
  teal: '#00696d',
  green: '#1e6b45',
  yellow: '#f6c445',
  orange: '#e8710a',
  red: '#b3261e',
  pink: '#f2a7c3',
  purple: '#5b3a9e',
  brown: '#5d4030',
  cream: '#f5f1e8',
} as const;

export type ColourName = keyof typeof NAMED_COLOURS;
