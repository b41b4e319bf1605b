/** Besides rules, what a schedule's answers depend on. */
export const SCHEDULE_INPUTS = [
  'takeovers',
  'screens',
  'locations',
  'tags',
  'playlists',
  'layouts',
  'assets',
];
