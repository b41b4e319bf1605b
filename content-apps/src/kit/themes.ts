// The colour themes. A frame sets its theme as CSS variables, which views name through `paint`.
const ON_DARK = { good: '#6fe3a1', warn: '#ffcf5c', bad: '#ffa399' };
const ON_LIGHT = { good: '#00663f', warn: '#7a4f00', bad: '#b01c1b' };

// prettier-ignore
export const THEMES = {
  midnight: { ground: '#0b1b2e', panel: '#17304d', ink: '#ffffff', muted: '#adc2d9', accent: '#6cc8ff', ...ON_DARK },
  charcoal: { ground: '#161616', panel: '#2b2a28', ink: '#faf7f0', muted: '#bdb8ad', accent: '#ffc233', ...ON_DARK },
  ocean: { ground: '#004f78', panel: '#003b5b', ink: '#ffffff', muted: '#c0e2ff', accent: '#ffd666', ...ON_DARK },
  forest: { ground: '#0f3328', panel: '#1b4738', ink: '#f8f6ea', muted: '#b9d2c2', accent: '#e8cf8a', ...ON_DARK },
  berry: { ground: '#45102f', panel: '#5f1c43', ink: '#fff5f8', muted: '#ebbfd3', accent: '#ffb98a', ...ON_DARK },
  daylight: { ground: '#f9fdff', panel: '#e2eff8', ink: '#0e2233', muted: '#465c6e', accent: '#00689a', ...ON_LIGHT },
  paper: { ground: '#faf3e6', panel: '#efe3cc', ink: '#2a1f17', muted: '#655444', accent: '#a3361a', ...ON_LIGHT },
  sunshine: { ground: '#ffd84a', panel: '#ffe891', ink: '#1c1600', muted: '#54430a', accent: '#9c1608', ...ON_LIGHT },
};

export type ThemeName = keyof typeof THEMES;
export type Tone = keyof (typeof THEMES)[ThemeName];

/** Every other tone is legible on `ground` and `panel`, and `ground` is legible on them. */
export const paint = (tone: Tone): string => `var(--app-${tone})`;

export function themeVariables(name: ThemeName): Record<string, string> {
  const variables: Record<string, string> = {};
  for (const [tone, colour] of Object.entries(THEMES[name])) variables[`--app-${tone}`] = colour;
  return variables;
}

export const SANS = 'Roboto, "Helvetica Neue", "Segoe UI", Arial, sans-serif';
export const SERIF = 'Georgia, "Noto Serif", "Times New Roman", serif';
export const MONO = '"Roboto Mono", Menlo, Consolas, "DejaVu Sans Mono", monospace';
