import { beforeEach, expect, it, jest } from '@jest/globals';
import { countdownAttributesSchema } from '@lailo/contract/surfaces';
import { LiveCountdown } from '../../../../modules/surfaces/live-countdown.ts';
import { createLiveActivity } from './live-activity.ts';

const CARD = {
  id: 'c1',
  type: 'board',
  route: '307',
  stop: 'Taipei Main Station',
  headsign: 'Banqiao',
  url: 'lailo://route/TPE16111',
  content: { phase: 0, basis: 0, lastBus: 0, dueAt: 1799280300, minutes: 5 },
};
const A_MINUTE_LATER = { ...CARD, content: { ...CARD.content, minutes: 4 } };

let countdown;

beforeEach(() => {
  jest.clearAllMocks();
  countdown = createLiveActivity(async (token) => ({ kind: 'apns', token }));
});

it('starts with the names and every word that a push may call for', async () => {
  await countdown.start(CARD);
  const [attributes, content] = LiveCountdown.start.mock.lastCall;
  expect(JSON.parse(content)).toEqual(CARD.content);
  expect(countdownAttributesSchema.parse(JSON.parse(attributes))).toMatchObject({
    caption: 'To Banqiao',
    words: { oneStop: '1 stop away', manyStops: '%d stops away' },
  });
});

it('lets a card go stale instead of renewing it with what it already shows', async () => {
  await countdown.start(CARD);
  await countdown.update({ ...CARD, body: 'updated 100s ago' });
  expect(LiveCountdown.update).not.toHaveBeenCalled();
  await countdown.update(A_MINUTE_LATER);
  expect(LiveCountdown.update.mock.calls).toEqual([
    ['c1', JSON.stringify(A_MINUTE_LATER.content), 180],
  ]);
});

it('takes up a running card after a restart, without overwriting the last push', async () => {
  countdown.watch(() => undefined)();
  expect(LiveCountdown.resume).toHaveBeenCalled();
  await countdown.update(CARD);
  expect(LiveCountdown.update).not.toHaveBeenCalled();
  await countdown.update(A_MINUTE_LATER);
  expect(LiveCountdown.update).toHaveBeenCalled();
});

it('reports each token and a dismissal, until told to stop', async () => {
  const changes = [];
  const stop = countdown.watch((change) => changes.push(change));
  await LiveCountdown.emit('onToken', { id: 'c1', token: 'aa' });
  await LiveCountdown.emit('onToken', { id: 'c1', token: 'bb' });
  await LiveCountdown.emit('onDismiss', { id: 'c1' });
  stop();
  await LiveCountdown.emit('onDismiss', { id: 'c2' });
  expect(changes).toEqual([
    { type: 'channel', id: 'c1', channel: { kind: 'apns', token: 'aa' } },
    { type: 'channel', id: 'c1', channel: { kind: 'apns', token: 'bb' } },
    { type: 'dismissed', id: 'c1' },
  ]);
});
