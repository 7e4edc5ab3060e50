import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { BOARD } from '../reminders/testing/scene.ts';
import { sharedStack } from '../testing/stack.ts';

const stack = sharedStack();

async function callsCausedBy(path, init) {
  const before = (await stack.control.usage()).calls;
  const answer = await (await stack.get(path, init)).json();
  expect([[], expect.objectContaining({ code: 'unknown_id' })]).toContainEqual(answer);
  return (await stack.control.usage()).calls - before;
}

const sending = (method, body) => ({
  method,
  headers: { 'content-type': 'application/json', authorization: `Bearer ${'ab'.repeat(32)}` },
  body: JSON.stringify(body),
});

it.each([
  '/eta?route=TPE0',
  '/eta?stop=TPE0',
  '/vehicles?route=TPE0',
  '/alerts?route=TPE0',
  '/coach/timetable?route=THB0',
  '/coach/fares?route=THB0&pattern=THB157102.1',
  '/coach/fares?route=THB1571&pattern=THB0.1',
  '/rail?kind=tra&from=1000&to=9999',
  '/rail/fares?kind=thsr&from=9999&to=1000',
  '/rail/station?kind=tra&stationId=9999',
  '/rail/train?kind=tra&trainNo=99999&date=2027-01-07',
  '/rail/train?kind=thsr&trainNo=111&date=2027-01-07',
  '/rail/train?kind=tra&trainNo=111&date=2027-01-07&from=1000&to=9999',
])('GET %s asks TDX nothing', async (path) => {
  expect(await callsCausedBy(path)).toBe(0);
});

it.each([
  ['reminders', { routeId: 'TPE0' }],
  ['reminders', { stopId: 'TPE0' }],
  ['reminders', { type: 'alight', boardStopId: 'TPE0' }],
  ['countdowns', { routeId: 'TPE0' }],
  ['countdowns', { stopId: 'TPE0' }],
])('PUT /%s with %o asks TDX nothing', async (resource, madeUp) => {
  const body = { ...BOARD, channel: { kind: 'stream' }, ...madeUp };
  expect(await callsCausedBy(`/${resource}/${randomUUID()}`, sending('PUT', body))).toBe(0);
});

it('POST /plan asks TDX nothing', async () => {
  const body = { origin: { stopId: 'TPE0' }, destination: { stopId: BOARD.stopId } };
  expect(await callsCausedBy('/plan', sending('POST', body))).toBe(0);
});
