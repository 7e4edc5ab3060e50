import { formatClock, hasLiveFeed, toTaipeiIso, type Instant } from '@lailo/transit';
import {
  COACH_ALIGHTING_LEAD,
  isTooFarOff,
  prefersMinutes,
  type Destination,
} from '@lailo/transit/reminders';
import BellOff from 'lucide-react-native/icons/bell-off';
import BusFront from 'lucide-react-native/icons/bus-front';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useClock } from '../../../hooks/useClock.ts';
import { useWords } from '../../../i18n/useWords.ts';
import {
  Banner,
  Caption,
  Card,
  Icon,
  Row,
  SectionTitle,
  SegmentBar,
  SkeletonRows,
  Stack,
  Text,
  useLargeText,
} from '../../../kit/index.ts';
import { useArmedAt } from '../store.ts';
import { BusPicker } from './BusPicker.tsx';
import { Confirmation } from './Confirmation.tsx';
import { wordRide } from './DestinationList.tsx';
import { callIdOf, wishAt, type Place } from './place.ts';
import { useRideCandidates } from './useRideCandidates.ts';

const WARNINGS = ['twoStops', 'tenMinutes'] as const;

interface AlightingFormProps {
  place: Place;
  destination: Destination;
  departure: Instant | undefined;
  onChangeDestination(): void;
}

export function AlightingForm({
  place,
  destination,
  onChangeDestination,
  ...tapped
}: AlightingFormProps): ReactElement {
  const words = useWords();
  const { t, say } = words;
  const largeText = useLargeText();
  const { pattern, call, boarding } = destination;
  const departure = boarding && tapped.departure;
  const isCoach = place.route.mode === 'coach';
  const [warning, setWarning] = useState<(typeof WARNINGS)[number]>(
    isCoach && prefersMinutes(pattern.calls, boarding?.order ?? 1, call.order)
      ? 'tenMinutes'
      : 'twoStops',
  );

  const armed = useArmedAt(callIdOf(destination), 'alight');
  const candidates = useRideCandidates(place, destination);
  const [plate, setPlate] = useState(armed?.plate ?? (departure ? null : undefined));
  // The default is kept once shown, or it would slip to the next bus as the rider's pulls away.
  const likeliest = candidates?.find(({ upstream }) => upstream);
  if (plate === undefined && likeliest) setPlate(likeliest.vehicle.plate);
  const nextBus = boarding && !likeliest ? t('reminders.nextBus') : undefined;
  const unplated = departure
    ? t('reminders.departureAt', { time: formatClock(departure) })
    : nextBus;
  const isTooFar = useClock((now) => !!departure && isTooFarOff(departure, now));

  if (isTooFar) return <Banner glyph={BellOff} message={t('reminders.refusals.tooFar')} />;
  return (
    <>
      <Card>
        <Row
          strong
          stacked={largeText}
          leading={<Icon glyph={Flag} colour="brand" />}
          title={say(call.stop.name)}
          caption={[wordRide(words, destination), !isCoach && t('reminders.promiseStops')]
            .filter(Boolean)
            .join('\n')}
          trailing={
            <Text variant="control" colour="brand">
              {t('reminders.changeDestination')}
            </Text>
          }
          onPress={onChangeDestination}
        />
      </Card>
      {isCoach && (
        <Stack space="sm">
          <SectionTitle>{t('reminders.whenToAlert')}</SectionTitle>
          <SegmentBar
            options={WARNINGS.map((value) => ({ value, label: t(`reminders.${value}`) }))}
            value={warning}
            onChange={(chosen) => setWarning(chosen)}
          />
        </Stack>
      )}
      {!hasLiveFeed(place.route) && departure ? (
        <Caption>{t('reminders.byPlan', { time: formatClock(departure) })}</Caption>
      ) : (
        <Stack space="sm">
          <SectionTitle>{t('reminders.whichBus')}</SectionTitle>
          {!candidates && <SkeletonRows count={2} />}
          {candidates &&
            (candidates.length > 0 || unplated ? (
              <BusPicker
                place={place}
                candidates={candidates}
                unplated={unplated}
                value={plate ?? null}
                onChange={setPlate}
              />
            ) : (
              <Banner glyph={BusFront} message={t('reminders.noBuses')} />
            ))}
        </Stack>
      )}
      <Confirmation
        place={place}
        disabled={!plate && !boarding}
        wish={{
          ...wishAt(place.route, destination),
          type: 'alight',
          leadMin: warning === 'tenMinutes' ? COACH_ALIGHTING_LEAD : undefined,
          plate: plate ?? undefined,
          departure: departure && !plate ? toTaipeiIso(departure) : undefined,
          boardStopId: boarding?.stop.id,
          boardVisit: boarding?.visit,
        }}
      />
    </>
  );
}
