import { patternsOfRoute } from '@lailo/network';
import { farthestStop, type Stop, type StopService } from '@lailo/transit';
import { useBundled } from '../../hooks/useBundled.ts';

/** Where a loop turns for home, at the stop that is also its destination. Undefined elsewhere. */
export function useFarEnd({
  route,
  patternId,
  stop,
  headsign,
  terminates,
}: StopService): Stop | undefined {
  const comesBack = !terminates && headsign.zh === stop.name.zh;
  const patterns = useBundled(patternsOfRoute, comesBack ? [route.id] : null);
  const pattern = patterns?.find(({ id }) => id === patternId);
  return pattern && farthestStop(pattern, stop);
}
