import { describe, expect, test } from 'vitest';
import { simulatedTdx } from '../testing/simulated-tdx.ts';

const ROUTES = '/v2/Bus/Route/City/Taipei';
const PLAN_RATE = 8;
const tdx = await simulatedTdx({ callsPerMinute: PLAN_RATE });
const statusOf = async (...request) => (await tdx.get(...request)).status;

test('gives a token only for the right keys, and it lasts a day', async () => {
  expect((await tdx.signIn('wrong')).status).toBe(400);
  expect(await statusOf(ROUTES, {}, { authorization: '' })).toBe(401);

  const authorization = await tdx.bearer();
  expect(await statusOf(ROUTES, {}, { authorization })).toBe(200);
  tdx.wait(86_400);
  expect(await statusOf(ROUTES, {}, { authorization })).toBe(401);
});

test('filters, then pages, then selects', async () => {
  const query = { $filter: "contains(RouteName/Zh_tw,'18')", $select: 'RouteUID' };
  expect(await tdx.rows(ROUTES, { ...query, $top: 1 })).toEqual([{ RouteUID: 'TPE10726' }]);
  expect(await tdx.rows(ROUTES, { ...query, $skip: 1 })).toEqual([{ RouteUID: 'TPE11211' }]);
});

test("serves the snapshot's TDX files and no others", async () => {
  expect(await tdx.rows('/v2/Rail/Metro/Line/TRTC')).toHaveLength(5);
  expect(await statusOf('/v2/Rail/Metro/Line/NONE')).toBe(404);
  expect(await statusOf('/..%2Fgeo%2Fboundaries.topo')).toBe(404);
});

test('refuses bad OData and a city that the resource lacks', async () => {
  expect(await statusOf(ROUTES, { $filter: 'RouteUID eq' })).toBe(400);
  expect(await statusOf(ROUTES, { $top: 'all' })).toBe(400);
  const refusal = await tdx.get('/v2/Bus/Alert/City/Tainan');
  expect(refusal.status).toBe(400);
  expect((await refusal.json()).Message).toContain('Kaohsiung');
});

test('answers 304 until the data changes, even within one second', async () => {
  const path = '/v2/Bus/EstimatedTimeOfArrival/City/Taipei';
  const since = { 'if-modified-since': (await tdx.get(path)).headers.get('last-modified') };
  expect(await statusOf(path, {}, since)).toBe(304);
  await tdx.control.bringClose({ routeId: 'TPE16111', stopId: 'TPE15250' });
  expect(await statusOf(path, {}, since)).toBe(200);
});

test("answers 429 past the plan's rate, for the rest of the minute", async () => {
  for (let call = 0; call < PLAN_RATE; call++) expect(await statusOf(ROUTES)).toBe(200);
  expect(await statusOf(ROUTES)).toBe(429);
  tdx.wait(60);
  expect(await statusOf(ROUTES)).toBe(200);
});

test('counts calls, and their bytes as sent', async () => {
  const plain = await (await tdx.get(ROUTES, {}, { 'accept-encoding': 'identity' })).text();
  expect(await (await tdx.get(ROUTES)).text()).toBe(plain);

  const { calls, bytes, log } = await tdx.control.usage();
  expect(calls).toBe(2);
  expect(log[0].bytes).toBe(Buffer.byteLength(plain));
  expect(log[1].bytes).toBeLessThan(log[0].bytes / 3);
  expect(bytes).toBe(log[0].bytes + log[1].bytes);
});

describe('an outage', () => {
  test.each([
    ['unauthorized', 401],
    ['outOfPoints', 401],
    ['rateLimited', 429],
    ['serverError', 500],
  ])('%s answers %i until it ends', async (kind, status) => {
    await tdx.control.startOutage(kind);
    expect(await statusOf(ROUTES)).toBe(status);
    expect((await tdx.signIn()).ok).toBe(kind !== 'outOfPoints');
    await tdx.control.endOutage();
    expect(await statusOf(ROUTES)).toBe(200);
  });

  test('can empty or break the body', async () => {
    await tdx.control.startOutage('empty');
    expect(await tdx.rows(ROUTES)).toEqual([]);
    await tdx.control.startOutage('malformed');
    await expect(tdx.rows(ROUTES)).rejects.toThrow(SyntaxError);
  });

  test('can keep a caller waiting', async () => {
    await tdx.control.startOutage('slow', 600_000);
    const signal = AbortSignal.timeout(300);
    await expect(fetch(tdx.environment.TDX_BASE_URL + ROUTES, { signal })).rejects.toThrow(
      'timeout',
    );
  });
});
