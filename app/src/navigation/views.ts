// How a feature declares its views. Each `routes.ts` adds its names and params to `ViewParams`.
import type { ComponentType } from 'react';

export interface ViewParams {
  More: undefined;
}

export type ViewName = keyof ViewParams;
export type ViewProps<N extends ViewName> = { route: { params: ViewParams[N] } };

export type TabName = 'Dashboard' | 'Screens' | 'Media' | 'Playlists' | 'More';

export type ViewDefinition<N extends ViewName> = {
  /** Under /app/, such as `screens/:id`. Other params go in the query string. */
  path: string;
  /** A function, so that the view's code runs only once it is opened. */
  component: () => ComponentType<ViewProps<N>>;
  /** For params that are not strings. */
  parse?: Record<string, (value: string) => unknown>;
};

export type Feature = {
  /** Where a link to one of its views opens. */
  tab: TabName;
  views: { [N in ViewName]?: ViewDefinition<N> };
  /** Mounted for as long as someone is signed in, such as a queue. */
  background?: ComponentType[];
  /** Loads its main list on connecting, so that it opens offline even if never visited. */
  prefetch?: () => void;
};
