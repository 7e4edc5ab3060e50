import type { RouteWithPatterns } from '../drafts.ts';
import { nationalId, type BusFeed } from './feed.ts';
import { mainFirst } from './main-pattern.ts';
import { draftPatterns } from './patterns.ts';
import { runSecondsOf } from './run-times.ts';
import { addSchedule } from './schedules.ts';
import { headsignOf, terminiOf } from './termini.ts';

/** Every route of a region. What had to be left out is added to `notes`. */
export function draftBusRoutes(feed: BusFeed, notes: string[]): RouteWithPatterns[] {
  const { region } = feed;
  const isCoach = region === 'InterCity';
  return feed.routes.map((route) => {
    const drafted = draftPatterns(route, feed);
    if (drafted.length === 0) notes.push(`${route.id}: no list of stops`);
    for (const schedule of feed.schedules.get(route.id) ?? []) {
      const operatorId = schedule.operatorId && nationalId(region, schedule.operatorId);
      const unplaced = addSchedule(drafted, { ...schedule, operatorId });
      if (unplaced > 0) notes.push(`${schedule.subRouteId}: trips at unknown stops: ${unplaced}`);
    }

    const patterns = mainFirst(drafted, route.name);
    const operatorIds = new Set([
      ...route.operators.map(({ id }) => nationalId(region, id)),
      ...patterns.flatMap((pattern) => pattern.operatorIds),
    ]);
    return {
      id: route.id,
      region,
      mode: isCoach ? 'coach' : 'bus',
      road: isCoach ? (route.road ?? 'highway') : null,
      name: route.name,
      ...terminiOf(route, patterns),
      operators: [...operatorIds].flatMap((id) => feed.operators.get(id) ?? []),
      line: null,
      patterns: patterns.map((pattern) => ({
        ...pattern,
        headsign: headsignOf(pattern, route, patterns),
        runSeconds: runSecondsOf(pattern, feed.isUrban),
      })),
    };
  });
}
