import { Refusal } from '@fullchair/domain';
import type { UseQueryResult } from '@tanstack/react-query';

export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

/** One item of a list's query, as if it had a query of its own. */
export function selectItem<Item extends { id: string }>(
  list: UseQueryResult<Item[]>,
  id: string,
): Loadable<Item> {
  const isMissing = list.isSuccess && !list.isFetching;
  return {
    data: list.data?.find((item) => item.id === id),
    error: isMissing ? new Refusal('not_found') : list.error,
    refetch: list.refetch,
  };
}

/** Two queries as one, which has data once both do. */
export function combineQueries<One, Other>(
  one: Loadable<One>,
  other: Loadable<Other>,
): Loadable<[One, Other]> {
  return {
    data: one.data === undefined || other.data === undefined ? undefined : [one.data, other.data],
    error: one.error ?? other.error,
    refetch: () => [one.refetch(), other.refetch()],
  };
}
