// Shows a query's data, or why there is none.
import type { ReactElement, ReactNode } from 'react';
import type { Loadable } from '../services/api/hooks';
import { isGone, NotLoaded } from './NotLoaded';

type Props<T> = { query: Loadable & { data: T | undefined }; children: (data: T) => ReactNode };

export function Loaded<T>({ query, children }: Props<T>): ReactElement {
  return query.data === undefined || isGone(query) ? (
    <NotLoaded query={query} />
  ) : (
    <>{children(query.data)}</>
  );
}
