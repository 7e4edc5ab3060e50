import { parseLink } from '@lailo/contract';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { startApnsServer } from '../../push/testing/apns-server.ts';
import { AT_STATION, BOARD, BOARD_FERRY, eventually, useScene } from '../testing/scene.ts';

let apple;
const scene = useScene(async () => {
  apple = await startApnsServer(() => scene.stack.clock.now());
  return apple.settings;
});
beforeEach(() => void apple.pushes.splice(0));
afterAll(() => apple.stop());

const over = (byte) => ({
  channel: { kind: 'apns', token: byte.repeat(32), environment: 'production' },
});
const pushed = (count) =>
  eventually(() => {
    expect(apple.pushes.length).toBeGreaterThanOrEqual(count);
    return apple.pushes[count - 1];
  });

it('sends one time-sensitive alert to the latest token, then forgets the token', async () => {
  await scene.busIn(720);
  const { id } = (await scene.phone.put('reminders', { ...BOARD, ...over('aa') })).body;
  await scene.phone.put('reminders', { ...BOARD, ...over('bb') }, id);
  await scene.busIn(310);
  scene.pass();

  const { status, headers, payload } = await pushed(1);
  expect(status).toBe(200);
  expect(headers).toMatchObject({
    ':path': `/3/device/${'bb'.repeat(32)}`,
    'apns-collapse-id': id,
  });
  expect(payload.aps).toMatchObject({
    'interruption-level': 'time-sensitive',
    'mutable-content': 1,
    alert: {
      'title-loc-key': 'BOARD_MINUTES',
      'title-loc-args': ['307', '4', '307', '4'],
      'loc-key': 'BOARD_LIVE',
      'loc-args': ['臺北車站(忠孝)', expect.stringContaining('Taipei')],
    },
  });
  expect(parseLink(payload.url)).toMatchObject({ to: 'route', id: BOARD.routeId, dir: 0 });
  await scene.emptied('reminders');
  await scene.emptied('outgoing_messages');
  expect(apple.pushes).toHaveLength(1);
});

it("words a ferry's alert as a sailing", async () => {
  const departure = new Date(scene.stack.clock.now() + 290_000).toISOString();
  await scene.phone.put('reminders', { ...BOARD_FERRY, departure, ...over('aa') });
  expect((await pushed(1)).payload.aps.alert).toMatchObject({
    'title-loc-key': 'FERRY_MINUTES',
    'loc-key': 'FERRY_ESTIMATED',
    'loc-args': ['鼓山輪渡站', 'Gushan Ferry Pier'],
  });
});

it('sends again after APNs fails, but not after it refuses', async () => {
  apple.faults.push([503, 'ServiceUnavailable'], [400, 'BadDeviceToken']);
  await scene.busIn(290);
  await scene.phone.put('reminders', { ...BOARD, ...over('aa') });
  await pushed(2);
  await scene.emptied('outgoing_messages');
  expect(apple.pushes.map(({ status }) => status)).toEqual([503, 400]);
});

it('pushes nothing, and keeps no token, when the bus has passed', async () => {
  await scene.busIn(720);
  await scene.phone.put('reminders', { ...BOARD, ...over('aa') });
  await scene.control.passStop(AT_STATION);
  scene.pass();
  await scene.next({ type: 'ended' });
  expect(JSON.stringify(await scene.rows('outgoing_messages'))).not.toContain('aa'.repeat(32));
  expect(apple.pushes).toEqual([]);
});

it('updates a Live Activity with numbers only once its token comes, and ends it', async () => {
  await scene.busIn(535);
  const { id } = (await scene.phone.put('countdowns', AT_STATION)).body;
  await scene.next({ type: 'countdown' });
  await scene.phone.put('countdowns', { ...AT_STATION, ...over('cc') }, id);
  const { status, payload } = await pushed(1);
  expect([status, payload.aps.event, payload.aps['content-state'].minutes]).toEqual([
    200,
    'update',
    8,
  ]);
  expect(Object.values(payload.aps['content-state']).every(Number.isInteger)).toBe(true);

  await scene.control.passStop(AT_STATION);
  scene.pass();
  await eventually(() => expect(apple.pushes.at(-1).payload.aps.event).toBe('end'));
  expect(apple.pushes.at(-1).payload.aps.timestamp).toBeGreaterThan(payload.aps.timestamp);
});

it('stops a countdown whose Live Activity is gone', async () => {
  apple.faults.push([410, 'ExpiredToken']);
  await scene.busIn(720);
  const { id } = (await scene.phone.put('countdowns', { ...AT_STATION, ...over('cc') })).body;
  await scene.emptied('reminders');
  expect((await scene.phone.call('GET', `/countdowns/${id}`)).body.state).toBe('ended');
});
