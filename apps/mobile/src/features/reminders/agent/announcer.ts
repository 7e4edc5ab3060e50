import { linkToCall } from '@lailo/contract';
import {
  noticeOf,
  wordNotice,
  type ArmedReminder,
  type EndedReminder,
} from '@lailo/contract/reminders';
import { SECOND } from '@lailo/transit';
import { agedFiring, lastEstimate, type Outcome } from '@lailo/transit/reminders';
import type { LocalNotification } from '../../../ports/notifications.ts';
import { amendReminder, type AgentContext } from './context.ts';
import type { Reminder } from './state.ts';

/** The head start that the relay's own event has on the backup alarm. */
const BACKUP_DELAY = 30 * SECOND;
/** An alarm isn't moved for less. */
const ALARM_TOLERANCE = 5 * SECOND;

/** Shows a reminder's one notification: from the relay's event, or else from a backup alarm. */
export class Announcer {
  private readonly context: AgentContext;

  constructor(context: AgentContext) {
    this.context = context;
  }

  /** An alarm that is gone before its time was dropped by the system, and has not rung. */
  async hasRung({ id, alarmAt = Infinity }: Reminder): Promise<boolean> {
    const { clock, notifications } = this.context;
    return clock.now() >= alarmAt - ALARM_TOLERANCE && !(await notifications.isScheduled(id));
  }

  /** What to announce in place of an alarm that the system is holding back to save power. */
  overdueAlarm({ id, alarmAt, progress }: Reminder): EndedReminder | undefined {
    if (!progress || alarmAt === undefined || this.context.clock.now() < alarmAt) return undefined;
    return { id, at: new Date(alarmAt).toISOString(), ...lastEstimate(progress, alarmAt) };
  }

  async setAlarm(reminder: Reminder, progress: ArmedReminder): Promise<void> {
    const { clock, notifications, store } = this.context;
    // A suspended app couldn't withdraw the alarm when the push came.
    if (reminder.delivery === 'apns') return;
    if (!progress.fireAt) return this.clearAlarm(reminder);
    const alarmAt = Math.max(Date.parse(progress.fireAt), clock.now()) + BACKUP_DELAY;
    const notification = this.word(reminder, lastEstimate(progress, alarmAt));
    const unmoved = Math.abs(alarmAt - (reminder.alarmAt ?? 0)) < ALARM_TOLERANCE;
    if (!notification || (unmoved && (await notifications.isScheduled(reminder.id)))) return;
    await notifications.schedule(notification, alarmAt - clock.now());
    amendReminder(store, reminder.id, { alarmAt });
  }

  /** Gives the outcome as the rider met it. */
  async announce(reminder: Reminder, ending: EndedReminder): Promise<Outcome> {
    if (reminder.delivery === 'apns') return ending;
    await this.clearAlarm(reminder);
    const outcome =
      ending.state === 'fired' ? agedFiring(ending, this.context.clock.now()) : ending;
    const notification = this.word(reminder, outcome);
    if (notification) await this.context.notifications.show(notification);
    return outcome;
  }

  private async clearAlarm({ id }: Reminder): Promise<void> {
    // Forgotten first: an alarm that is remembered but not scheduled would count as rung.
    amendReminder(this.context.store, id, { alarmAt: undefined });
    await this.context.notifications.unschedule(id);
  }

  private word(reminder: Reminder, outcome: Outcome): LocalNotification | null {
    const notice = noticeOf(reminder, outcome);
    if (!notice) return null;
    const wording = wordNotice(notice, this.context.words().language);
    return { id: reminder.id, url: linkToCall(reminder), ...wording };
  }
}
