import type { ServiceAlert } from '../live.ts';
import type { Instant } from '../time.ts';

export interface RailNotice {
  alert: ServiceAlert;
  /** Operators also publish a daily notice that all is normal. */
  severity: 'normal' | 'minor' | 'major';
  /** Empty when it names none. */
  stationIds: string[];
  until: Instant;
}

/** A major disruption delays trains far away, so only a minor one is kept to its stations. */
export function alertsFor(
  notices: readonly RailNotice[],
  isOnTheWay: (stationId: string) => boolean,
  now: Instant,
): ServiceAlert[] {
  const concerns = ({ severity, stationIds }: RailNotice): boolean =>
    severity === 'major' || stationIds.length === 0 || stationIds.some(isOnTheWay);
  return notices
    .filter((notice) => notice.severity !== 'normal' && now < notice.until && concerns(notice))
    .map(({ alert }) => alert);
}
