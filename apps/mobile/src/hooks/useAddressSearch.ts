import { MAX_ADDRESS_LENGTH, type AddressMatch } from '@lailo/contract/geocode';
import { ownCityFirst } from '@lailo/transit/addresses';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { usePreferences } from '../storage/preferences.ts';
import { useConnected } from './useConnected.ts';
import { useDevice } from './useDevice.ts';

const TYPING_PAUSE = 300;
const SHORTEST_TEXT = 2;

export interface AddressSearch {
  /** `idle` while there is too little text. `unreachable` is offline, failed or timed out. */
  status: 'idle' | 'loading' | 'ready' | 'unreachable';
  /** While loading, those of the text before. */
  matches: AddressMatch[];
  retry(): void;
}

/** Addresses and landmarks for what the rider is typing, asked for once they pause. */
export function useAddressSearch(text: string): AddressSearch {
  const { trips } = useDevice();
  const connected = useConnected();
  const city = usePreferences((preferences) => preferences.city);
  const typed = text.trim();
  const [settled] = useDebounce(typed, TYPING_PAUSE);
  const searchable = typed.length >= SHORTEST_TEXT && typed.length <= MAX_ADDRESS_LENGTH;
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['geocode', settled],
    queryFn: ({ signal }) => trips.geocode(settled, signal),
    enabled: searchable && settled === typed,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    retry: false,
  });
  const retry = (): void => void refetch();

  if (!searchable) return { status: 'idle', matches: [], retry };
  const loading = isFetching || settled !== typed;
  if (!connected || (isError && !loading)) return { status: 'unreachable', matches: [], retry };
  return { status: loading ? 'loading' : 'ready', matches: ownCityFirst(data ?? [], city), retry };
}
