import type { Bundle } from '@lailo/network';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useDevice } from './useDevice.ts';

type BundleQuery<Args extends unknown[], Result> = (
  bundle: Bundle,
  ...args: Args
) => Promise<Result>;

// Function names don't survive minifying, so each query is numbered instead.
const queryNumbers = new Map<unknown, number>();

/**
 * Runs a module-level query on the bundle. Gives undefined until it has answered, or while `args`
 * is null. With `keepPrevious`, the last answer stays while the next is read.
 */
export function useBundled<Args extends unknown[], Result>(
  query: BundleQuery<Args, Result>,
  args: NoInfer<Args> | null,
  { keepPrevious = false }: { keepPrevious?: boolean } = {},
): Result | undefined {
  const { bundle } = useDevice();
  if (!queryNumbers.has(query)) queryNumbers.set(query, queryNumbers.size);

  return useQuery<Result>({
    queryKey: ['bundle', queryNumbers.get(query), args],
    queryFn: args ? () => query(bundle, ...args) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
    structuralSharing: false,
    retry: false,
    throwOnError: true,
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  }).data;
}
