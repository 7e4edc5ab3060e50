import { METRO_DATASETS, type MetroFeed } from '@lailo/tdx/static';
import type { Direction, Name } from '@lailo/transit';
import type { PatternDraft, Pole, RouteWithPatterns } from '../drafts.ts';
import { simplifyLine } from '../geometry/course.ts';
import { patternIds } from '../pattern-ids.ts';
import type { Snapshot } from '../snapshot/snapshot.ts';
import { METRO_SYSTEMS, UNKNOWN_LINE_COLOUR, UNSTATED_LINE_FACTS } from './systems.ts';
import { metroRunSeconds, tripsOf } from './timing.ts';
import { traceTrack } from './track.ts';
import { workingsOf } from './workings.ts';

/** Both ways round a circle end at the same station, so the way is named too. */
export function headsignOf(poles: readonly Pole[], direction: Direction): Name {
  const { id, name } = poles.at(-1)!;
  if (id !== poles[0]!.id) return name;
  const [zh, en] = direction === 0 ? ['順行', 'clockwise'] : ['逆行', 'anticlockwise'];
  return { zh: `${name.zh}(${zh})`, en: `${name.en} (${en})` };
}

/** Each line of a metro or light railway as a route, its longest working being the main one. */
export function draftMetroLines(snapshot: Snapshot, feed: MetroFeed): RouteWithPatterns[] {
  const { city, operator } = METRO_SYSTEMS[feed];
  const platforms = new Map<string, Pole>();
  for (const station of snapshot.rows(METRO_DATASETS.stations(feed))) {
    const id = `${feed}-${station.id}`;
    platforms.set(station.id, { ...station, id, signId: null, heading: null });
  }
  const lineOrders = snapshot.rows(METRO_DATASETS.lineOrders(feed));
  const routeOrders = snapshot.rows(METRO_DATASETS.routeOrders(feed));
  const frequencies = snapshot.rows(METRO_DATASETS.frequencies(feed));
  const departures = snapshot.rows(METRO_DATASETS.departures(feed)).flat();
  const hops = snapshot.rows(METRO_DATASETS.hops(feed)).flat();
  const shapes = snapshot.rows(METRO_DATASETS.shapes(feed));
  const nextId = patternIds();

  return snapshot.rows(METRO_DATASETS.lines(feed)).flatMap((line): RouteWithPatterns[] => {
    const id = `${feed}-${line.id}`;
    const onLine = ({ lineId }: { lineId: string }): boolean => lineId === line.id;
    const facts = UNSTATED_LINE_FACTS[id];
    const name = { zh: line.name.zh, en: facts?.en ?? line.name.en };
    const track = shapes.filter(onLine).flatMap((shape) => shape.parts.map(simplifyLine));

    const patterns = workingsOf({
      lineOrder: lineOrders.find(onLine),
      routeOrders: routeOrders.filter(onLine),
      departures: departures.filter(onLine),
      frequencies,
    })
      .map((each) => ({ ...each, stationIds: each.stationIds.filter((at) => platforms.has(at)) }))
      .filter((working) => working.stationIds.length > 1)
      .sort((a, b) => a.direction - b.direction || b.stationIds.length - a.stationIds.length)
      .map((working): PatternDraft => {
        const poles = working.stationIds.map((at) => platforms.get(at)!);
        const subRouteId = `${feed}-${working.routeId}`;
        const course = traceTrack(poles, track);
        return {
          id: nextId(subRouteId, working.direction),
          subRouteId,
          direction: working.direction,
          name,
          headsign: headsignOf(poles, working.direction),
          description: null,
          operatorIds: [operator.id],
          calls: poles.map((pole, index) => ({ pole, sequence: index + 1, boarding: 'both' })),
          course,
          runSeconds: metroRunSeconds(working, hops, course.legMetres),
          trips: tripsOf(working, operator.id),
          bands: working.bands.map((band) => ({ ...band, operatorId: operator.id })),
          hours: working.hours,
        };
      });

    const [main] = patterns;
    if (!main) {
      snapshot.notes.push(`${id}: no list of stations`);
      return [];
    }
    return [
      {
        id,
        region: city,
        mode: 'metro',
        road: null,
        name,
        origin: main.calls[0]!.pole.name,
        destination: main.calls.at(-1)!.pole.name,
        operators: [operator],
        line: { code: line.id, colour: line.colour ?? facts?.colour ?? UNKNOWN_LINE_COLOUR },
        patterns,
      },
    ];
  });
}
