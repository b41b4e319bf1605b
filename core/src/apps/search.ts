import { fold } from '../api/search';

type Listed = { name: string; description: string };

/** The apps whose name or description holds every word of `q`. Matches by name come first. */
export function searchCatalogue<App extends Listed>(apps: App[], q: string): App[] {
  const plain = (text: string) => fold(text).replaceAll('-', '');
  const words = plain(q).split(/\s+/);
  const holds = (text: string) => words.every((word) => plain(text).includes(word));
  return apps
    .filter(({ name, description }) => holds(`${name} ${description}`))
    .sort((a, b) => Number(holds(b.name)) - Number(holds(a.name)));
}
