import { expect, test } from 'vitest';
import { simulatedTdx } from '../testing/simulated-tdx.ts';

const tdx = await simulatedTdx();
const { control } = tdx;
const routeId = 'TPE16111';
const stop = { routeId, stopId: 'TPE15250' };

async function seen(plate) {
  const { arrivals, positions, events } = await tdx.live('Taipei', routeId);
  const isBus = (row) => row.PlateNumb === plate;
  return {
    arrival: arrivals.find((row) => row.StopUID === stop.stopId),
    positions: positions.filter(isBus),
    events: events.filter(isBus),
  };
}

test('a set ETA counts down, and its bus arrives on time', async () => {
  const { plate } = await control.setEta({ ...stop, seconds: 720 });
  tdx.wait(430);
  expect((await seen(plate)).arrival.EstimateTime).toBe(290);
  tdx.wait(290);
  expect(await seen(plate)).toMatchObject({
    arrival: { EstimateTime: 0 },
    events: [{ StopUID: stop.stopId, A2EventType: 1 }],
  });
});

test('orders move the bus that was already coming, on the same trip', async () => {
  const upstream = (await tdx.live('Taipei', routeId)).events
    .filter((event) => event.Direction === 0 && event.StopSequence < 45)
    .sort((a, b) => b.StopSequence - a.StopSequence);
  const { PlateNumb: plate, TripStartTime } = upstream[0];

  expect(await control.setEta({ ...stop, seconds: 720 })).toEqual({ plate });
  expect(await control.bringClose(stop)).toEqual({ plate });
  expect(await control.passStop(stop)).toEqual({ plate });
  const { arrival, events } = await seen(plate);
  expect(events).toMatchObject([{ StopUID: stop.stopId, A2EventType: 0, TripStartTime }]);
  expect(arrival.EstimateTime).toBeGreaterThan(600);
});

test('a bus is added when none is running', async () => {
  tdx.goTo('2027-01-08T02:00');
  const { plate } = await control.setEta({ ...stop, seconds: 7200 });
  expect(await seen(plate)).toMatchObject({
    arrival: { StopStatus: 0, EstimateTime: 7200 },
    events: [{ StopSequence: 1 }],
  });
});

test('nothing follows the last bus', async () => {
  await control.setStatus({ ...stop, status: 'lastBus' });
  expect((await seen()).arrival).toMatchObject({ StopStatus: 0, IsLastBus: true });
  tdx.wait(600);
  expect((await seen()).arrival.StopStatus).toBe(3);
});

test.each([
  ['notDeparted', 1],
  ['skipped', 2],
  ['ended', 3],
  ['dayOff', 4],
])('a stop can be %s, until a reset', async (status, code) => {
  await control.setStatus({ ...stop, status });
  expect((await seen()).arrival.StopStatus).toBe(code);
  await control.reset();
  expect((await seen()).arrival.StopStatus).toBe(0);
});

test('a bus can vanish', async () => {
  const { plate } = await control.bringClose(stop);
  await control.vanish({ routeId, plate });
  const { arrival, ...bus } = await seen(plate);
  expect(bus).toEqual({ positions: [], events: [] });
  expect(arrival.EstimateTime).toBeGreaterThan(600);
});

test('a bus that goes off duty stays where it is and is no longer expected', async () => {
  const { plate } = await control.bringClose(stop);
  const [{ BusPosition }] = (await seen(plate)).positions;
  await control.goOffDuty({ routeId, plate });
  tdx.wait(60);
  const { arrival, positions } = await seen(plate);
  expect(positions).toMatchObject([{ DutyStatus: 2, BusPosition }]);
  expect(arrival.EstimateTime).toBeGreaterThan(600);
});

test('a route can lose all tracking', async () => {
  await control.vanish({ routeId });
  const { arrivals, positions } = await tdx.live('Taipei', routeId);
  expect(positions).toEqual([]);
  expect(arrivals.filter((row) => row.StopStatus !== 1 || 'EstimateTime' in row)).toEqual([]);
});

test("a loop's second visit has an ETA of its own", async () => {
  const { stops } = (await control.route('KEE0526')).patterns[0];
  const ids = stops.map(({ stopId }) => stopId);
  const stopId = ids.find((id, index) => ids.indexOf(id) < index);
  await control.setEta({ routeId: 'KEE0526', stopId, visit: 2, seconds: 100 });
  const { arrivals } = await tdx.live('Keelung', 'KEE0526');
  const [first, second] = arrivals.filter((row) => row.StopUID === stopId);
  expect(second.EstimateTime).toBe(100);
  expect(first.EstimateTime).not.toBe(100);
});

test('an order that cannot be obeyed says why', async () => {
  await expect(control.route('TPE0')).rejects.toThrow('no route TPE0');
  await expect(control.passStop({ ...stop, direction: 1 })).rejects.toThrow('no such call');
  await expect(control.vanish({ routeId, plate: 'NONE' })).rejects.toThrow('No bus NONE');
  await expect(control.setEta({ ...stop, seconds: -1 })).rejects.toThrow('seconds');
});
