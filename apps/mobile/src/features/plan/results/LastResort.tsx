import { distanceMetres } from '@lailo/transit';
import type { Itinerary } from '@lailo/transit/plan';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { unbroken, useWords } from '../../../i18n/useWords.ts';
import { Banner, Button, EmptyState } from '../../../kit/index.ts';

interface LastResortProps {
  itinerary: Itinerary;
  /** There is no other way. */
  alone: boolean;
  onShow(): void;
}

/** Stands in for a far-fetched itinerary until the rider asks for it. */
export function LastResort({ itinerary, alone, onShow }: LastResortProps): ReactElement {
  const { t, distance, duration } = useWords();
  const { legs, totalMin } = itinerary;
  const facts = {
    distance: unbroken(distance(distanceMetres(legs[0]!.from, legs[legs.length - 1]!.to))),
    duration: unbroken(duration(totalMin)),
  };
  const show = { label: t('plan.lastResort.show'), onPress: onShow };
  return alone ? (
    <EmptyState glyph={Hourglass} message={t('plan.lastResort.only', facts)}>
      <Button look="secondary" {...show} />
    </EmptyState>
  ) : (
    <Banner
      glyph={Hourglass}
      tone="plain"
      message={t('plan.lastResort.sooner', facts)}
      action={show}
    />
  );
}
