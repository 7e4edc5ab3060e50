import { callKey } from '@lailo/transit';
import { LEADS, type ReminderType } from '@lailo/transit/reminders';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { stored } from '../../storage/stored.ts';
import {
  isArmed,
  NO_REMINDERS,
  reminderStateSchema,
  type CallId,
  type Reminder,
  type Wish,
} from './agent/state.ts';

/** Only the agent changes it. */
export const useReminders = stored('reminders', {
  schema: reminderStateSchema,
  initial: NO_REMINDERS,
});

/** What the rider chose last time, which the sheet offers first. */
export const useHabits = stored('reminder-habits', {
  schema: z.object({
    leadMin: z.literal(LEADS).optional(),
    withCountdown: z.boolean(),
    /** The `callKey`s of the stops last got off at, the latest first. */
    destinations: z.array(z.string()).optional(),
  }),
  initial: { withCountdown: true },
});

const DESTINATIONS_KEPT = 20;

export function noteHabit(wish: Wish): void {
  if (wish.type === 'board') return void useHabits.setState({ leadMin: wish.leadMin });
  useHabits.setState(({ destinations = [] }) => ({
    destinations: [...new Set([callKey(wish), ...destinations])].slice(0, DESTINATIONS_KEPT),
  }));
}

type ArmedChoice = Omit<Reminder, 'progress' | 'heardAt' | 'alarmAt'>;

/** The armed reminder at a call, without its progress, so that a heartbeat redraws nothing. */
export function useArmedAt(call: CallId, type?: ReminderType): ArmedChoice | undefined {
  return useReminders(
    useShallow(({ reminders }) => {
      const armed = reminders.find(
        (each) => isArmed(each) && callKey(each) === callKey(call) && (!type || each.type === type),
      );
      if (!armed) return undefined;
      const { progress, heardAt, alarmAt, ...choice } = armed;
      return choice;
    }),
  );
}
