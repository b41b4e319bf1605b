// Puts a heading before each location's screens, which the server lists together.
import type { Screen } from '@signage/core/screens/screen';

export type LocationGroup = { id: string; name: string; screens: Screen[] };

export function groupByLocation(screens: Screen[]): (LocationGroup | Screen)[] {
  const groups = new Map<string, LocationGroup>();
  // A screen that moves between two requests for pages can come in both.
  for (const screen of new Map(screens.map((one) => [one.id, one])).values()) {
    const { location_id: id, location_name: name } = screen;
    const group = groups.get(id) ?? { id, name, screens: [] };
    groups.set(id, group);
    group.screens.push(screen);
  }
  return [...groups.values()].flatMap((group) => [group, ...group.screens]);
}
