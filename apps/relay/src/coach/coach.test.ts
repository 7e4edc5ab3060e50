import { correctionsSchema, fareTablesSchema } from '@lailo/contract/coach';
import { DAY, HOUR } from '@lailo/transit';
import { describe, expect, it } from 'vitest';
import { ownStack, TAIPEI_307 } from '../testing/stack.ts';

const TO_YILAN = '/coach/timetable?route=THB1571,THB1916,THB1878';
const FARES = '/coach/fares?route=THB1571&pattern=THB157102.1';

const tdxCalls = async ({ control }) => (await control.usage()).calls;
const departuresOf1571 = (corrections) =>
  corrections.find(({ patternId }) => patternId === 'THB157102.1').trips.map((t) => t.departure);

describe('GET /coach/timetable', () => {
  it("gives today's trips, for several routes in one call to TDX", async () => {
    const stack = await ownStack();
    const order = { routeId: 'THB1571', subRouteId: 'THB157102' };
    await stack.control.retime({ ...order, departure: '06:00', minutes: null });
    await stack.control.retime({ ...order, departure: '06:30', minutes: 5 });

    const corrections = correctionsSchema.parse(await stack.json(TO_YILAN));
    expect(departuresOf1571(corrections).slice(0, 2)).toEqual([395, 420]);
    await stack.get('/coach/timetable?route=THB1916');
    expect(await tdxCalls(stack)).toBe(1);
  });

  it('keeps its last answer through an outage, but never into the next day', async () => {
    const stack = await ownStack();
    const first = await stack.json(TO_YILAN);
    for (const outage of ['empty', 'serverError']) {
      await stack.control.startOutage(outage);
      stack.clock.advance(3 * HOUR);
      expect(await stack.json(TO_YILAN)).toEqual(first);
    }
    stack.clock.advance(DAY);
    expect(await stack.json(TO_YILAN)).toMatchObject({ code: 'source_unavailable' });
  });
});

describe('GET /coach/fares', () => {
  it("gives a pattern's fares, from one call for its whole route", async () => {
    const stack = await ownStack();
    const [table] = fareTablesSchema.parse(await stack.json(FARES));
    const [, , prices] = table.stages.find(([from, to]) => from === 0 && to === 2);
    expect(table.operatorId).toBe('InterCity-39');
    expect(prices).toContain(140);

    expect(await stack.json('/coach/fares?route=THB1571&pattern=THB157101.0')).toHaveLength(1);
    expect(await tdxCalls(stack)).toBe(1);
  });

  it('is empty for a route without fares', async () => {
    const stack = await ownStack();
    expect(await stack.json('/coach/fares?route=THB1880&pattern=THB188001.0')).toEqual([]);
  });
});

it('asks TDX nothing about ids that are not coaches', async () => {
  const stack = await ownStack();
  expect(await stack.json(`/coach/timetable?route=THB0000,${TAIPEI_307}`)).toEqual([]);
  expect(await stack.json('/coach/fares?route=THB0000&pattern=THB157102.1')).toEqual([]);
  expect(await stack.json('/coach/fares?route=THB1571&pattern=none')).toEqual([]);
  expect((await stack.get('/coach/timetable?route=')).status).toBe(400);
  expect(await tdxCalls(stack)).toBe(0);
});
