import { compareServices, uniqueBy, type StopService } from '@lailo/transit';
import {
  isRouteOf,
  markRoute,
  narrowFavourite,
  servicesOfFavourite,
} from '@lailo/transit/favourites';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import {
  Card,
  Icon,
  RouteBadge,
  Row,
  SectionTitle,
  Stack,
  useLargeText,
  type RowProps,
} from '../../kit/index.ts';
import { wordWay } from '../arrivals/wording.ts';
import { useFavouriteActions } from './useFavouriteActions.ts';
import type { BoardEntry } from './useFavouriteBoard.ts';

function Choice({ chosen, ...row }: RowProps & { chosen: boolean }): ReactElement {
  const mark = <Icon glyph={chosen ? SquareCheck : Square} colour={chosen ? 'brand' : 'muted'} />;
  return (
    <Row
      {...row}
      role="checkbox"
      aria-checked={chosen}
      stacked={useLargeText() && !!row.leading}
      trailing={mark}
    />
  );
}

/** Narrows a favourite stop to the routes that the rider takes. */
export function RouteChoices({ entry }: { entry: BoardEntry }): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const { edit } = useFavouriteActions();
  const { id, routes } = entry.favourite;
  // Those chosen before come first, and a tick moves no row.
  const [atOpening] = useState(routes);
  const wasChosen = (service: StopService): number =>
    Number(atOpening.some((mark) => isRouteOf(service, mark)));
  const offered = uniqueBy(
    servicesOfFavourite({ ...entry.favourite, routes: [] }, entry.calling ?? []),
    ({ route, direction }) => `${route.id} ${direction}`,
  )
    .sort(compareServices(() => undefined))
    .sort((a, b) => wasChosen(b) - wasChosen(a));
  if (offered.length === 0) return null;

  const isChosen = (service: StopService): boolean =>
    routes.some((mark) => isRouteOf(service, mark));
  const narrowTo = (chosen: StopService[]): void =>
    edit(narrowFavourite, {
      id,
      routes: chosen.map((each) => markRoute(each.route, each.direction)),
    });

  return (
    <Stack space="sm">
      <SectionTitle>{t('favourites.routesShown')}</SectionTitle>
      <Card>
        <Choice
          title={t('favourites.allRoutes')}
          chosen={routes.length === 0}
          onPress={() => narrowTo([])}
        />
        {offered.map((service) => {
          const { towards, note } = wordWay(words, service.route, service.headsign);
          return (
            <Choice
              key={`${service.route.id} ${service.direction}`}
              leading={<RouteBadge brief route={service.route} />}
              title={towards}
              caption={note}
              chosen={isChosen(service)}
              onPress={() =>
                narrowTo(offered.filter((each) => isChosen(each) !== (each === service)))
              }
            />
          );
        })}
      </Card>
    </Stack>
  );
}
