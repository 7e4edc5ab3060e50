import type { Plan } from '@lailo/network/plan';
import { firstBus, meritsOf, waitsForMorning } from '@lailo/transit/plan';
import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useWords } from '../../../i18n/useWords.ts';
import { Banner } from '../../../kit/index.ts';
import { useRideEtas } from '../useRideEtas.ts';
import { ItineraryCard } from './ItineraryCard.tsx';

export function ItineraryList({ plan, isForNow }: { plan: Plan; isForNow: boolean }): ReactElement {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { itineraries, departAt } = plan;
  const liveRides = itineraries.map((each) => (isForNow ? firstBus(each, departAt) : undefined));
  const { etaOf } = useRideEtas(liveRides);

  return (
    <>
      {itineraries.every((itinerary) => waitsForMorning(itinerary, departAt)) && (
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
    </>
  );
}
