import { HEADINGS, foldText, groupBy, headingOf, minBy, type Name } from '@lailo/transit';
import type { Pole, RouteWithPatterns, SiteDraft, StopDraft } from '../drafts.ts';
import { hasEnglish } from '../names.ts';
import { clusterByName } from './clusters.ts';
import { degreesApart } from './flow.ts';
import { sidesOf, type ServedPole, type Side } from './sides.ts';

const SAME_SITE_METRES = 300;

/** Taichung states a heading even for the poles that serve both ways. */
function bearingAt({ heading }: Pole, travelled: number): number {
  const stated = heading ? HEADINGS.indexOf(heading) * 45 : travelled;
  return degreesApart(stated, travelled) <= 90 ? stated : travelled;
}

function servedPoles(routes: readonly RouteWithPatterns[]): ServedPole[] {
  const poles = new Map<string, ServedPole>();
  for (const { calls, course } of routes.flatMap((route) => route.patterns)) {
    calls.forEach(({ pole }, index) => {
      const served = poles.get(pole.id) ?? { ...pole, bearings: [], termini: 0 };
      poles.set(pole.id, served);
      served.bearings.push(bearingAt(pole, course.bearings[index]!));
      if (index === 0 || index === calls.length - 1) served.termini++;
    });
  }
  return [...poles.values()];
}

function commonest<Value>(values: readonly Value[]): Value | undefined {
  return minBy(groupBy(values, (value) => value).values(), (alike) => -alike.length)?.[0];
}

/** A site with no English name borrows that of a namesake elsewhere. */
function nameOf(poles: readonly ServedPole[], glossary: ReadonlyMap<string, string>): Name {
  const names = poles.map((pole) => pole.name);
  const zh = commonest(names.map((name) => name.zh))!;
  const en = commonest(names.filter(hasEnglish).map((name) => name.en));
  return { zh, en: en ?? glossary.get(zh) ?? zh };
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
export function groupBusSites(routes: readonly RouteWithPatterns[]): SiteDraft[] {
  const foldedName = (pole: ServedPole): string => foldText(pole.name.zh);
  const served = servedPoles(routes);
  const translated = served.map((pole) => pole.name).filter(hasEnglish);
  const glossary = new Map(translated.map(({ zh, en }) => [zh, en]));
  return clusterByName(served, foldedName, SAME_SITE_METRES).map((poles) => ({
    kind: 'bus',
    name: nameOf(poles, glossary),
    stops: sidesOf(poles).map(toStop),
  }));
}
