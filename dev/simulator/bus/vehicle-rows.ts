import { HOUR, toTaipeiIso, type Instant } from '@lailo/transit';
import { scatter } from '../scatter.ts';
import { arrivalAt, departureAt, endOf, progressOf, type Progress } from './driving.ts';
import type { Run, Scene } from './model.ts';
import { sourceOf } from './regions.ts';
import type { Roads } from './roads.ts';
import { LINGER } from './runs.ts';

const DUTY = { normal: 0, started: 1, ended: 2 };

/** A bus's latest word. */
interface Report extends Progress {
  run: Run;
  at: Instant;
  duty: number;
}

function reportsOf({ route, runs, at }: Scene): Report[] {
  const { dialect } = sourceOf(route.region);
  return runs.flatMap((run) => {
    const report = (placedAt: Instant, duty: number, sentAt = placedAt): Report[] => [
      { run, at: sentAt, duty, ...progressOf(run, placedAt) },
    ];
    if (run.trackedFrom > at || at > endOf(run) + LINGER) return [];
    if (run.offDutyAt !== undefined) return report(run.offDutyAt, DUTY.ended, at);
    if (at < endOf(run)) return report(at, dialect === 'taichung' ? DUTY.normal : DUTY.started);

    // Some units are switched off at the terminus, with or without signing off first.
    const parting = [DUTY.ended, DUTY.started][scatter(run.id, 5)];
    if (dialect !== 'highwayBureau' || parting === undefined) return [];
    return report(arrivalAt(run, -1), parting);
  });
}

function commonFields({ run, duty }: Report, { route, at }: Scene): object {
  const time = toTaipeiIso(at);
  const isHighwayBureau = sourceOf(route.region).dialect === 'highwayBureau';
  return {
    PlateNumb: run.plate,
    OperatorID: run.pattern.operatorId,
    ...run.pattern.keys,
    DutyStatus: duty,
    BusStatus: 0,
    [isHighwayBureau ? 'SrcTransTime' : 'SrcUpdateTime']: time,
    UpdateTime: time,
  };
}

/** The Highway Bureau stamps a row when the bus sent it; cities stamp the whole batch. */
function stamped(scene: Scene, sentAt: Instant): Scene {
  return sourceOf(scene.route.region).dialect === 'highwayBureau'
    ? { ...scene, at: sentAt }
    : scene;
}

/** `RealTimeByFrequency` (A1). */
export function positionRows(scene: Scene, roads: Roads): object[] {
  return reportsOf(scene).map((report) => {
    const { run, index, atStop, at } = report;
    const { lat, lon, azimuth, hopMetres } = roads.positionOf(
      scene.route.region,
      run.pattern,
      report,
    );
    const hopHours = (arrivalAt(run, index + 1) - departureAt(run, index)) / HOUR;
    return {
      ...commonFields(report, stamped(scene, at)),
      BusPosition: { PositionLon: Number(lon.toFixed(6)), PositionLat: Number(lat.toFixed(6)) },
      Speed: atStop ? 0 : Math.round(hopMetres / 1000 / hopHours),
      Azimuth: Math.round(azimuth),
      GPSTime: toTaipeiIso(at),
    };
  });
}

/** `RealTimeNearStop` (A2). A row is as old as its event, which on a freeway can be an hour. */
export function stopEventRows(scene: Scene): object[] {
  return reportsOf(scene).map((report) => {
    const { run, index, atStop, at } = report;
    const eventAt = atStop ? arrivalAt(run, index) : departureAt(run, index);
    // A steered bus reached its place at the moment that it was put there.
    const sentAt = Math.min(at, Math.max(eventAt, run.trackedFrom));
    return {
      ...commonFields(report, stamped(scene, sentAt)),
      ...run.pattern.calls[index]?.keys,
      A2EventType: atStop ? 1 : 0,
      GPSTime: toTaipeiIso(sentAt),
      TripStartTimeType: 0,
      TripStartTime: toTaipeiIso(run.setOutAt ?? run.start),
    };
  });
}
