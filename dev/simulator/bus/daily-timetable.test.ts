import { expect, test } from 'vitest';
import { simulatedTdx } from '../testing/simulated-tdx.ts';

const tdx = await simulatedTdx();
const variant = { routeId: 'THB1878', subRouteId: 'THB1878B1' };
const WEEKDAYS = ['06:10', '07:10', '08:10', '17:10'];

async function departures() {
  const $filter = `SubRouteUID eq '${variant.subRouteId}'`;
  const rows = await tdx.rows('/v2/Bus/DailyTimeTable/InterCity', { $filter });
  return rows.flatMap((row) => row.Timetables).map((trip) => trip.StopTimes[0].DepartureTime);
}

test("lists only the day's trips", async () => {
  expect(await departures()).toEqual(WEEKDAYS);
  tdx.goTo('2027-01-09T08:00');
  expect(await departures()).toEqual([]);
});

test('a trip is moved or dropped for today alone', async () => {
  await tdx.control.retime({ ...variant, departure: '08:10', minutes: 15 });
  await tdx.control.retime({ ...variant, departure: '17:10', minutes: null });
  expect(await departures()).toEqual(['06:10', '07:10', '08:25']);
  tdx.goTo('2027-01-08T08:00');
  expect(await departures()).toEqual(WEEKDAYS);
});

test('refuses to retime a trip that does not exist', async () => {
  const order = { ...variant, departure: '08:11', minutes: 5 };
  await expect(tdx.control.retime(order)).rejects.toThrow('No trip');
});
