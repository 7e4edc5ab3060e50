import { MINUTE, toTaipeiIso, type Instant } from '@lailo/transit';
import { z } from 'zod';
import { scatter } from '../scatter.ts';

export interface StationRecord {
  StationUID: string;
  StationID: string;
  BikesCapacity?: number;
}

export const overrideSchema = z.object({
  stationId: z.string(),
  bikes: z.int().min(0).optional(),
  docks: z.int().min(0).optional(),
  electric: z.int().min(0).optional(),
  open: z.boolean().optional(),
  silentMinutes: z.int().min(0).optional(),
});
export type Override = Partial<z.output<typeof overrideSchema>>;

/** One station in this many is closed, and another has stopped reporting. */
const ODD_ONE_IN = 45;

/** A tide of the station's own that overshoots, so that it spends a while empty and a while full. */
function shareFilled(id: string, at: Instant): number {
  const period = (180 + scatter(`${id} period`, 240)) * MINUTE;
  const turn = at / period + scatter(`${id} phase`, 100) / 100;
  const tide = Math.abs(2 * (turn % 1) - 1);
  return Math.min(1, Math.max(0, 1.16 * tide - 0.1));
}

export function availabilityOf(station: StationRecord, now: Instant, set: Override = {}): object {
  const id = station.StationUID;
  const oddity = scatter(`${id} oddity`, ODD_ONE_IN);
  const open = set.open ?? oddity !== 0;
  const published = now - (now % MINUTE);
  const reported = published - (set.silentMinutes ?? (oddity === 1 ? 25 : 0)) * MINUTE;
  const capacity = open ? station.BikesCapacity || 12 + scatter(id, 30) : 0;
  const bikes = set.bikes ?? Math.round(capacity * shareFilled(id, reported));
  const electric = set.electric ?? Math.floor((bikes * scatter(`${id} electric`, 35)) / 100);
  return {
    StationUID: id,
    StationID: station.StationID,
    ServiceStatus: open ? 1 : 0,
    ServiceType: 2,
    AvailableRentBikes: bikes,
    AvailableReturnBikes: set.docks ?? Math.max(0, capacity - bikes),
    AvailableRentBikesDetail: { GeneralBikes: bikes - electric, ElectricBikes: electric },
    SrcUpdateTime: toTaipeiIso(reported),
    UpdateTime: toTaipeiIso(published),
  };
}
