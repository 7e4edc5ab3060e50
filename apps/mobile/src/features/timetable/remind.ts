import type { Call, Instant, Pattern } from '@lailo/transit';
import type { ReminderType } from '@lailo/transit/reminders';
import { openReminderSheet } from '../reminders/open-sheet.ts';

interface ChosenRide {
  pattern: Pattern;
  board: Call;
  alight: Call | undefined;
}

/** Opens the reminder sheet on one departure, or without one on whichever comes next. */
export function remindOfRide(
  type: ReminderType,
  { pattern, board, alight }: ChosenRide,
  departure: Instant | undefined,
): void {
  openReminderSheet({
    type,
    routeId: pattern.routeId,
    direction: pattern.direction,
    patternId: pattern.id,
    stopId: board.stopId,
    visit: board.visit,
    alightStopId: alight?.stopId,
    departure,
  });
}
