import type { Side } from '@lailo/network/sides';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { usePlaceNames } from '../../hooks/usePlaceNames.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Card, Header, RouteBadge, Row, Screen, ScreenScroll } from '../../kit/index.ts';
import { BikesNear } from '../bikes/BikesNear.tsx';
import { Outside } from '../outside/Outside.tsx';
import { DirectionsButton } from '../plan/DirectionsButton.tsx';
import { Sailings } from './Sailings.tsx';

/** A pier's Stop Detail: the boats that leave it, and the ways on from it. */
export function PierDetail({ stop, services }: Side): ReactElement {
  const { t, say } = useWords();
  const { navigate } = useNavigation();
  const { district } = usePlaceNames();
  const leaving = services.filter(({ terminates }) => !terminates);
  return (
    <Screen
      head={
        <Header title={say(stop.name)} subtitle={district(stop)}>
          <DirectionsButton to={stop} />
        </Header>
      }
    >
      <ScreenScroll>
        {leaving.map(({ route, direction, patternId, headsign }) => (
          <Fragment key={patternId}>
            <Card>
              <Row
                strong
                leading={<RouteBadge route={route} />}
                title={say(route.name)}
                caption={t('common.towards', { place: say(headsign) })}
                onPress={() => navigate('Route', { routeId: route.id, direction })}
              />
            </Card>
            <Sailings routeId={route.id} patternId={patternId} />
          </Fragment>
        ))}
        <Outside station={stop} />
        <BikesNear position={stop} />
      </ScreenScroll>
    </Screen>
  );
}
