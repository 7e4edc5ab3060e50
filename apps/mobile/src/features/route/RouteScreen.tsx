import { findRoute, findStop, patternsOfRoute, type Bundle } from '@lailo/network';
import type { Direction, Pattern, Route, Stop } from '@lailo/transit';
import { openingVariant } from '@lailo/transit/route-diagram';
import { useMemo, type ReactElement } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Screen } from '../../kit/index.ts';
import type { ScreenProps } from '../../navigation.tsx';
import { GoneScreen } from '../arrivals/GoneScreen.tsx';
import { FerryDetail } from '../ferry/FerryDetail.tsx';
import { RouteDetail } from './RouteDetail.tsx';

function readRoute(
  bundle: Bundle,
  routeId: string,
  stopId: string | undefined,
): Promise<[Route | null, Pattern[], Stop | null]> {
  return Promise.all([
    findRoute(bundle, routeId),
    patternsOfRoute(bundle, routeId),
    stopId ? findStop(bundle, stopId) : null,
  ]);
}

export function RouteScreen({ route: { params }, navigation }: ScreenProps<'Route'>): ReactElement {
  const { t, say } = useWords();
  const [route, patterns, stop] = useBundled(readRoute, [params.routeId, params.stopId]) ?? [];
  const wanted = useMemo(() => ({ ...params, stop }), [params, stop]);
  const variant = useMemo(() => patterns && openingVariant(patterns, wanted), [patterns, wanted]);

  if (!patterns) return <Screen />;
  if (!route) return <GoneScreen title={t('route.title')} message={t('route.gone')} />;
  if (!variant) return <GoneScreen title={say(route.name)} message={t('route.noStops')} />;

  const choose = (direction: Direction, patternId?: string): void =>
    navigation.setParams({ direction, patternId });
  if (route.mode === 'ferry') {
    return (
      <FerryDetail route={route} patterns={patterns} shown={variant.pattern} onChoose={choose} />
    );
  }
  return (
    <RouteDetail
      key={`${route.id} ${params.stopId}`}
      route={route}
      patterns={patterns}
      variant={variant}
      wanted={wanted}
      onChoose={choose}
    />
  );
}
