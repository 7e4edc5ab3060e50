import type { Instant } from '@lailo/transit';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useDevice } from '../../../hooks/useDevice.ts';
import { askForLocation, openLocationSettings, usePosition } from '../../../hooks/usePosition.ts';
import { useWords, wordsIn } from '../../../i18n/useWords.ts';
import { Button, EmptyState, ScreenScroll, SkeletonRows } from '../../../kit/index.ts';
import { rememberTrip } from '../store.ts';
import { tripKey, type Trip } from '../trip.ts';
import { PlanAnswer } from './PlanAnswer.tsx';

const HERE = { zh: wordsIn['zh-Hant'].t('plan.here'), en: wordsIn.en.t('plan.here') };

interface TripResultsProps {
  trip: Trip;
  leaveAt: Instant | undefined;
  onPick(end: keyof Trip): void;
}

/** Finds the rider if the trip starts or ends with them, and then plans it. */
export function TripResults({ trip, leaveAt, onPick }: TripResultsProps): ReactElement {
  const { t } = useWords();
  const { location } = useDevice();
  const { permission, position, unavailable } = usePosition();
  const here = position && { ...position, name: HERE };
  const [from, to] = [trip.from, trip.to].map((end) => (end === 'here' ? here : end));

  if (from && to) {
    const enquiry = { id: tripKey(trip), from, to, leaveAt };
    return <PlanAnswer enquiry={enquiry} onFound={() => rememberTrip(trip)} onPick={onPick} />;
  }

  const isLocating = permission === undefined || (permission === 'granted' && !unavailable);
  const mayAsk = permission === 'askable';
  const end = from ? 'to' : 'from';
  return (
    <ScreenScroll>
      {isLocating ? (
        <SkeletonRows />
      ) : (
        <EmptyState glyph={LocateOff} message={t('plan.noLocation')}>
          <Button label={t(`plan.choose.${end}`)} onPress={() => onPick(end)} />
          <Button
            look="quiet"
            label={t(mayAsk ? 'plan.allowLocation' : 'common.openSystemSettings')}
            onPress={() => void (mayAsk ? askForLocation : openLocationSettings)(location)}
          />
        </EmptyState>
      )}
    </ScreenScroll>
  );
}
