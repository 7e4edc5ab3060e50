import { searchNetwork } from '@lailo/network/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useAddressSearch } from '../../../hooks/useAddressSearch.ts';
import { useBundled } from '../../../hooks/useBundled.ts';
import { usePlaceNames } from '../../../hooks/usePlaceNames.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { Banner, NoMatches, SkeletonRows } from '../../../kit/index.ts';
import { usePreferences } from '../../../storage/preferences.ts';
import { placeOfAddress } from '../trip.ts';
import { EndList, type Choosing } from './EndList.tsx';

/** Of each kind, so that addresses are a short scroll away. */
const MOST_STOPS = 4;
const MOST_ADDRESSES = 20;

interface MatchingEndsProps extends Choosing {
  text: string;
  onClear(): void;
}

/** Stations and stops come from the bundle at once, and addresses follow under them. */
export function MatchingEnds({ text, onChoose, onClear }: MatchingEndsProps): ReactElement {
  const { t, dotted } = useWords();
  const { district } = usePlaceNames();
  const city = usePreferences((preferences) => preferences.city);
  const found = useBundled(searchNetwork, [text, { city, limit: MOST_STOPS }], {
    keepPrevious: true,
  });
  const { status, matches, retry } = useAddressSearch(text);

  const stops = (found?.groups ?? [])
    .flatMap((group) => (group === 'routes' ? [] : [...found![group]]))
    .map((end) => ({ end, caption: dotted(t(`common.modes.${end.kind}`), district(end)) }));
  const addresses = matches
    .slice(0, MOST_ADDRESSES)
    .map((match) => ({ end: placeOfAddress(match), caption: match.area }));
  const isSettled = !!found && (status === 'ready' || status === 'idle');

  if (isSettled && stops.length + addresses.length === 0) {
    return <NoMatches message={t('plan.nothingFound', { text })} onClear={onClear} />;
  }
  return (
    <>
      <EndList title={t('plan.stops')} choices={stops} onChoose={onChoose} />
      <EndList title={t('plan.addresses')} choices={addresses} onChoose={onChoose} />
      {status === 'loading' && addresses.length === 0 && <SkeletonRows count={1} />}
      {status === 'unreachable' && (
        <Banner
          glyph={WifiOff}
          message={dotted(t('plan.addresses'), t('common.needsConnection'))}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
    </>
  );
}
