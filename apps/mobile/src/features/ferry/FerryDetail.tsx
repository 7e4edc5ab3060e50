import type { Direction, Pattern, Route } from '@lailo/transit';
import type { ReactElement } from 'react';
import { usePlaceNames } from '../../hooks/usePlaceNames.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Card, Header, Screen, ScreenControls, ScreenScroll, Stack } from '../../kit/index.ts';
import { DirectionPicker } from '../route/DirectionPicker.tsx';
import { CrossingMap } from './CrossingMap.tsx';
import { PierRow } from './PierRow.tsx';
import { Sailings } from './Sailings.tsx';

interface FerryDetailProps {
  route: Route;
  patterns: Pattern[];
  shown: Pattern;
  onChoose(direction: Direction): void;
}

/** A ferry's Route Detail. With two piers and nothing live, its map and hours fit beside them. */
export function FerryDetail({ route, patterns, shown, onChoose }: FerryDetailProps): ReactElement {
  const { say } = useWords();
  const places = usePlaceNames();
  return (
    <Screen
      head={
        <>
          <Header title={say(route.name)} subtitle={places.city(route.region)} />
          <ScreenControls>
            <DirectionPicker patterns={patterns} shown={shown} onChoose={onChoose} />
          </ScreenControls>
          <CrossingMap pattern={shown} />
        </>
      }
    >
      <ScreenScroll>
        <Card>
          <Stack>
            {shown.calls.map((call) => (
              <PierRow key={call.order} pattern={shown} call={call} />
            ))}
          </Stack>
        </Card>
        <Sailings routeId={route.id} patternId={shown.id} />
      </ScreenScroll>
    </Screen>
  );
}
