// A forecast as screens get it, whichever server gave it.
export const SKIES = {
  clear: 'Clear',
  partly_cloudy: 'Partly cloudy',
  cloudy: 'Cloudy',
  fog: 'Fog',
  rain: 'Rain',
  sleet: 'Sleet',
  snow: 'Snow',
  thunder: 'Thunderstorms',
};
export type Sky = keyof typeof SKIES;

export type Hour = { at: number; celsius: number; sky: Sky; night: boolean };
export type Day = { date: string; high: number; low: number; sky: Sky };

/** Every hour ahead is kept, so that a screen which is offline still shows the right one. */
export type Forecast = { hours: Hour[]; days: Day[]; credit: string; keep_until?: number };
