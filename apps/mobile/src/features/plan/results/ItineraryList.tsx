import type { Plan } from '@lailo/network/plan';
import { firstBus, meritsOf, waitsForMorning } from '@lailo/transit/plan';
import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactElement } from 'react';
import { useWords } from '../../../i18n/useWords.ts';
import { Banner } from '../../../kit/index.ts';
import { useRideEtas } from '../useRideEtas.ts';
import { ItineraryCard } from './ItineraryCard.tsx';
import { LastResort } from './LastResort.tsx';

export function ItineraryList({ plan, isForNow }: { plan: Plan; isForNow: boolean }): ReactElement {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const { departAt } = plan;
  const heldBack = showsAll ? undefined : plan.itineraries.find((each) => each.lastResort);
  const itineraries = plan.itineraries.filter((each) => each !== heldBack);
  const isEmpty = itineraries.length === 0;
  const liveRides = itineraries.map((each) => (isForNow ? firstBus(each, departAt) : undefined));
  const { etaOf } = useRideEtas(liveRides);

  return (
    <>
      {!isEmpty && itineraries.every((itinerary) => waitsForMorning(itinerary, departAt)) && (
        <Banner glyph={Moon} tone="lastBus" message={t('plan.afterLastService')} />
      )}
      {itineraries.map((itinerary, index) => {
        const ride = liveRides[index];
        const liveLeg = ride && itinerary.legs.indexOf(ride);
        return (
          <ItineraryCard
            key={index}
            itinerary={itinerary}
            merits={meritsOf(itinerary, itineraries)}
            liveRide={ride}
            etas={ride?.options.flatMap((option) => etaOf(ride, option) ?? []) ?? []}
            onPress={() => navigate('Itinerary', { itinerary, liveLeg })}
          />
        );
      })}
      {heldBack && (
        <LastResort itinerary={heldBack} alone={isEmpty} onShow={() => setShowsAll(true)} />
      )}
    </>
  );
}
