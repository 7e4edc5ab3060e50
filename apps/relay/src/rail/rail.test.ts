import {
  pairTimetableSchema,
  stationBoardSchema,
  tariffsSchema,
  trainDetailSchema,
} from '@lailo/contract/rail';
import { MINUTE } from '@lailo/transit';
import { describe, expect, test } from 'vitest';
import { ownStack, PATIENTLY, sharedStack } from '../testing/stack.ts';

const TO_TAICHUNG = '/rail?kind=tra&from=1000&to=3300';

const numbered = (answer, trainNo) => answer.trains.filter((train) => train.trainNo === trainNo);

async function callsTo(stack, resource) {
  return (await stack.control.usage()).log.filter(({ url }) => url.includes(resource)).length;
}

describe('on a weekday morning', () => {
  const stack = sharedStack();

  test.each([
    ['/rail?kind=tra&from=1000&to=1000', 'same_place'],
    ['/rail?kind=tra&from=1001&to=1000', 'same_place'],
    ['/rail?kind=thsr&from=1000&to=3300', 'unknown_id'],
    ['/rail?kind=metro&from=1000&to=3300', 'invalid_request'],
    ['/rail/fares?kind=tra&from=1000&to=9999', 'unknown_id'],
    ['/rail/station?kind=tra&stationId=9999', 'unknown_id'],
  ])('refuses %s without asking TDX', async (path, code) => {
    const before = await callsTo(stack, 'Rail');
    expect(await stack.json(path)).toMatchObject({ code });
    expect(await callsTo(stack, 'Rail')).toBe(before);
  });

  test('every pair shares one timetable and one delay feed, and keeps its fare', async () => {
    const paths = ['3300', '4400', '7000'].map((to) => `/rail?kind=tra&from=1000&to=${to}`);
    await Promise.all([...paths, '/rail?kind=tra&from=1001&to=3300'].map(stack.json));
    expect(await callsTo(stack, 'TRA/DailyTrainTimetable')).toBe(1);
    expect(await callsTo(stack, 'TrainLiveBoard')).toBe(1);
    const tariffs = tariffsSchema.parse(await stack.json('/rail/fares?kind=tra&from=1000&to=3300'));
    expect(tariffs).toContainEqual(expect.objectContaining({ to: '3300', type: 'tzeChiang' }));
    expect(await callsTo(stack, 'TRA/ODFare')).toBe(3);
  });

  test('the same two ids mean each operator’s own stations', async () => {
    const firstOn = async (kind) =>
      pairTimetableSchema.parse(await stack.json(`/rail?kind=${kind}&from=1000&to=1040`)).trains[0];
    expect(await firstOn('tra')).toMatchObject({ kind: 'tra', fare: 27 });
    expect(await firstOn('thsr')).toMatchObject({
      kind: 'thsr',
      fare: 700,
      seats: { standard: expect.any(String) },
    });
  });

  test('describes a train and a station', async () => {
    const path = '/rail/train?kind=tra&trainNo=111&from=1000&to=3300&date=';
    const detail = trainDetailSchema.parse(await stack.json(`${path}2027-01-07`));
    expect(detail.calls[detail.ride.board].departsAt).toBe('2027-01-07T08:23:00+08:00');
    expect(detail.ride.fares).toContainEqual({ cabin: 'standard', passenger: 'child', price: 250 });
    expect(await stack.json(`${path}2027-02-01`)).toMatchObject({ code: 'unknown_id' });

    const board = stationBoardSchema.parse(
      await stack.json('/rail/station?kind=tra&stationId=1000'),
    );
    expect(board.south).toContainEqual(expect.objectContaining({ trainNo: '111', platform: '2B' }));
  });
});

test('learns of a cancellation made during the day', async () => {
  const stack = await ownStack();
  expect(numbered(await stack.json(TO_TAICHUNG), '121')).toMatchObject([{ cancelled: false }]);
  await stack.control.send('rail/cancel', { trainNo: '121', stationIds: ['3300'] });
  stack.clock.advance(16 * MINUTE);
  await expect
    .poll(async () => {
      stack.clock.advance(MINUTE);
      return numbered(await stack.json(TO_TAICHUNG), '121');
    }, PATIENTLY)
    .toMatchObject([{ cancelled: true }]);
  const shorter = await stack.json('/rail?kind=tra&from=1000&to=1210');
  expect(numbered(shorter, '121')).toMatchObject([{ cancelled: false }]);
});

test('keeps the timetable through an outage, but not old delays, nor past midnight', async () => {
  const stack = await ownStack();
  const before = await stack.json(TO_TAICHUNG);
  await stack.control.startOutage('serverError');
  stack.clock.advance(20 * MINUTE);

  const during = await stack.json(TO_TAICHUNG);
  expect(during.trains).toHaveLength(before.trains.length);
  expect([during.fetchedAt, during.liveAt]).toEqual([before.fetchedAt, undefined]);
  expect(during.trains.filter((train) => train.live)).toEqual([]);

  stack.clock.set(Date.parse('2027-01-08T00:01:00+08:00'));
  expect(await stack.json(TO_TAICHUNG)).toMatchObject({ code: 'source_unavailable' });
});

test('at 00:20 lists the train that set out yesterday, with its own delay', async () => {
  const stack = await ownStack({ now: Date.parse('2027-01-08T00:20:00+08:00') });
  await stack.control.send('rail/delay', { trainNo: '1175', minutes: 9 });
  const [lastNight, tonight] = numbered(
    await stack.json('/rail?kind=tra&from=1000&to=1080'),
    '1175',
  );
  expect(lastNight).toMatchObject({
    date: '2027-01-07',
    dep: '00:26',
    live: { delay: 9, left: false },
  });
  expect([tonight.departsAt, tonight.live]).toEqual(['2027-01-09T00:26:00+08:00', undefined]);
});
