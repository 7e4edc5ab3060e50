import { untimedLegs, type Corridor, type Leg } from '@lailo/transit/coach';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Card, RouteBadge, Row, SectionTitle, Stack } from '../../kit/index.ts';
import { wordOperators } from './wording.ts';

/** Routes that make the journey at no stated time. Their own screen can still show live coaches. */
export function UntimedRoutes({ corridor }: { corridor: Corridor }): ReactElement | null {
  const words = useWords();
  const { t, say } = words;
  const { navigate } = useNavigation();
  const legs = untimedLegs(corridor);
  if (legs.length === 0) return null;

  const open = ({ pattern: { id, routeId, direction }, board }: Leg): void =>
    navigate('Route', { routeId, direction, patternId: id, stopId: board.stopId });
  return (
    <Stack space="sm">
      <SectionTitle>{t('coach.untimed')}</SectionTitle>
      <Card>
        {legs.map((leg) => (
          <Row
            key={leg.route.id}
            leading={<RouteBadge route={leg.route} />}
            title={t('pairs.between', {
              from: say(leg.board.stop.name),
              to: say(leg.alight.stop.name),
            })}
            caption={wordOperators(words, leg)}
            onPress={() => open(leg)}
          />
        ))}
      </Card>
    </Stack>
  );
}
