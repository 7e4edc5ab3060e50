import { callKey, hasLiveFeed } from '@lailo/transit';
import { offersAlighting, REMINDER_TYPES, type Destination } from '@lailo/transit/reminders';
import { useEffect, useState, type ReactElement } from 'react';
import { useBundled } from '../../../hooks/useBundled.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { LiveBanner, SegmentBar, Sheet, toast } from '../../../kit/index.ts';
import { useRouteEtas } from '../../arrivals/useArrivals.ts';
import { closeReminderSheet, type SheetRequest } from '../open-sheet.ts';
import { useArmedAt, useHabits } from '../store.ts';
import { AlightingForm } from './AlightingForm.tsx';
import { BoardingForm } from './BoardingForm.tsx';
import { DestinationList } from './DestinationList.tsx';
import { callIdOf, etaOfPlace, readPlace, type Place } from './place.ts';
import { SheetHeading } from './SheetHeading.tsx';

function usualDestination({ destinations }: Place): Destination | undefined {
  const byKey = new Map(destinations.map((each) => [callKey(callIdOf(each)), each]));
  return useHabits
    .getState()
    .destinations?.map((key) => byKey.get(key))
    .find(Boolean);
}

function Forms({ place, request }: { place: Place; request: SheetRequest }): ReactElement {
  const { t } = useWords();
  const { departure } = request;
  const isLive = hasLiveFeed(place.route);
  const etas = useRouteEtas(request.routeId, request.direction, isLive);
  const eta = etaOfPlace(place, etas.data);
  const loading = etas.status === 'loading';

  const endsHere = !!useArmedAt(callIdOf(place), 'alight') || place.destinations.length === 0;
  const [type, setType] = useState(request.type ?? (endsHere ? 'alight' : 'board'));
  const [destination, setDestination] = useState<Destination | undefined>(
    () => place.suggested ?? (endsHere ? place : usualDestination(place)),
  );

  return (
    <>
      <SheetHeading place={place} eta={eta} departure={departure} loading={loading} />
      {offersAlighting(place.route) && (
        <SegmentBar
          options={REMINDER_TYPES.map((value) => ({ value, label: t(`reminders.types.${value}`) }))}
          value={type}
          onChange={(chosen) => setType(chosen)}
        />
      )}
      {isLive && etas.status === 'offline' && <LiveBanner live={etas} />}
      {type === 'board' && (
        <BoardingForm place={place} eta={eta} departure={departure} loading={loading} />
      )}
      {type === 'alight' && !destination && (
        <DestinationList place={place} onPick={setDestination} />
      )}
      {type === 'alight' && destination && (
        <AlightingForm
          place={place}
          destination={destination}
          departure={departure}
          onChangeDestination={() => setDestination(undefined)}
        />
      )}
    </>
  );
}

export function ReminderSheet({ request }: { request: SheetRequest }): ReactElement | null {
  const { t } = useWords();
  const place = useBundled(readPlace, [request]);
  useEffect(() => {
    if (place !== null) return;
    closeReminderSheet();
    toast(t('stop.gone'));
  }, [place, t]);

  if (!place) return null;
  return (
    <Sheet title={t('reminders.title')} hideTitle onClose={closeReminderSheet}>
      <Forms place={place} request={request} />
    </Sheet>
  );
}
