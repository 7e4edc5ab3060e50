import { MINUTE, SECOND, groupBy, toTaipeiIso, type Instant } from '@lailo/transit';
import { arrivalAt } from './driving.ts';
import { STOP_STATUS, type Scene } from './model.ts';
import { outlooksOf, type Outlook } from './outlook.ts';
import { sourceOf, type Dialect } from './regions.ts';

/** Taipei and Tainan forecast a trip this long before it leaves. */
const FORECAST_LEAD = 30 * MINUTE;
const UNKNOWN_DIRECTION = 255;
/** The Highway Bureau's estimate stops here until the bus really arrives. */
const FROZEN_SECONDS = 59;

function estimateOrForecast({ coming: [bus], next }: Outlook, at: Instant): number | undefined {
  if (bus) return bus.seconds;
  const leavesSoon = next && next.trackedFrom > at && next.trackedFrom <= at + FORECAST_LEAD;
  return leavesSoon ? Math.round((next.arrivesAt - at) / SECOND) : undefined;
}

function whereabouts({ coming: [bus], index, pattern, status }: Outlook, none?: string): object {
  return {
    PlateNumb: bus?.run.plate ?? none,
    StopCountDown: bus ? index - bus.currentIndex : 0,
    CurrentStop: bus ? pattern.calls[bus.currentIndex]?.keys.StopID : none,
    DestinationStop: pattern.calls.at(-1)?.keys.StopID,
    // It stays true after the last bus has gone.
    IsLastBus: bus?.run.isLast ?? status === 'ended',
  };
}

/** What each source adds to a row. Undefined takes a field out. */
const DIALECTS: Record<Dialect, (outlook: Outlook, at: Instant, time: string) => object> = {
  taipei: (outlook, at, time) => ({
    SubRouteUID: undefined,
    SubRouteID: undefined,
    SubRouteName: undefined,
    StopSequence: undefined,
    EstimateTime: estimateOrForecast(outlook, at),
    // No recorded Taipei row has this field, so it appears only on request.
    IsLastBus: outlook.coming[0]?.run.steered && (outlook.coming[0].run.isLast || undefined),
    SrcUpdateTime: time,
  }),
  taichung: ({ coming, next }, _at, time) => ({
    PlateNumb: coming[0]?.run.plate ?? '',
    EstimateTime: coming[0]?.seconds,
    NextBusTime: next && toTaipeiIso(next.arrivesAt - (next.arrivesAt % MINUTE)),
    Estimates:
      coming[0] &&
      coming.map(({ run, seconds }) => ({
        PlateNumb: run.plate,
        EstimateTime: seconds,
        IsLastBus: run.isLast,
      })),
    SrcUpdateTime: time,
  }),
  tainan: (outlook, at, time) => ({
    ...whereabouts(outlook),
    ...(outlook.status === 'notDeparted' && { Direction: UNKNOWN_DIRECTION }),
    EstimateTime: estimateOrForecast(outlook, at),
    DataTime: time,
    SrcUpdateTime: time,
  }),
  highwayBureau(outlook, at, time) {
    const [bus] = outlook.coming;
    return {
      ...whereabouts(outlook, '-1'),
      EstimateTime: bus?.seconds && Math.max(bus.seconds, FROZEN_SECONDS),
      MessageType: 2,
      DataTime: bus ? toTaipeiIso(Math.min(at, arrivalAt(bus.run, bus.currentIndex))) : time,
      SrcTransTime: time,
    };
  },
};

function bySoonest(a: Outlook, b: Outlook): number {
  const due = ({ coming, next }: Outlook): number => coming[0]?.seconds ?? next?.arrivesAt ?? 0;
  return STOP_STATUS[a.status] - STOP_STATUS[b.status] || due(a) - due(b);
}

/** Taipei has one row for a stop, whichever sub-routes call there. */
function mergeSubRoutes(outlooks: Outlook[]): Outlook[] {
  const byStop = groupBy(outlooks, ({ pattern, call }) => pattern.direction + call.keys.StopUID);
  return [...byStop.values()].map((alike) => alike.sort(bySoonest)[0]);
}

/** `EstimatedTimeOfArrival` (N1). */
export function arrivalRows(scene: Scene): object[] {
  const { dialect } = sourceOf(scene.route.region);
  const time = toTaipeiIso(scene.at);
  const outlooks = outlooksOf(scene);
  return (dialect === 'taipei' ? mergeSubRoutes(outlooks) : outlooks).map((outlook) =>
    Object.assign(
      { StopStatus: STOP_STATUS[outlook.status], UpdateTime: time },
      outlook.call.keys,
      outlook.pattern.keys,
      DIALECTS[dialect](outlook, scene.at, time),
    ),
  );
}
