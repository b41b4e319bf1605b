// Reading and writing server data from views, typed by the route.
import type { Page } from '@signage/core/api/page';
import type { Route, RouteInput, RouteResponse } from '@signage/core/api/route';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useInView } from '../../navigation/useInView';
import { toast } from '../feedback/toast';
import { keyOf, refreshAll } from './cache';
import { call } from './client';
import type { Parts } from './send';

type ReadOptions = {
  enabled?: boolean;
  /** Other resources whose changes alter this answer, such as `playlists`. */
  alsoOn?: string[];
  /** Shows the last answer while one for new input loads. Lists do by default. */
  keepPrevious?: boolean;
  pollMs?: number | false;
};

/** What a page needs to know of a query to show its state. */
export type Loadable = Pick<
  UseQueryResult,
  'isFetching' | 'isPaused' | 'error' | 'dataUpdatedAt'
> & {
  refetch: () => Promise<unknown>;
};

export type ApiList<T> = Loadable & {
  /** Undefined until the first page has come. */
  items: T[] | undefined;
  hasMore: boolean;
  loadMore: () => void;
};

type ItemOf<R extends Route> = RouteResponse<R> extends Page<infer T> ? T : never;

function useReadOptions({ enabled, alsoOn, pollMs }: ReadOptions) {
  // A view that is covered, or in another tab, catches up when it returns.
  return { enabled, meta: { alsoOn }, refetchInterval: pollMs, subscribed: useInView() };
}

export function useApiQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: ReadOptions = {},
): UseQueryResult<RouteResponse<R>> {
  return useQuery({
    ...useReadOptions(options),
    queryKey: keyOf(route, input),
    queryFn: () => call(route, input),
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
}

/** A list that the server gives in pages. `firstPage` carries whatever comes beside the items. */
export function useApiList<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: ReadOptions = {},
): ApiList<ItemOf<R>> & { firstPage: RouteResponse<R> | undefined } {
  const result = useInfiniteQuery({
    ...useReadOptions(options),
    queryKey: [...keyOf(route, input), 'pages'],
    queryFn: async ({ pageParam }) => {
      const query = { ...((input as Parts).query as object), cursor: pageParam ?? undefined };
      return (await call(route, { ...input, query })) as Page<ItemOf<R>>;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    placeholderData: options.keepPrevious === false ? undefined : keepPreviousData,
  });
  const { isFetching, isPaused, error, dataUpdatedAt, refetch, hasNextPage } = result;
  // Offline, the rows of another filter would pass for this one's.
  const pages = result.isPlaceholderData && isPaused ? undefined : result.data?.pages;
  return {
    items: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    firstPage: pages?.[0] as RouteResponse<R> | undefined,
    hasMore: hasNextPage,
    loadMore: () => {
      if (hasNextPage && !isFetching) void result.fetchNextPage();
    },
    isFetching,
    isPaused,
    error,
    dataUpdatedAt,
    refetch,
  };
}

/** Sends an edit, then refreshes the cache, so that every list shows it. */
export async function save<R extends Route>(
  route: R,
  input: RouteInput<R>,
): Promise<RouteResponse<R>> {
  const answer = await call(route, input);
  void refreshAll();
  return answer;
}

/** `save` for a button or a switch: it tells when it is busy, and shows a failure as a toast. */
export function useApiMutation<R extends Route>(
  route: R,
  onSuccess?: (answer: RouteResponse<R>) => void,
): UseMutationResult<RouteResponse<R>, Error, RouteInput<R>> {
  return useMutation({
    mutationFn: (input: RouteInput<R>) => save(route, input),
    onSuccess: (answer) => onSuccess?.(answer),
    onError: (error: Error) => toast.error(error),
  });
}
