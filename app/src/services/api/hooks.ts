// Reading and writing server data from views, typed by the route.
import type { Page } from '@signage/core/api/page';
import type { Route, RouteInput, RouteResponse } from '@signage/core/api/route';
import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type Query,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useInView } from '../../navigation/useInView';
import { toast } from '../feedback/toast';
import { keyOf, queryClient, refreshAll } from './cache';
import { call } from './client';
import type { Parts } from './send';

type ReadOptions = {
  enabled?: boolean;
  /** Other resources whose changes alter this answer, such as `playlists`. */
  alsoOn?: string[];
  /** Shows the last answer while one for new input loads. Lists do by default. */
  keepPrevious?: boolean;
  pollMs?: number | false;
  /** Never shown from the cache, for an answer that would mislead once old. */
  live?: boolean;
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

function useReadOptions({ enabled, alsoOn, pollMs, live }: ReadOptions) {
  // A view that is covered, or in another tab, catches up when it returns.
  return {
    enabled,
    meta: { alsoOn },
    refetchInterval: pollMs,
    subscribed: useInView(),
    ...(live && { gcTime: 0 }),
  };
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

/** The answers so far, each with the cursor that asked for it. */
export type Pages<Answer> = InfiniteData<Answer, string | null>;

type ListOptions<R extends Route> = ReadOptions & {
  /** Takes the place of fetching every loaded page again. */
  refetchPages?: (held: Pages<RouteResponse<R>>) => Promise<Pages<RouteResponse<R>>>;
};

type Paged<R extends Route, T> = ApiList<T> & {
  pages: RouteResponse<R>[] | undefined;
  /** The first answer whole, for whatever comes beside the items. */
  firstPage: RouteResponse<R> | undefined;
};

function pagesQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  pageIn: (answer: RouteResponse<R>) => Page<unknown>,
) {
  return infiniteQueryOptions({
    queryKey: [...keyOf(route, input), 'pages'],
    queryFn: ({ pageParam }) => {
      const part = route.query ? 'query' : 'body';
      const sent = { ...((input as Parts)[part] as object), cursor: pageParam ?? undefined };
      return call(route, { ...input, [part]: sent });
    },
    initialPageParam: null as string | null,
    getNextPageParam: (answer) => pageIn(answer).next_cursor,
  });
}

/** A list that lies within a larger answer, where `pageIn` finds it. */
export function useApiPages<R extends Route, T>(
  route: R,
  input: RouteInput<R>,
  pageIn: (answer: RouteResponse<R>) => Page<T>,
  { refetchPages, ...options }: ListOptions<R> = {},
): Paged<R, T> {
  const result = useInfiniteQuery({
    ...useReadOptions(options),
    ...pagesQuery(route, input, pageIn),
    placeholderData: options.keepPrevious === false ? undefined : keepPreviousData,
    // TanStack's one way to wrap a whole fetch. Left alone, it would also change the network mode.
    ...(refetchPages && {
      networkMode: 'online',
      persister: ((fetchAll: () => unknown, _context: unknown, { state }: Query) =>
        state.data && !state.fetchMeta?.fetchMore
          ? refetchPages(state.data as Pages<RouteResponse<R>>)
          : fetchAll()) as never,
    }),
  });
  const { isFetching, isPaused, error, dataUpdatedAt, refetch, hasNextPage } = result;
  // Offline, the rows of another filter would pass for this one's.
  const pages = result.isPlaceholderData && isPaused ? undefined : result.data?.pages;
  return {
    items: useMemo(() => pages?.flatMap((answer) => pageIn(answer).items), [pages, pageIn]),
    pages,
    firstPage: pages?.[0],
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

const wholeAnswer = <T>(answer: unknown): Page<T> => answer as Page<T>;

/** A list that the server gives in pages. */
export function useApiList<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options?: ListOptions<R>,
): Paged<R, ItemOf<R>> {
  return useApiPages(route, input, wholeAnswer<ItemOf<R>>, options);
}

/** Loads what `useApiList` would, given the same input. */
export function prefetchList<R extends Route>(route: R, input: RouteInput<R>): void {
  void queryClient.prefetchInfiniteQuery(pagesQuery(route, input, wholeAnswer));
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
