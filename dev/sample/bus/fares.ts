import type { StopRecord } from '../../simulator/bus/records.ts';
import type { SamplePattern } from './patterns.ts';

const LEAST_FARE = 25;
const BY_STAGE = 2;

const TICKETS = [
  { FareName: '全票_不分時段_四排座', TicketType: 1, FareClass: 1, share: 1 },
  { FareName: '半票_不分時段_四排座', TicketType: 1, FareClass: 10, share: 0.5 },
  { FareName: '全票_電子票證_四排座', TicketType: 3, FareClass: 1, share: 0.9 },
];

function stageOf({ StopID, StopName, StopSequence }: StopRecord): object {
  return { StopID, StopName: StopName.Zh_tw, Sequence: StopSequence };
}

/** Each ride costs its share of the whole trip's time. */
export function fareRecords({ route, keys, stops, offsets }: SamplePattern): object[] {
  const { fare, operators } = route;
  if (!fare) return [];
  const fareTo = ({ StopSequence }: StopRecord): number =>
    (fare * (offsets[StopSequence - 1] ?? 0)) / Math.max(...offsets);

  const StageFares = stops.flatMap((from, index) =>
    stops
      .slice(index + 1)
      .filter((to) => from.StopBoarding !== -1 && to.StopBoarding !== 1)
      .map((to) => ({
        Direction: keys.Direction,
        OriginStage: stageOf(from),
        DestinationStage: stageOf(to),
        Fares: TICKETS.map(({ share, ...ticket }) => ({
          ...ticket,
          Price: Math.round(share * Math.max(LEAST_FARE, fareTo(to) - fareTo(from))),
        })),
      })),
  );
  return operators.map((OperatorID) => ({
    RouteID: keys.RouteID,
    RouteName: keys.RouteName.Zh_tw,
    SubRouteID: keys.SubRouteID,
    SubRouteName: keys.SubRouteName?.Zh_tw,
    OperatorID,
    FarePricingType: BY_STAGE,
    IsFreeBus: 0,
    IsForAllSubRoutes: 0,
    StageFares,
  }));
}
