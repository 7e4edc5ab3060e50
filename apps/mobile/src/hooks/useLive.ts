import { SECOND } from '@lailo/transit';
import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import type { RelayClient } from '../relay/client.ts';
import { useConnected } from './useConnected.ts';
import { useDevice } from './useDevice.ts';
import { useVisible } from './useVisible.ts';

export type LiveStatus = 'loading' | 'ready' | 'failed' | 'offline';

export interface Live<Data> {
  /** The last answer, kept through a failed refresh. Undefined offline. */
  data: Data | undefined;
  status: LiveStatus;
  refresh(): Promise<unknown>;
}

interface LiveOptions<Data> {
  key: QueryKey;
  load(relay: RelayClient, signal: AbortSignal): Promise<Data>;
  every?: number;
  enabled?: boolean;
  /** Keeps the last key's answer while a new key loads. */
  keepPrevious?: boolean;
}

/** Data from the relay, refreshed only while the screen that asks for it can be seen. */
export function useLive<Data>({
  key,
  load,
  every = 20 * SECOND,
  enabled = true,
  keepPrevious = false,
}: LiveOptions<Data>): Live<Data> {
  const { relay } = useDevice();
  const connected = useConnected();
  const visible = useVisible();
  const { data, dataUpdatedAt, errorUpdatedAt, isPlaceholderData, refetch } = useQuery<Data>({
    queryKey: ['live', ...key],
    queryFn: ({ signal }) => load(relay, signal),
    enabled: enabled && visible,
    refetchInterval: every,
    staleTime: every / 4,
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  });

  if (!connected) return { data: undefined, status: 'offline', refresh: () => Promise.resolve() };
  // Unlike isError, this holds through the next attempt, so a banner doesn't blink.
  if (errorUpdatedAt > dataUpdatedAt) return { data, status: 'failed', refresh: refetch };
  const loading = enabled && (data === undefined || isPlaceholderData);
  return { data, status: loading ? 'loading' : 'ready', refresh: refetch };
}
