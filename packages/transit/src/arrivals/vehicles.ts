import type { Vehicle } from '../live.ts';
import { toTaipeiIso, type Instant } from '../time.ts';
import type { RouteLayout } from './layout.ts';
import { placeByEvent, placeByPosition } from './placing.ts';
import {
  isCurrent,
  type PositionReport,
  type StopEventReport,
  type VehicleReport,
} from './reports.ts';

function latestByPlate<Each extends VehicleReport>(reports: readonly Each[]): Map<string, Each> {
  return new Map([...reports].sort((a, b) => a.at - b.at).map((report) => [report.plate, report]));
}

/** To about a metre. */
function rounded(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}

function readVehicle(
  layout: RouteLayout,
  position: PositionReport | undefined,
  event: StopEventReport | undefined,
  fetchedAt: Instant,
): Vehicle | undefined {
  const latest = position && (!event || position.at >= event.at) ? position : event;
  if (!latest?.onDuty || !isCurrent(latest, fetchedAt)) return undefined;
  const placing =
    (event && placeByEvent(layout, event, position)) ??
    (position && placeByPosition(layout, position));
  if (!placing) return undefined;

  const { pattern, call, atStop } = placing;
  const { lat, lon } = position ?? call.stop;
  return {
    routeId: pattern.routeId,
    direction: pattern.direction,
    patternId: pattern.id,
    plate: latest.plate,
    lat: rounded(lat),
    lon: rounded(lon),
    nearStopOrder: call.order,
    atStop,
    updatedAt: toTaipeiIso(latest.at),
  };
}

/** The buses in service on a route when the reports were fetched, in order along each direction. */
export function readVehicles(
  layout: RouteLayout,
  positionReports: readonly PositionReport[],
  eventReports: readonly StopEventReport[],
  fetchedAt: Instant,
): Vehicle[] {
  const positions = latestByPlate(positionReports.filter((each) => isCurrent(each, fetchedAt)));
  const events = latestByPlate(eventReports);
  return [...new Set([...positions.keys(), ...events.keys()])]
    .flatMap(
      (plate) => readVehicle(layout, positions.get(plate), events.get(plate), fetchedAt) ?? [],
    )
    .sort((a, b) => a.direction - b.direction || a.nearStopOrder - b.nearStopOrder);
}

export function platesOffDuty(reports: readonly VehicleReport[], fetchedAt: Instant): string[] {
  return [...latestByPlate(reports).values()]
    .filter((report) => !report.onDuty && isCurrent(report, fetchedAt))
    .map(({ plate }) => plate);
}
