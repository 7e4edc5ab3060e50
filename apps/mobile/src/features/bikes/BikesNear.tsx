import type { LatLon } from '@lailo/transit';
import { NEARBY_METRES } from '@lailo/transit/nearby';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { SectionTitle, SkeletonRows, Stack } from '../../kit/index.ts';
import { BikeCard } from './BikeCard.tsx';
import { BikesNotice } from './BikesNotice.tsx';
import { useBikesNear } from './useBikesNear.ts';

const MOST_STATIONS = 4;

/** A titled section of the bike stations nearest to a position. */
export function BikesNear({ position }: { position: LatLon }): ReactElement | null {
  const { t } = useWords();
  const bikes = useBikesNear(position, NEARBY_METRES);
  if (!bikes.published) return null;
  return (
    <Stack space="sm">
      <SectionTitle>{t('nearby.bikes.title')}</SectionTitle>
      <BikesNotice bikes={bikes} />
      {bikes.status === 'loading' && bikes.entries.length === 0 && <SkeletonRows count={2} />}
      {bikes.entries.slice(0, MOST_STATIONS).map((entry) => (
        <BikeCard key={entry.key} entry={entry} />
      ))}
    </Stack>
  );
}
