import type { Direction, Instant } from '@lailo/transit';
import type { ReminderType } from '@lailo/transit/reminders';
import { create } from 'zustand';

export interface SheetRequest {
  routeId: string;
  direction: Direction;
  /** Any pole of the tapped stop. */
  stopId: string;
  visit?: number | undefined;
  patternId?: string | undefined;
  /** The tapped departure's timetabled time at that stop. */
  departure?: Instant | undefined;
  alightStopId?: string | undefined;
  type?: ReminderType | undefined;
}

/** `opened` counts openings, so that each starts with a fresh form. */
export const useSheet = create<{ request: SheetRequest | null; opened: number }>(() => ({
  request: null,
  opened: 0,
}));

export function openReminderSheet(request: SheetRequest): void {
  useSheet.setState(({ opened }) => ({ request, opened: opened + 1 }));
}

export function closeReminderSheet(): void {
  useSheet.setState({ request: null });
}
