import {
  BUS_DATASETS,
  type BusRoute,
  type BusSchedule,
  type BusShape,
  type StopSequence,
} from '@lailo/tdx/static';
import { groupBy, uniqueBy, type Heading, type Operator, type Region } from '@lailo/transit';
import { patternIds } from '../pattern-ids.ts';
import type { Snapshot } from '../snapshot/snapshot.ts';
import { urbanAreas, type IsUrban } from './run-times.ts';

/** One region's datasets. Sequences, shapes and schedules are by route id. */
export interface BusFeed {
  region: Region;
  updatedOn: string[];
  routes: BusRoute[];
  sequences: Map<string, StopSequence[]>;
  shapes: Map<string, BusShape[]>;
  schedules: Map<string, BusSchedule[]>;
  operators: Map<string, Operator>;
  headings: Map<string, Heading | null>;
  isUrban: IsUrban;
  nextPatternId: ReturnType<typeof patternIds>;
}

/** Regions number their operators and signs independently. */
export function nationalId(region: Region, localId: string): string {
  return `${region}-${localId}`;
}

/** Stands in for a route that has stops but is missing from the list of routes. */
function impliedRoute({ routeId: id, routeName: name }: StopSequence): BusRoute {
  return { id, name, road: null, origin: null, destination: null, operators: [], subRoutes: [] };
}

export function readBusFeed(snapshot: Snapshot, region: Region): BusFeed {
  const byRoute = <Row extends { routeId: string }>(rows: Row[]): Map<string, Row[]> =>
    groupBy(rows, (row) => row.routeId);
  const routes = snapshot.rows(BUS_DATASETS.routes(region));
  const sequences = snapshot.rows(BUS_DATASETS.sequences(region));
  const headings = snapshot.rows(BUS_DATASETS.headings(region));
  // The list of operators comes last, and so wins, because it alone has their contacts.
  const operators = [
    ...[...sequences, ...routes].flatMap((each) => each.operators),
    ...snapshot.rows(BUS_DATASETS.operators(region)),
  ].map((operator) => ({ ...operator, id: nationalId(region, operator.id) }));

  return {
    region,
    updatedOn: [...new Set(sequences.flatMap((sequence) => sequence.updatedOn ?? []))],
    routes: uniqueBy([...routes, ...sequences.map(impliedRoute)], (route) => route.id),
    sequences: byRoute(sequences),
    shapes: byRoute(snapshot.rows(BUS_DATASETS.shapes(region))),
    schedules: byRoute(snapshot.rows(BUS_DATASETS.schedules(region))),
    operators: new Map(operators.map((operator) => [operator.id, operator])),
    headings: new Map(headings.map(({ id, heading }) => [id, heading])),
    nextPatternId: patternIds(),
    isUrban: urbanAreas(sequences.flatMap((sequence) => sequence.stops)),
  };
}
