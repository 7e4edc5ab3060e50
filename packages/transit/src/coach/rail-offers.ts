import { minBy } from '../collections.ts';
import { distanceMetres } from '../geo.ts';
import type { RailKind, Station, Town } from '../network.ts';
import { chiefStation } from '../rail/stations.ts';
import { RAIL_KINDS } from '../rail/train.ts';
import { townOf, type CoachPair, type CoachPlace } from './places.ts';

const WALK_METRES = 1000;

export interface RailOffer {
  kind: RailKind;
  from: Station;
  to: Station;
}

/** For a city or town, its chief station. For a stop, the nearest. */
function stationFor(
  place: CoachPlace,
  stations: Station[],
  towns: readonly Town[],
): Station | undefined {
  if (place.kind === 'terminal' || place.kind === 'stop') {
    const near = stations.filter((station) => distanceMetres(place, station) <= WALK_METRES);
    return minBy(near, (station) => distanceMetres(place, station));
  }
  const townId = townOf(place, towns)?.id;
  const within = stations.filter((station) =>
    place.kind === 'city' ? station.city === place.city : station.townId === townId,
  );
  return chiefStation(place.name, within);
}

/** The railways that have a station at both ends of the journey. */
export function railOffers(
  pair: CoachPair,
  stations: readonly Station[],
  towns: readonly Town[],
): RailOffer[] {
  return RAIL_KINDS.flatMap((kind) => {
    const own = stations.filter((station) => station.kind === kind);
    const [from, to] = [stationFor(pair.from, own, towns), stationFor(pair.to, own, towns)];
    return from && to && from !== to ? [{ kind, from, to }] : [];
  });
}
