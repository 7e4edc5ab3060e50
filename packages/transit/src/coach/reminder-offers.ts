import { dueAt } from '../live.ts';
import { REMINDER_LIFE, type ReminderType } from '../reminders/model.ts';
import { MINUTE, type Instant } from '../time.ts';
import type { BoardEntry } from './board.ts';

/** The reminder that suits a trip now: none while it is far off, or once it has arrived. */
export function reminderFor(
  departsAt: Instant,
  arrivesAt: Instant,
  now: Instant,
): ReminderType | undefined {
  if (now >= arrivesAt || departsAt - now > REMINDER_LIFE) return undefined;
  return now < departsAt ? 'board' : 'alight';
}

export interface ReminderOffer {
  type: ReminderType;
  /** The departure to follow. Undefined means whichever coach comes next. */
  departure: Instant | undefined;
}

export function reminderOffer({ ride, eta }: BoardEntry, now: Instant): ReminderOffer | undefined {
  if (ride.band && now >= ride.departsAt) {
    return now < ride.lastDepartsAt ? { type: 'board', departure: undefined } : undefined;
  }
  // Once its minute has passed, a late coach is known by when it is really due.
  const departure = (now >= ride.departsAt && eta ? dueAt(eta) : undefined) ?? ride.departsAt;
  const type = reminderFor(departure, departure + ride.minutes * MINUTE, now);
  return type && { type, departure };
}
