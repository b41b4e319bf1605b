import { fold } from '@signage/core/api/search';

/** The form in which cities are searched, so that "St. Étienne" finds "Saint-Etienne". */
export function cityKey(name: string): string {
  return fold(name)
    .replace(/['’‘ʻ]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(/\bst /g, 'saint ')
    .trim();
}
