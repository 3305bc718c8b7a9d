import { api, type InputOf, type Page, type ReplyOf, type Route } from '@phone-retail/core';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Call, CallOptions } from '../api/client';
import { till } from '../instance';

const keyOf = (route: Route, input: unknown) => [route.path, input];

/** A route's reply, kept fresh by the feed. With null for input it asks nothing. With `fresh` it asks
 * again when the screen opens, even if the feed has not yet outdated an earlier reply. While `paused`
 * it keeps its reply, and catches up afterwards. */
export function useApi<R extends Route>(
  route: R,
  input: InputOf<R> | null,
  {
    fresh = false,
    paused = false,
    ...options
  }: CallOptions & { fresh?: boolean; paused?: boolean } = {},
) {
  return useQuery<ReplyOf<R>>(
    {
      queryKey: keyOf(route, input),
      queryFn: () => till.account.call(route, input as InputOf<R>, options),
      enabled: input !== null && !paused,
      ...(fresh && { staleTime: 0 }),
      meta: { route },
    },
    till.queries,
  );
}

type ItemOf<R extends Route> = ReplyOf<R> extends Page<infer Item> ? Item : never;

/** A list, page by page. */
export function useApiPages<R extends Route>(
  route: R,
  input: InputOf<R>,
  { fresh = false, ...options }: CallOptions & { fresh?: boolean } = {},
) {
  const query = useInfiniteQuery(
    {
      queryKey: [...keyOf(route, input), 'pages'],
      queryFn: ({ pageParam: cursor }) =>
        till.account.call(route, { ...input, cursor }, options) as Promise<Page<ItemOf<R>>>,
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.nextCursor ?? undefined,
      ...(fresh && { staleTime: 0 }),
      meta: { route },
    },
    till.queries,
  );
  const { data, error, isPending, isFetchingNextPage, hasNextPage } = query;
  return {
    items: useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]),
    error,
    loading: isPending || isFetchingNextPage,
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && !isFetchingNextPage && query.fetchNextPage()),
    retry: () => void till.account.connection.check().then(() => query.refetch()),
  };
}

/** Makes a write, then pulls its effects, so that every list and the cache show it. */
export const command: Call = async (route, input, options) => {
  const reply = await till.account.call(route, input, options);
  void till.catchUp();
  return reply;
};

/** Null outside the demo. */
export const useDemo = () => useApi(api.getServerInfo, {}).data?.demo ?? null;
