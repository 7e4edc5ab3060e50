import type { Route } from '@lailo/transit';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePlaceNames } from '../../hooks/usePlaceNames.ts';
import { useWords } from '../../i18n/useWords.ts';
import { RouteBadge, Row, useLargeText } from '../../kit/index.ts';
import { splitRouteName } from '../../kit/route-number.ts';

export function RouteResult({ route, onOpen }: { route: Route; onOpen(): void }): ReactElement {
  const { t, say, dotted, sentence } = useWords();
  const { navigate } = useNavigation();
  const places = usePlaceNames();

  const [origin, destination] = [say(route.origin), say(route.destination)];
  const ends =
    origin === destination ? t('search.circular', { place: origin }) : `${origin} – ${destination}`;
  const name = say(route.name);
  // What the badge has no room for, out of its brackets.
  const rest = name
    .slice(splitRouteName(name).label.length)
    .trim()
    .replace(/^\(([^)]*)\)$/, '$1');
  const operators = route.operators.map((operator) => say(operator.name));
  const caption = {
    bus: places.city(route.region),
    coach: dotted(route.road && t(`common.roads.${route.road}`), ...operators),
    metro: dotted(...operators, ends),
    ferry: dotted(places.city(route.region), ends),
  }[route.mode];
  const isNamedInBadge = route.mode === 'bus' || route.mode === 'coach';

  return (
    <Row
      stacked={useLargeText()}
      leading={<RouteBadge brief route={route} />}
      title={isNamedInBadge ? ends : name}
      caption={dotted(rest, caption)}
      aria-label={sentence(name, isNamedInBadge && ends, caption)}
      onPress={() => {
        onOpen();
        navigate('Route', { routeId: route.id });
      }}
    />
  );
}
