import {
  displayArrival,
  minutesToFollowing,
  type ArrivalDisplay,
  type Eta,
  type StopService,
} from '@lailo/transit';
import { useNavigation } from '@react-navigation/native';
import { memo, type ComponentType, type ReactElement } from 'react';
import { useClock } from '../../hooks/useClock.ts';
import { useWords } from '../../i18n/useWords.ts';
import { EtaPill, RouteBadge, Row, Tag, useNarrowerThan } from '../../kit/index.ts';
import { TOUCH_SIZE } from '../../theme/index.ts';
import { useFarEnd } from './useFarEnd.ts';
import { speakArrival, wordStaleness, wordWay } from './wording.ts';

/** Any narrower, and a badge and a pill leave a destination less than a word. */
const ONE_LINE_WIDTH = 290;

interface ServiceRowProps {
  service: StopService;
  eta: Eta | undefined;
  loading: boolean;
  /** A control after the row, such as a reminder bell. */
  Action?: ComponentType<{ service: StopService }>;
}

/** A route at a stop with its next arrival. It opens the route at that stop. */
export function ServiceRow({ eta, ...row }: ServiceRowProps): ReactElement {
  const arrival = useClock((now) => displayArrival(eta, now));
  const following = useClock((now) => minutesToFollowing(eta, now));
  return <DrawnRow {...row} arrival={arrival} following={following} />;
}

interface DrawnRowProps extends Omit<ServiceRowProps, 'eta'> {
  arrival: ArrivalDisplay;
  following: number | undefined;
}

// Redrawn only when it reads differently.
const DrawnRow = memo(function DrawnRow({
  service,
  arrival,
  following,
  loading,
  Action,
}: DrawnRowProps): ReactElement {
  const words = useWords();
  const { t, say } = words;
  const { navigate } = useNavigation();
  const stacked = useNarrowerThan(ONE_LINE_WIDTH + (Action ? TOUCH_SIZE : 0));

  const { route, direction, patternId, stopId, visit, boarding, terminates } = service;
  const farEnd = useFarEnd(service);
  const { towards, note = farEnd && t('arrivals.loop') } = wordWay(
    words,
    route,
    farEnd?.name ?? service.headsign,
  );
  const title = terminates ? t('arrivals.terminates') : towards;
  const restriction = boarding === 'alightOnly' && !terminates && t('common.boarding.alightOnly');
  const then = following === undefined ? undefined : t('arrivals.then', { minutes: following });

  return (
    <Row
      aria-label={words.sentence(
        say(route.name),
        title,
        restriction,
        speakArrival(words, arrival),
        then,
      )}
      onPress={() => navigate('Route', { routeId: route.id, direction, patternId, stopId, visit })}
      stacked={stacked}
      leading={<RouteBadge brief route={route} />}
      title={title}
      caption={words.dotted(note, wordStaleness(words, arrival) ?? words.dotted(restriction, then))}
      tags={arrival.lastBus && <Tag tone="lastBus" label={t('arrivals.lastBus')} />}
      trailing={<EtaPill arrival={arrival} loading={loading} />}
      action={Action && <Action service={service} />}
    />
  );
});
