import { itinerariesSchema } from '@lailo/contract/plan';
import { expect, test } from 'vitest';
import { TAIPEI_307, ownStack, sharedStack } from '../testing/stack.ts';
import { MAX_PENDING_PLANS } from './planner-pool.ts';

const [MAIN_STATION, TAIPEI_101] = [{ stopId: 'TRTC-BL12' }, { stopId: 'TRTC-R03' }];
const TRIP = {
  origin: MAIN_STATION,
  destination: TAIPEI_101,
  departAt: '2027-01-07T09:00:00+08:00',
};

const shared = sharedStack();

async function post(changes, stack = shared) {
  const response = await stack.get('/plan', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ ...TRIP, ...changes }),
  });
  return { status: response.status, body: await response.json() };
}

test('plans between two stops', async () => {
  const { status, body } = await post();
  expect(status).toBe(200);
  const [best] = itinerariesSchema.parse(body);
  expect(best).toMatchObject({ depTime: TRIP.departAt, transfers: 0 });
  expect(best.legs).toMatchObject([{ mode: 'metro', routeId: 'TRTC-R', toStop: 'TRTC-R03' }]);
});

test('reads a time in any zone, and leaves now without one', async () => {
  expect(await post({ departAt: '2027-01-07T01:00:00.000Z' })).toEqual(await post());
  expect((await post({ departAt: undefined })).body[0].depTime).toMatch(/^2027-01-07T08:/);
});

test.each([
  [{ origin: { stopId: 'nowhere' } }, 404, 'unknown_id'],
  [{ destination: { stopId: 'TRTC-R10' } }, 422, 'same_place'],
  [{ origin: { ...MAIN_STATION, lat: 25, lon: 121.5 } }, 400, 'invalid_request'],
  [{ departAt: 'soon' }, 400, 'invalid_request'],
  [{ departAt: '9999-12-31T23:59:59Z' }, 400, 'invalid_request'],
])('refuses %j', async (changes, status, code) => {
  expect(await post(changes)).toMatchObject({ status, body: { code } });
});

test('answers busy once its queue is full, serves arrivals meanwhile, and recovers', async () => {
  // A new relay's worker is still starting when the whole crowd has arrived.
  const stack = await ownStack();
  const crowd = Array.from({ length: 3 * MAX_PENDING_PLANS }, () => post({}, stack));
  expect(await Promise.race(crowd)).toMatchObject({ status: 503, body: { code: 'busy' } });
  expect((await stack.get(`/eta?route=${TAIPEI_307}`)).status).toBe(200);

  const answered = (await Promise.all(crowd)).filter(({ status }) => status === 200);
  expect(answered.length).toBeGreaterThanOrEqual(MAX_PENDING_PLANS);
  expect((await post({}, stack)).status).toBe(200);
});
