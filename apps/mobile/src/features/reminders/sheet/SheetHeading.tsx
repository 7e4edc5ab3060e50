import {
  displayArrival,
  hasLiveFeed,
  UNKNOWN_ARRIVAL,
  type ArrivalDisplay,
  type Eta,
  type Instant,
} from '@lailo/transit';
import type { ReactElement } from 'react';
import { useClock } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import {
  Caption,
  EtaPill,
  Inline,
  LeaderLine,
  RouteBadge,
  Stack,
  Text,
  useLargeText,
  widthInDigits,
} from '../../../kit/index.ts';
import { wordStaleness, wordWay } from '../../arrivals/wording.ts';
import type { Place } from './place.ts';

/** A longer destination goes under the badge and the pill, not between them. */
const WIDEST_BESIDE = 24;

interface SheetHeadingProps {
  place: Place;
  eta: Eta | undefined;
  departure: Instant | undefined;
  loading: boolean;
}

export function SheetHeading({ place, eta, departure, loading }: SheetHeadingProps): ReactElement {
  const words = useWords();
  const estimated = !hasLiveFeed(place.route);
  const arrival = useClock((now): ArrivalDisplay =>
    departure === undefined
      ? displayArrival(eta, now)
      : { ...UNKNOWN_ARRIVAL, kind: 'scheduled', at: departure, estimated },
  );
  const { towards, note } = wordWay(words, place.route, place.pattern.headsign);
  const way = words.dotted(note, towards);
  const fitsBeside = widthInDigits(way) <= WIDEST_BESIDE;
  const caption = <Caption>{words.dotted(way, wordStaleness(words, arrival))}</Caption>;
  const badge = <RouteBadge brief route={place.route} />;
  const pill = <EtaPill arrival={arrival} loading={loading} />;
  const name = (
    <Text role="heading" variant="heading">
      {words.say(place.call.stop.name)}
    </Text>
  );

  return useLargeText() ? (
    <Stack space="xs">
      <LeaderLine value={pill}>{badge}</LeaderLine>
      {name}
      {caption}
    </Stack>
  ) : (
    <Stack space="xs">
      <Inline space="md">
        {badge}
        <Stack grow>
          {name}
          {fitsBeside && caption}
        </Stack>
        {pill}
      </Inline>
      {!fitsBeside && caption}
    </Stack>
  );
}
