import { MINUTE, type Eta } from '@lailo/transit';
import {
  busToCatch,
  isRide,
  reachedAt,
  type Itinerary,
  type Merit,
  type RideLeg,
} from '@lailo/transit/plan';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useClock } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import {
  Caption,
  Card,
  Inline,
  Leader,
  Tag,
  Text,
  Touchable,
  useLargeText,
} from '../../../kit/index.ts';
import { gap, typeScale } from '../../../theme/index.ts';
import { speakLeg, wordBoarding, wordLiveBus, wordSpan, wordTransfers } from '../wording.ts';
import { LegStrip } from './LegStrip.tsx';

interface ItineraryCardProps {
  itinerary: Itinerary;
  merits: Merit[];
  /** The ride that `etas` belong to. */
  liveRide: RideLeg | undefined;
  etas: Eta[];
  onPress(): void;
}

export function ItineraryCard({
  itinerary,
  merits,
  liveRide,
  etas,
  onPress,
}: ItineraryCardProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { legs, depTime, totalMin } = itinerary;
  const rides = legs.filter(isRide);
  const [first] = rides;
  const minutesAway = first ? (reachedAt(first) - Date.parse(depTime)) / MINUTE : 0;
  const bus = useClock((now) =>
    first === liveRide ? busToCatch(etas, minutesAway, now) : undefined,
  );

  const [total, span] = [words.duration(totalMin), wordSpan(itinerary)];
  const [merit] = merits;
  const lastRide = rides.find((ride) => ride.last);
  const last = lastRide && t('plan.lastService', { context: lastRide.options[0].mode });
  const live = first && bus && wordLiveBus(words, first, bus);
  const boarding = live ?? (first && wordBoarding(words, first));
  const transfers = wordTransfers(words, itinerary);
  const label = words.sentence(
    total,
    span,
    ...merits.map((each) => t(`plan.merits.${each}`)),
    ...legs.map((leg) => speakLeg(words, leg)),
    boarding,
    transfers,
    last,
  );

  return (
    <Card>
      <Touchable testID="itinerary" aria-label={label} onPress={onPress} style={styles.card}>
        <Inline wrap={useLargeText()} style={styles.top}>
          <Inline wrap style={styles.total}>
            <Text variant="time">{total}</Text>
            {merit && (
              <Tag
                tone={merit === 'fastest' ? 'brand' : 'plain'}
                label={t(`plan.merits.${merit}`)}
              />
            )}
            {!!last && <Tag tone="lastBus" label={last} />}
          </Inline>
          <Inline style={styles.span}>
            <Leader />
            <Text bold>{span}</Text>
          </Inline>
        </Inline>
        <LegStrip legs={legs} />
        <Caption>
          {!!boarding && (
            <>
              <Caption bold={!!live} colour={live ? 'brand' : 'muted'}>
                {boarding}
              </Caption>
              {t('common.dot')}
            </>
          )}
          {transfers}
        </Caption>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: gap.sm, padding: gap.md },
  top: { alignItems: 'flex-start' },
  total: { flexShrink: 1 },
  span: { flexGrow: 1, minHeight: typeScale.time.lineHeight },
});
