import { useState } from 'react';
import { useDebounced } from './useDebounced';

/** What is typed in a search field, and `q`: the same once typing pauses, for the server. */
export function useSearch(): {
  search: string;
  onSearch: (text: string) => void;
  q: string | undefined;
} {
  const [search, onSearch] = useState('');
  return { search, onSearch, q: useDebounced(search.trim()) || undefined };
}
