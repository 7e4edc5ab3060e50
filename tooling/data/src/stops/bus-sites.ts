import { HEADINGS, foldText, groupBy, headingOf, minBy, type Name } from '@lailo/transit';
import type { RouteDraft, SiteDraft, StopDraft } from '../drafts.ts';
import { hasEnglish } from '../names.ts';
import { clusterByName } from './clusters.ts';
import { sidesOf, type ServedPole, type Side } from './sides.ts';

const SAME_SITE_METRES = 300;

function servedPoles(routes: readonly RouteDraft[]): Iterable<ServedPole> {
  const poles = new Map<string, ServedPole>();
  for (const { calls, course } of routes.flatMap((route) => route.patterns)) {
    calls.forEach(({ pole }, index) => {
      const served = poles.get(pole.id) ?? { ...pole, bearings: [], termini: 0 };
      poles.set(pole.id, served);
      const stated = pole.heading && HEADINGS.indexOf(pole.heading) * 45;
      served.bearings.push(stated ?? course.bearings[index]!);
      if (index === 0 || index === calls.length - 1) served.termini++;
    });
  }
  return poles.values();
}

function commonest<Value>(values: readonly Value[]): Value | undefined {
  return minBy(groupBy(values, (value) => value).values(), (alike) => -alike.length)?.[0];
}

function nameOf(poles: readonly ServedPole[]): Name {
  const names = poles.map((pole) => pole.name);
  const zh = commonest(names.map((name) => name.zh))!;
  return { zh, en: commonest(names.filter(hasEnglish).map((name) => name.en)) ?? zh };
}

function toStop({ lat, lon, poles, bearing }: Side): StopDraft {
  // Ids are handed out in rising order, so a new route's pole doesn't rename the stop.
  const poleIds = poles
    .map((pole) => pole.id)
    .sort((a, b) => a.length - b.length || (a < b ? -1 : 1));
  return {
    id: poleIds[0]!,
    poleIds,
    lat,
    lon,
    heading: bearing === null ? null : headingOf(bearing),
    city: commonest(poles.flatMap((pole) => pole.city ?? [])) ?? null,
  };
}

/** Groups the poles of every city and coach into the stops and sites that riders know. */
export function groupBusSites(routes: readonly RouteDraft[]): SiteDraft[] {
  const foldedName = (pole: ServedPole): string => foldText(pole.name.zh);
  return clusterByName(servedPoles(routes), foldedName, SAME_SITE_METRES).map((poles) => ({
    kind: 'bus',
    name: nameOf(poles),
    stops: sidesOf(poles).map(toStop),
  }));
}
