import type { Route } from '@lailo/transit';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePlaceNames } from '../../hooks/usePlaceNames.ts';
import { useWords } from '../../i18n/useWords.ts';
import { RouteBadge, Row } from '../../kit/index.ts';
import { splitRouteNumber } from '../../kit/route-number.ts';

export function RouteResult({ route, onOpen }: { route: Route; onOpen(): void }): ReactElement {
  const { t, say, dotted, sentence } = useWords();
  const { navigate } = useNavigation();
  const places = usePlaceNames();

  const [origin, destination] = [say(route.origin), say(route.destination)];
  const ends =
    origin === destination ? t('search.circular', { place: origin }) : `${origin} – ${destination}`;
  // The rest of a long name reads better in the row than in the badge.
  const [number, rest] = splitRouteNumber(say(route.name));
  const name = { zh: splitRouteNumber(route.name.zh)[0], en: number };
  const operators = route.operators.map((operator) => say(operator.name));
  const caption = {
    bus: places.city(route.region),
    coach: dotted(route.road && t(`common.roads.${route.road}`), ...operators),
    metro: dotted(...operators, ends),
  }[route.mode];

  return (
    <Row
      leading={<RouteBadge route={{ ...route, name }} />}
      title={route.line ? say(route.name) : ends}
      caption={dotted(rest?.replace(/^\(([^)]*)\)$/, '$1'), caption)}
      aria-label={sentence(say(route.name), !route.line && ends, caption)}
      onPress={() => {
        onOpen();
        navigate('Route', { routeId: route.id });
      }}
    />
  );
}
