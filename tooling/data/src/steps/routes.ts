import { packDeltas, packShape } from '@lailo/network';
import { BOARDINGS } from '@lailo/transit';
import { inserter, interner, lookUp, nameColumns, type Step } from './step.ts';
import { stopServiceRows } from './stop-services.ts';

export const writeRoutes: Step = ({ network, database }) => {
  const insertRoute = inserter(database, 'routes');
  const insertPattern = inserter(database, 'patterns');
  const insertStopService = inserter(database, 'stop_services');
  const shapeKeyOf = interner(database, 'shapes', 'points');
  const stopKeyOf = lookUp<number>(database, 'SELECT stop_key FROM poles WHERE id = ?');

  for (const route of network.routes) {
    const routeKey = insertRoute({
      id: route.id,
      region: route.region,
      mode: route.mode,
      road: route.road,
      ...nameColumns(route.name),
      ...nameColumns(route.origin, 'origin'),
      ...nameColumns(route.destination, 'destination'),
      operator_ids: route.operators.map((operator) => operator.id).join(),
      line_code: route.line?.code ?? null,
      line_colour: route.line?.colour ?? null,
    });
    const written = route.patterns.map(({ calls, course, ...pattern }) => {
      const stopKeys = calls.map((call) => stopKeyOf(call.pole.id));
      const key = insertPattern({
        id: pattern.id,
        route_key: routeKey,
        direction: pattern.direction,
        sub_route_id: pattern.subRouteId,
        ...nameColumns(pattern.name),
        ...nameColumns(pattern.headsign, 'headsign'),
        ...nameColumns(pattern.description, 'description'),
        operator_ids: pattern.operatorIds.join(),
        shape_key: course.shape && shapeKeyOf(packShape(course.shape)),
        stop_keys: packDeltas(stopKeys),
        boardings: packDeltas(calls.map((call) => BOARDINGS.indexOf(call.boarding))),
        sequences: packDeltas(calls.map((call) => call.sequence)),
        run_seconds: packDeltas(pattern.runSeconds),
        pole_ids: calls.map((call) => call.pole.id).join(),
      });
      return { key, direction: pattern.direction, calls, stopKeys };
    });
    stopServiceRows(written).forEach(insertStopService);
  }
};
