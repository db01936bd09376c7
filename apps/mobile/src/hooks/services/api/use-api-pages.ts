import type { Input, Output, Page, RouteName } from '@fullchair/domain';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { getQueryKey } from '@/lib/query-client';
import { useCall } from './use-api';

export type PagedQuery<Data> = UseInfiniteQueryResult<InfiniteData<Data>>;

export function byOffset({ nextOffset }: Page<unknown>): { offset: number } | null {
  return nextOffset === null ? null : { offset: nextOffset };
}

/** Reads a route page by page. `next` gives what to add to the input for the page after this one. */
export function useApiPages<Name extends RouteName>(
  name: Name,
  input: Input<Name>,
  next: (page: Output<Name>) => Partial<Input<Name>> | null,
  { keepsLast, refetchInterval }: { keepsLast?: boolean; refetchInterval?: number | false } = {},
): PagedQuery<Output<Name>> {
  const call = useCall();
  return useInfiniteQuery({
    queryKey: [...getQueryKey(name, input), 'pages'],
    queryFn: ({ pageParam }) => call(name, { ...input, ...(pageParam as object) }),
    initialPageParam: {} as Partial<Input<Name>>,
    getNextPageParam: next,
    refetchInterval,
    placeholderData: keepsLast ? keepPreviousData : undefined,
  });
}
