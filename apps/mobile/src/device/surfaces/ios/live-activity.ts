import { COUNTDOWN_FRESH_SECONDS, type Channel } from '@lailo/contract/reminders';
import { LiveCountdown } from '../../../../modules/surfaces/live-countdown.ts';
import { activityAttributes } from '../../../features/surfaces/activity-attributes.ts';
import type { CountdownService } from '../../../ports/countdown.ts';

export function createLiveActivity(
  channelOf: (token: string) => Promise<Channel>,
): CountdownService {
  const known = new Map<string, string>();
  return {
    async start(card) {
      const content = JSON.stringify(card.content);
      const attributes = JSON.stringify(activityAttributes(card));
      await LiveCountdown.start(attributes, content, COUNTDOWN_FRESH_SECONDS);
      known.set(card.id, content);
    },

    async update({ id, ...card }) {
      const [before, content] = [known.get(id), JSON.stringify(card.content)];
      // What the app remembers at a restart is older than the last push.
      const isNews = before !== undefined && before !== content;
      if (isNews) await LiveCountdown.update(id, content, COUNTDOWN_FRESH_SECONDS);
      known.set(id, content);
    },

    async end(id) {
      await LiveCountdown.end(id);
      known.delete(id);
    },

    running: () => LiveCountdown.running(),

    watch(listener) {
      const subscriptions = [
        LiveCountdown.addListener('onToken', async ({ id, token }) =>
          listener({ type: 'channel', id, channel: await channelOf(token) }),
        ),
        LiveCountdown.addListener('onDismiss', ({ id }) => listener({ type: 'dismissed', id })),
      ];
      void LiveCountdown.resume();
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
