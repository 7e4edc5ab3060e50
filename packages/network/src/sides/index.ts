import { distanceMetres, groupBy, type Stop, type StopService } from '@lailo/transit';
import type { Bundle } from '../driver.ts';
import { servicesAtStops } from '../stop-services.ts';
import { findStop, stopsOfSite } from '../stops.ts';

export interface Side {
  stop: Stop;
  /** From the stop that was asked for. */
  metres: number;
  services: StopService[];
}

/** A stop, then the other sides of the road that share its name, nearest first. */
export async function sidesOfStop(bundle: Bundle, stopId: string): Promise<Side[]> {
  const asked = await findStop(bundle, stopId);
  if (!asked) return [];
  const others = (await stopsOfSite(bundle, asked.siteId)).filter((stop) => stop.id !== asked.id);
  const stops = [asked, ...others];
  const services = await servicesAtStops(
    bundle,
    stops.map((stop) => stop.id),
  );
  const byStop = groupBy(services, (service) => service.stop.id);
  return stops
    .map((stop) => ({
      stop,
      metres: distanceMetres(asked, stop),
      services: byStop.get(stop.id) ?? [],
    }))
    .sort((a, b) => a.metres - b.metres);
}
