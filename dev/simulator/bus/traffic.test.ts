import { REGIONS, distanceMetres } from '@lailo/transit';
import { describe, expect, test } from 'vitest';
import { nationalSnapshotDir } from '../../stack/paths.ts';
import { simulatedTdx } from '../testing/simulated-tdx.ts';

const tdx = await simulatedTdx();
const pointOf = ({ BusPosition: at }) => ({ lat: at.PositionLat, lon: at.PositionLon });
const busOf = (row) => `${row.SubRouteUID} ${row.PlateNumb}`;

async function statuses(routeId) {
  const { arrivals } = await tdx.live('Taipei', routeId);
  return [...new Set(arrivals.map((row) => row.StopStatus))].sort();
}

function expectFeedsToAgree({ arrivals, positions, events }) {
  expect(arrivals.some((row) => row.StopStatus === 0 && row.EstimateTime >= 0)).toBe(true);
  expect(positions.map(busOf)).toEqual(events.map(busOf));
  expect(positions.map(pointOf).filter(({ lat, lon }) => !(lat > 21 && lon > 118))).toEqual([]);

  const eventOf = new Map(events.map((event) => [busOf(event), event]));
  const notApproaching = arrivals
    .filter((row) => row.StopStatus === 0 && row.PlateNumb)
    .filter((row) => {
      const { StopSequence, A2EventType } = eventOf.get(busOf(row));
      return StopSequence - A2EventType >= row.StopSequence;
    });
  expect(notApproaching).toEqual([]);
}

test.each(REGIONS)('%s has buses, and its three feeds agree', async (region) => {
  tdx.wait(5 * 60);
  expectFeedsToAgree(await tdx.live(region));
});

describe.skipIf(!nationalSnapshotDir)('on the whole country', async () => {
  const national =
    nationalSnapshotDir && (await simulatedTdx({ snapshotDir: nationalSnapshotDir }));

  test.each(REGIONS)('%s has buses, and its three feeds agree', async (region) => {
    expectFeedsToAgree(await national.live(region));
  });
});

test('the same moment always has the same buses', async () => {
  const first = await tdx.live('Taipei', 'TPE16111');
  tdx.wait(600);
  expect(await tdx.live('Taipei', 'TPE16111')).not.toEqual(first);
  tdx.wait(-600);
  expect(await tdx.live('Taipei', 'TPE16111')).toEqual(first);
});

test('estimates count down while buses drive on at a town speed', async () => {
  const before = await tdx.live('Taichung', 'TXG300');
  tdx.wait(20);
  const after = await tdx.live('Taichung', 'TXG300');

  const far = before.arrivals.findIndex((row) => row.EstimateTime > 100);
  expect(after.arrivals[far].EstimateTime).toBe(before.arrivals[far].EstimateTime - 20);
  const metres = after.positions.flatMap((bus) => {
    const earlier = before.positions.find((row) => row.PlateNumb === bus.PlateNumb);
    return earlier ? distanceMetres(pointOf(earlier), pointOf(bus)) : [];
  });
  expect(Math.max(...metres)).toBeGreaterThan(50);
  expect(Math.max(...metres)).toBeLessThan(350);
});

test('a day goes from not departed, through its last bus, to ended', async () => {
  tdx.goTo('2027-01-07T04:00');
  expect(await statuses('TPE16111')).toEqual([1]);
  tdx.goTo('2027-01-07T22:45');
  expect(await statuses('TPE16111')).toEqual([0, 3]);
  const { arrivals } = await tdx.live('Taichung', 'TXG300');
  expect(arrivals.find((row) => row.Estimates).Estimates[0].IsLastBus).toBe(true);
  tdx.goTo('2027-01-08T01:30');
  expect(await statuses('TPE16111')).toEqual([3]);
});

test('a weekend route has Thursday off', async () => {
  expect(await statuses('TPE15711')).toEqual([4]);
  tdx.goTo('2027-01-09T09:10');
  expect(await statuses('TPE15711')).toContain(0);
});

test("last night's coach is still on the road after midnight", async () => {
  tdx.goTo('2027-01-08T00:45');
  const { arrivals } = await tdx.live('InterCity', 'THB1916');
  const terminus = arrivals.findLast((row) => row.SubRouteUID === 'THB1916A2');
  expect(terminus).toMatchObject({ StopStatus: 0, IsLastBus: true });
});

describe('each source has its quirks', () => {
  test('Taipei names no sub-route, sequence or plate, and lists a stop once', async () => {
    const { arrivals } = await tdx.live('Taipei', 'TPE10883');
    const fields = new Set(arrivals.flatMap(Object.keys));
    expect(['SubRouteUID', 'StopSequence', 'PlateNumb'].filter((f) => fields.has(f))).toEqual([]);
    expect(new Set(arrivals.map((row) => row.Direction + row.StopUID)).size).toBe(arrivals.length);
  });

  test.each([
    ['Taichung', { PlateNumb: '', NextBusTime: expect.stringContaining('T06:0') }],
    ['Tainan', { Direction: 255, SrcUpdateTime: '2027-01-07T04:00:00+08:00' }],
    ['Keelung', { PlateNumb: '-1', CurrentStop: '-1', SrcTransTime: '2027-01-07T04:00:00+08:00' }],
  ])('%s says in its own way that no bus is coming', async (city, fields) => {
    tdx.goTo('2027-01-07T04:00');
    expect((await tdx.live(city)).arrivals[0]).toMatchObject({ StopStatus: 1, ...fields });
  });

  test('coaches have no estimates far ahead, and linger after their trips', async () => {
    const now = tdx.goTo('2027-01-07T12:00');
    const { arrivals, positions } = await tdx.live('InterCity');
    expect(Math.max(...arrivals.map((row) => row.EstimateTime ?? 0))).toBeLessThanOrEqual(2400);
    const lingering = positions.filter((row) => now - Date.parse(row.GPSTime) > 3_600_000);
    expect(new Set(lingering.map((row) => row.DutyStatus))).toEqual(new Set([1, 2]));
  });
});
