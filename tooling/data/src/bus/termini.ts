import type { BusRoute } from '@lailo/tdx/static';
import { distanceMetres, type Name } from '@lailo/transit';
import type { PatternDraft, Pole } from '../drafts.ts';
import { hasEnglish, isSamePlace, resembles, shortName } from '../names.ts';

type Way = Pick<PatternDraft, 'direction' | 'calls'>;
type StatedEnds = Pick<BusRoute, 'origin' | 'destination'>;

const SAME_END_METRES = 300;

const startOf = (way: Way): Pole => way.calls[0]!.pole;
const endOf = (way: Way): Pole => way.calls.at(-1)!.pole;

/** Takes missing English from the stop of that name, else from the stop that it stands for. */
function withEnglish(place: Name, ways: readonly Way[], standsFor: Name): Name {
  if (hasEnglish(place)) return place;
  const namesake = ways
    .flatMap((way) => way.calls)
    .find(({ pole }) => hasEnglish(pole.name) && isSamePlace(pole.name, place));
  const english = namesake?.pole.name ?? standsFor;
  return { zh: place.zh, en: hasEnglish(english) ? shortName(english).en : place.zh };
}

/** The stated ends in the order that `way` travels them: some feeds state them backwards. */
function endsAlong(route: StatedEnds, way: Way): [from: Name | null, to: Name | null] {
  const { origin, destination } = route;
  const [from, to] = way.direction === 0 ? [origin, destination] : [destination, origin];
  const matches = (start: Name | null, end: Name | null): number =>
    Number(!!start && resembles(start, startOf(way).name)) +
    Number(!!end && resembles(end, endOf(way).name));
  return matches(to, from) > matches(from, to) ? [to, from] : [from, to];
}

/** The route's two ends in both languages. The first of `ways` is the main one. */
export function terminiOf(route: BusRoute, ways: readonly Way[]): Record<keyof StatedEnds, Name> {
  const [main] = ways;
  if (!main) {
    return { origin: route.origin ?? route.name, destination: route.destination ?? route.name };
  }
  const [start, end] = [startOf(main).name, endOf(main).name];
  const [statedFrom, statedTo] = endsAlong(route, main);
  const from = shortName(withEnglish(statedFrom ?? start, ways, start));
  const to = shortName(withEnglish(statedTo ?? end, ways, end));
  return main.direction === 0
    ? { origin: from, destination: to }
    : { origin: to, destination: from };
}

/** The route's stated end for the ways that reach it, and its own last stop for any other. */
export function headsignOf(way: Way, route: StatedEnds, ways: readonly Way[]): Name {
  const end = endOf(way);
  const alike = ways.filter((other) => other.direction === way.direction);
  const main = alike[0] ?? way;
  const [, stated] = endsAlong(route, main);
  if (!stated) return shortName(end.name);

  const reaching =
    alike.find((other) => resembles(stated, endOf(other).name)) ??
    alike.find((other) => other.calls.some(({ pole }) => isSamePlace(stated, pole.name))) ??
    main;
  const reaches = distanceMetres(endOf(reaching), end) <= SAME_END_METRES;
  return shortName(reaches ? withEnglish(stated, ways, end.name) : end.name);
}
