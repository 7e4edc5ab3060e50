import 'reflect-metadata';
import { MINUTE } from '@lailo/transit';
import { Logger } from '@nestjs/common';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { Metrics } from '../operations/metrics.ts';
import { ApnsService } from './apns.service.ts';
import { startApnsServer } from './testing/apns-server.ts';

Logger.overrideLogger(false);

let now, server, apns;
const serviceWith = (changes) =>
  new ApnsService({ ...server.settings, ...changes }, { now: () => now }, new Metrics());
const send = (changes) =>
  apns.send({
    token: 'ab'.repeat(32),
    environment: 'production',
    type: 'alert',
    urgent: true,
    expiresAt: now + MINUTE,
    payload: { aps: {} },
    ...changes,
  });
const tokensUsed = () => new Set(server.pushes.map(({ headers }) => headers.authorization)).size;

beforeEach(async () => {
  now = Date.parse('2027-01-07T08:00:00+08:00');
  server = await startApnsServer(() => now);
  apns = serviceWith();
});

afterEach(() => {
  apns.onApplicationShutdown();
  server.stop();
});

it('sends many pushes over one connection with one signed token', async () => {
  const results = await Promise.all(Array.from({ length: 50 }, () => send()));
  expect(new Set(results)).toEqual(new Set(['sent']));
  expect([server.sessions.length, tokensUsed()]).toEqual([1, 1]);
});

it('replaces the token after twenty minutes and before an hour', async () => {
  await send();
  now += 21 * MINUTE;
  await send();
  expect(tokensUsed()).toBe(1);
  now += 38 * MINUTE;
  await send();
  expect(tokensUsed()).toBe(2);
});

it.each([
  [410, 'Unregistered', 'gone'],
  [410, 'ExpiredToken', 'gone'],
  [400, 'BadDeviceToken', 'refused'],
  [403, 'InvalidProviderToken', 'refused'],
  [429, 'TooManyRequests', 'failed'],
  [429, 'TooManyProviderTokenUpdates', 'failed'],
  [500, 'InternalServerError', 'failed'],
  [503, 'Shutdown', 'failed'],
])('takes %i %s as %s', async (status, reason, result) => {
  server.faults.push([status, reason]);
  expect(await send()).toBe(result);
  expect(server.pushes).toHaveLength(1);
});

it('is refused an oversized payload', async () => {
  expect(await send({ payload: { aps: {}, text: '來'.repeat(1400) } })).toBe('refused');
});

it('signs again and resends, once, when the token has expired', async () => {
  server.faults.push([403, 'ExpiredProviderToken']);
  expect([await send(), tokensUsed()]).toEqual(['sent', 2]);
  server.faults.push([403, 'ExpiredProviderToken'], [403, 'ExpiredProviderToken']);
  expect(await send()).toBe('refused');
});

it('reconnects and resends after an idle timeout', async () => {
  server.faults.push([400, 'IdleTimeout']);
  expect([await send(), server.sessions.length]).toEqual(['sent', 2]);
});

it('reconnects after the connection drops', async () => {
  server.faults.push('drop');
  expect([await send(), await send()]).toEqual(['failed', 'sent']);
});

it("signs for the sandbox with the sandbox's own key", async () => {
  apns = serviceWith({
    APNS_SANDBOX_KEY_ID: 'OTHER67890',
    APNS_SANDBOX_KEY_PATH: server.settings.APNS_KEY_PATH,
  });
  expect([await send(), await send({ environment: 'sandbox' })]).toEqual(['sent', 'refused']);
});

it('names the setting that is missing or wrong', () => {
  expect(() => serviceWith({ APNS_TEAM_ID: undefined })).toThrow('APNS_TEAM_ID');
  expect(() => serviceWith({ APNS_KEY_PATH: import.meta.filename })).toThrow('APNS_KEY_PATH');
});
