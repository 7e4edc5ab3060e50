import { SECOND } from '@lailo/transit';
import { currentWords } from '../../../i18n/useWords.ts';
import type { CountdownCard, CountdownChange, CountdownService } from '../../../ports/countdown.ts';
import type { Wording } from '../../../ports/notifications.ts';
import type { BackgroundService } from '../../../ports/reminders.ts';
import { compose } from './compose.ts';
import { notifee, type NotificationAndroid } from './notifee.ts';

export const STOP_ACTION = 'stop-countdown';

interface Ongoing {
  background: BackgroundService;
  countdown: CountdownService;
  onStopPressed(): void;
}

function countdownLook({ content }: CountdownCard): NotificationAndroid {
  const title = currentWords().t('reminders.countdown.stop');
  const timestamp = (content.dueAt ?? 0) * SECOND;
  return {
    actions: [{ title, pressAction: { id: STOP_ACTION } }],
    // The system keeps this timer ticking between updates.
    ...(timestamp > Date.now() &&
      !!content.minutes && { timestamp, showChronometer: true, chronometerDirection: 'down' }),
  };
}

/**
 * The foreground service and its one notification, which shows the countdown while there is one
 * and otherwise says what the service is for.
 */
export function createOngoing(): Ongoing {
  const listeners = new Set<(change: CountdownChange) => void>();
  const shown: { reason: Wording | null; card: CountdownCard | null } = {
    reason: null,
    card: null,
  };

  // While this task is unfinished, React Native keeps timers running without an activity.
  notifee.registerForegroundService(() => new Promise(() => undefined));

  async function show(changes: Partial<typeof shown>): Promise<void> {
    const { card, reason } = Object.assign(shown, changes);
    const wording = card ?? reason;
    if (!wording) return notifee.stopForegroundService();
    const look = { asForegroundService: true, ongoing: true, autoCancel: false };
    await notifee.displayNotification(
      await compose(
        'ongoing',
        { ...wording, id: 'ongoing' },
        { ...look, ...(card && countdownLook(card)) },
      ),
    );
  }

  return {
    background: { hold: (reason) => show({ reason }), release: () => show({ reason: null }) },
    countdown: {
      start: (card) => show({ card }),
      update: (card) => show({ card }),
      async end(id) {
        if (shown.card?.id === id) await show({ card: null });
      },
      running: async () => (shown.card ? [shown.card.id] : []),
      watch(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    onStopPressed() {
      const id = shown.card?.id;
      if (id) listeners.forEach((listener) => listener({ type: 'dismissed', id }));
    },
  };
}
