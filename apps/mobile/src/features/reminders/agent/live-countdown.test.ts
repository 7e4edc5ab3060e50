import { beforeEach, expect, it } from 'vitest';
import { createPhone, settled, WISH } from './testing/phone.ts';

const TOKEN = { kind: 'apns', token: 'abcd', environment: 'production' };
let phone;

function send(state, content) {
  const whole = { phase: 0, basis: 0, lastBus: 0, ...content };
  phone.push.emit({ type: 'countdown', id: 'id1', state, content: whole });
  return settled();
}

beforeEach(async () => {
  phone = createPhone();
  await phone.agent.countdown.start(WISH);
  await settled();
});

it('follows the relay on the lock screen until the bus arrives', async () => {
  await send('active', { dueAt: Date.parse(phone.inMinutes(9)) / 1000, minutes: 9, stops: 4 });
  expect(phone.cards.get('id1')).toMatchObject({
    route: '307',
    stop: 'Taipei Main Station',
    body: 'arrivals.inMinutes,9,reminders.busAway,4',
  });
  await send('ended', { phase: 1 });
  expect([phone.cards.size, phone.push.listeners.size, phone.push.stopped]).toEqual([
    0,
    0,
    ['id1'],
  ]);
});

it('is replaced by a new one, but not by one that fails', async () => {
  await phone.agent.countdown.start({ ...WISH, visit: 2 });
  await phone.enterTunnel();
  await expect(phone.agent.countdown.start(WISH)).rejects.toThrow('Network');
  expect([[...phone.cards.keys()], phone.push.stopped]).toEqual([['id2'], ['id1']]);
});

it("passes on the card's own token once the relay can be reached", async () => {
  await phone.enterTunnel();
  phone.changeCard({ type: 'channel', id: 'id1', channel: TOKEN });
  await settled();
  await phone.leaveTunnel();
  expect(phone.push.started.map(({ channel }) => channel)).toEqual([{ kind: 'stream' }, TOKEN]);
});

it('stops when the rider dismisses the card', async () => {
  phone.changeCard({ type: 'dismissed', id: 'id1' });
  await settled();
  expect([phone.agent.countdown.running, phone.push.stopped]).toEqual([null, ['id1']]);
});

it('takes up its own card after a restart, and clears any other', async () => {
  phone.cards.set('stray', {});
  await phone.launch();
  expect([...phone.cards.keys()]).toEqual(['id1']);
});

it('ends after an hour without the relay', async () => {
  phone.pass(59);
  await phone.enterTunnel();
  expect(phone.cards.size).toBe(1);
  phone.pass(1);
  await phone.enterTunnel();
  expect(phone.cards.size).toBe(0);
});

it("sends the card's token again at the next heartbeat", async () => {
  phone.push.failure = new Error('Timed out');
  phone.changeCard({ type: 'channel', id: 'id1', channel: TOKEN });
  await settled();
  phone.push.failure = undefined;
  phone.push.beat();
  await settled();
  expect(phone.push.started.at(-1).channel).toEqual(TOKEN);
});

it('is not kept alive by heartbeats once the relay has lost it', async () => {
  phone.push.countdowns.clear();
  phone.pass(60);
  phone.push.beat();
  await settled();
  expect([phone.cards.size, phone.push.listeners.size]).toEqual([0, 0]);
});
