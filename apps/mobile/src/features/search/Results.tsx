import { isRouteNumber } from '@lailo/network/search';
import type { ReactElement } from 'react';
import { useAddressSearch } from '../../hooks/useAddressSearch.ts';
import { useWords } from '../../i18n/useWords.ts';
import { NoMatches } from '../../kit/index.ts';
import { NetworkResults } from './NetworkResults.tsx';
import { PlaceResults } from './PlaceResults.tsx';

/** Places come last, so that their late arrival moves no other row. */
export function Results({ text, onClear }: { text: string; onClear(): void }): ReactElement {
  const { t } = useWords();
  const places = useAddressSearch(isRouteNumber(text) ? '' : text);
  const showsPlaces =
    places.status === 'ready' ? places.matches.length > 0 : places.status !== 'idle';
  const unreachable = places.status === 'unreachable';
  const message = unreachable ? t('search.nothingOffline') : t('search.nothingFound', { text });
  const nothingFound = <NoMatches message={message} onClear={onClear} />;
  return (
    <>
      <NetworkResults text={text} whenEmpty={(!showsPlaces || unreachable) && nothingFound} />
      {showsPlaces && <PlaceResults text={text} search={places} />}
    </>
  );
}
