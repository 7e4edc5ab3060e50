import { randomUUID } from 'node:crypto';
import { Install } from '@lailo/dev/stack/install.ts';
import { MAX_REMINDERS_PER_INSTALL } from '@lailo/contract/reminders';
import { servicesAtStops } from '@lailo/network';
import { beforeEach, expect, it } from 'vitest';
import { BundleService } from '../../bundle/bundle.service.ts';
import { AT_STATION, BOARD, useScene } from '../testing/scene.ts';

const scene = useScene();
const arm = (changes, id) => scene.phone.put('reminders', { ...BOARD, ...changes }, id);

beforeEach(async () => void (await scene.busIn(720)));

it.each([undefined, 'Bearer short', `Basic ${'a'.repeat(64)}`])(
  'refuses the secret %s',
  async (authorization) => {
    for (const path of ['/events', `/reminders/${randomUUID()}`, `/countdowns/${randomUUID()}`]) {
      const response = await fetch(scene.stack.relayUrl + path, {
        headers: authorization && { authorization },
      });
      expect([response.status, (await response.json()).code]).toEqual([401, 'unauthorized']);
    }
  },
);

it('keeps installs apart, and stores no secret', async () => {
  const path = `/reminders/${(await arm()).body.id}`;
  const other = new Install(scene.stack.relayUrl);
  expect((await other.call('GET', path)).status).toBe(404);
  await other.call('DELETE', path);
  expect((await scene.phone.call('GET', path)).body.state).toBe('armed');
  expect(JSON.stringify(await scene.rows('reminders'))).not.toContain(scene.phone.secret);
  await scene.phone.call('DELETE', path);
  expect((await other.call('GET', path)).status).toBe(404);
});

it('arms once however often it is asked, and never again after a cancel', async () => {
  const id = randomUUID();
  const answers = await Promise.all([1, 2, 3].map(() => arm({}, id)));
  expect(answers.map(({ body }) => body.state)).toEqual(['armed', 'armed', 'armed']);
  expect((await scene.phone.call('DELETE', `/reminders/${id}`)).status).toBe(204);
  expect((await arm({}, id)).body.state).toBe('cancelled');
  expect(await scene.rows('reminders')).toEqual([]);
});

it("takes another route's pole of the same stop", async () => {
  const services = await servicesAtStops(scene.stack.relay.get(BundleService), [BOARD.stopId]);
  const { stopId } = services.find((service) => service.stopId !== BOARD.stopId);
  expect((await arm({ stopId })).body).toMatchObject({ state: 'armed', basis: 'live' });
});

it('holds an install to its limit, also when requests come together', async () => {
  const answers = await Promise.all(
    Array.from({ length: MAX_REMINDERS_PER_INSTALL + 2 }, () => arm()),
  );
  expect(answers.flatMap(({ body }) => body.code ?? [])).toEqual([
    'limit_reached',
    'limit_reached',
  ]);
});

it.each([
  [{ leadMin: 4 }, 'invalid_request', 'leadMin'],
  [{ leadMin: undefined }, 'invalid_request', 'leadMin'],
  [{ plate: 'KKA\ud800' }, 'invalid_request', 'plate'],
  [{ departure: '2099-01-01T08:00:00+08:00' }, 'invalid_request', 'two hours'],
  [{ departure: '0000-01-01T00:00:00+08:00' }, 'invalid_request', 'departure'],
  [{ routeId: 'TPE0' }, 'unknown_id', 'routeId'],
  [{ stopId: 'TPE0' }, 'unknown_id', 'stop'],
  [{ direction: 1 }, 'not_served', 'does not call'],
  [
    { channel: { kind: 'apns', token: 'ab'.repeat(32), environment: 'sandbox' } },
    'invalid_request',
    'no APNs key',
  ],
])('refuses %j', async (changes, code, cause) => {
  expect((await arm(changes)).body).toEqual({ code, message: expect.stringContaining(cause) });
  expect(await scene.rows('reminders')).toEqual([]);
});

it('refuses a stop that is being skipped', async () => {
  await scene.control.setStatus({ ...AT_STATION, status: 'skipped' });
  expect((await arm()).body).toEqual({
    code: 'not_served',
    message: expect.stringContaining('skipping'),
  });
});
