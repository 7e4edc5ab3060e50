import { bikeStationsSchema } from '@lailo/contract/bikes';
import { HOUR, MINUTE } from '@lailo/transit';
import { beforeEach, describe, expect, it } from 'vitest';
import { PATIENTLY, ownStack, sharedStack } from '../testing/stack.ts';

const TAIPEI = '/bikes?lat=25.0468&lon=121.5171';
const stack = sharedStack();
const tdxCalls = async () => (await stack.control.usage()).calls;

beforeEach(async () => {
  await stack.control.reset();
  stack.clock.advance(2 * MINUTE);
});

describe('/bikes', () => {
  it("gives the city's stations with their counts", async () => {
    const stationId = 'TPE500106059';
    await stack.control.send('bikes/station', { stationId, bikes: 7, electric: 2, docks: 30 });
    const stations = bikeStationsSchema.parse(await stack.json(TAIPEI));
    expect(new Set(stations.map(({ id }) => id.slice(0, 3)))).toEqual(new Set(['TPE']));
    expect(stations.find(({ id }) => id === stationId)).toMatchObject({
      name: '中山堂',
      nameEn: 'Zhongshan Hall',
      bikes: 7,
      electric: 2,
      docks: 30,
    });
  });

  it('changes through the day', async () => {
    const counts = async () => (await stack.json(TAIPEI)).map(({ bikes }) => bikes);
    const before = await counts();
    stack.clock.advance(HOUR);
    await expect.poll(counts, PATIENTLY).not.toEqual(before);
  });

  it('refreshes a city with one call, wherever in it the callers are', async () => {
    await stack.get(TAIPEI);
    stack.clock.advance(MINUTE);
    const before = await tdxCalls();
    await Promise.all([1, 2, 3, 4].map((step) => stack.get(`/bikes?lat=25.04${step}&lon=121.52`)));
    expect((await tdxCalls()) - before).toBe(1);
  });

  it.each([
    ['Penghu', 'lat=23.5679&lon=119.5666'],
    ['Tokyo', 'lat=35.68&lon=139.77'],
  ])('has none in %s, without asking TDX', async (_place, query) => {
    const before = await tdxCalls();
    expect(await stack.json(`/bikes?${query}`)).toEqual([]);
    expect(await tdxCalls()).toBe(before);
  });

  it.each(['empty', 'malformed', 'serverError'])(
    'keeps the last counts when TDX is %s',
    async (kind) => {
      const last = await stack.json(TAIPEI);
      await stack.control.startOutage(kind);
      stack.clock.advance(MINUTE);
      expect(last).not.toEqual([]);
      expect(await stack.json(TAIPEI)).toEqual(last);
    },
  );

  it('says so when TDX has never answered', async () => {
    const fresh = await ownStack();
    await fresh.control.startOutage('serverError');
    expect(await fresh.json(TAIPEI)).toMatchObject({ code: 'source_unavailable' });
  });

  it.each(['', 'lat=25', 'lat=&lon=', 'lat=north&lon=121', 'lat=91&lon=121'])(
    'refuses "%s"',
    async (query) => {
      expect(await stack.json(`/bikes?${query}`)).toMatchObject({ code: 'invalid_request' });
    },
  );
});
