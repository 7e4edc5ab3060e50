import { distanceMetres, groupBy, type LatLon } from '@lailo/transit';

/** Groups the places of one name that are linked by steps of at most `metres`, in their order. */
export function clusterByName<Place extends LatLon>(
  places: Iterable<Place>,
  nameOf: (place: Place) => string,
  metres: number,
): [Place, ...Place[]][] {
  return [...groupBy(places, nameOf).values()].flatMap((namesakes) => {
    const waiting = new Set(namesakes);
    const clusters: [Place, ...Place[]][] = [];
    for (const seed of waiting) {
      waiting.delete(seed);
      const cluster: [Place, ...Place[]] = [seed];
      for (const member of cluster) {
        for (const other of waiting) {
          if (distanceMetres(member, other) > metres) continue;
          waiting.delete(other);
          cluster.push(other);
        }
      }
      clusters.push(cluster);
    }
    return clusters;
  });
}
