import { scatter } from '@lailo/dev/simulator/scatter.ts';
import { Snapshot } from '@lailo/dev/simulator/snapshot.ts';
import { nationalSnapshotDir } from '@lailo/dev/stack/index.ts';
import { timetableQuery } from '@lailo/tdx/rail';
import { lineOf, wayOf } from '@lailo/transit/rail';
import { describe, expect, test } from 'vitest';
import { sharedStack } from '../testing/stack.ts';

const DAYS = ['2027-01-07', '2027-01-08', '2027-01-09'];
const WITHOUT_PASSENGERS = ['1001', '5170', '5998', '5999'];

const everyPair = (ids) =>
  ids.flatMap((from) => ids.filter((to) => to !== from).map((to) => [from, to]));

/** Straight from TDX's rows, with none of the relay's code. */
function reference(rows, from, to) {
  return rows.flatMap(({ TrainInfo, DailyTrainInfo, StopTimes }) => {
    const board = StopTimes.find((stop) => stop.StationID === from);
    const alight = StopTimes.findLast((stop) => stop.StationID.replace('1001', '1000') === to);
    if (!board || !alight || board.StopSequence >= alight.StopSequence) return [];
    return `${(TrainInfo ?? DailyTrainInfo).TrainNo} ${board.DepartureTime} ${alight.ArrivalTime}`;
  });
}

describe.skipIf(!process.env.SNAPSHOT_DIR)('the recorded days', { timeout: 600_000 }, () => {
  const snapshot = new Snapshot(nationalSnapshotDir);
  const stack = sharedStack({ snapshotDir: nationalSnapshotDir });

  async function expectReference(kind, date, rows, pairs) {
    stack.clock.set(Date.parse(`${date}T08:00:00+08:00`));
    let compared = 0;
    for (const [from, to] of pairs) {
      const { trains } = await stack.json(`/rail?kind=${kind}&from=${from}&to=${to}`);
      const listed = trains.map(({ trainNo, dep, arr }) => `${trainNo} ${dep} ${arr}`);
      expect(listed.sort(), `${from} to ${to}`).toEqual(reference(rows, from, to).sort());
      const departures = trains.map((train) => train.departsAt);
      expect(departures).toEqual(departures.toSorted());
      expect(trains.filter((train) => train.arrivesAt < train.departsAt)).toEqual([]);
      compared += trains.length;
    }
    expect(compared).toBeGreaterThan(pairs.length);
  }

  test.each(DAYS)('all 132 THSR pairs on %s', async (date) => {
    const pairs = everyPair(snapshot.read('/v2/Rail/THSR/Station').map((each) => each.StationID));
    expect(pairs).toHaveLength(132);
    await expectReference(
      'thsr',
      date,
      snapshot.read(`/v2/Rail/THSR/DailyTimetable/TrainDate/${date}`),
      pairs,
    );
  });

  test.each(DAYS)('2,000 TRA pairs on %s', async (date) => {
    const ids = snapshot.read('/v3/Rail/TRA/Station').Stations.map((each) => each.StationID);
    const pairs = everyPair(ids.filter((id) => !WITHOUT_PASSENGERS.includes(id)))
      .sort((a, b) => scatter(date + a, 1e9) - scatter(date + b, 1e9))
      .slice(0, 2000);
    const { TrainTimetables } = snapshot.read(`/v3/Rail/TRA/DailyTrainTimetable/TrainDate/${date}`);
    await expectReference('tra', date, TrainTimetables, [...pairs, ['7000', '1000']]);
  });

  test('a Saturday train that the bundle lacks opens once it has been listed', async () => {
    stack.clock.set(Date.parse('2027-01-09T08:00:00+08:00'));
    const bundled = snapshot.read('/v2/Rail/THSR/DailyTimetable/Today');
    const { trains } = await stack.json('/rail?kind=thsr&from=1000&to=1070');
    const { trainNo, date } = trains.find(
      (train) => !bundled.some(({ DailyTrainInfo }) => DailyTrainInfo.TrainNo === train.trainNo),
    );
    const { train } = await stack.json(`/rail/train?kind=thsr&trainNo=${trainNo}&date=${date}`);
    expect(train).toMatchObject({ trainNo, date });
  });

  test('臺北 to 高雄 on 自強 costs 994 by the west coast and 1,286 by the east', async () => {
    stack.clock.set(Date.parse(`${DAYS[0]}T09:00:00+08:00`));
    const { TrainTimetables } = snapshot.read(
      `/v3/Rail/TRA/DailyTrainTimetable/TrainDate/${DAYS[0]}`,
    );
    const coastOf = ({ trainNo }) => {
      const { StopTimes } = TrainTimetables.find((row) => row.TrainInfo.TrainNo === trainNo);
      return /1000.*7000.*4400/.test(StopTimes.map((stop) => stop.StationID)) ? 'east' : 'west';
    };
    const { trains } = await stack.json('/rail?kind=tra&from=1000&to=4400');
    const fares = trains
      .filter(({ type }) => ['tzeChiang', 'taroko', 'puyuma', 'emu3000'].includes(type))
      .map((train) => `${coastOf(train)} ${train.fare}`);
    expect(new Set(fares)).toEqual(new Set(['west 994', 'east 1286']));
  });

  test('the line and direction read from a train’s calls are the ones that TRA gives', () => {
    const { row } = timetableQuery('tra', DAYS[0]);
    const { TrainTimetables } = snapshot.read('/v3/Rail/TRA/DailyTrainTimetable/Today');
    const misread = TrainTimetables.map((each) => row.parse(each))
      .filter(({ calls, line, way }) => (lineOf(calls) ?? line) !== line || wayOf(calls) !== way)
      .map(({ summary }) => summary.trainNo);
    expect(misread).toEqual([]);
  });
});
