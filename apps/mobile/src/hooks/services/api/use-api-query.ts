import type { Input, Output, RouteName } from '@fullchair/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import { getQueryKey } from '@/lib/query-client';
import { useCall } from './use-api';

type Options<Name extends RouteName> = Omit<UseQueryOptions<Output<Name>>, 'queryKey' | 'queryFn'>;

/** Reads a route, once there is an input for it. */
export function useApiQuery<Name extends RouteName>(
  name: Name,
  input: Input<Name> | null,
  options?: Options<Name>,
): UseQueryResult<Output<Name>> {
  const call = useCall();
  return useQuery({
    ...options,
    queryKey: getQueryKey(name, input),
    queryFn: input ? () => call(name, input) : skipToken,
  });
}
