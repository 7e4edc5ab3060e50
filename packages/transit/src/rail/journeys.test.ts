import { expect, test } from 'vitest';
import { listJourneys, nextJourney } from './journeys.ts';
import { ask, at, train, YESTERDAY } from './testing/railway.ts';

const CALLS = '0990 07:50, 1000 08:00, 1080 08:30, 3300 10:00';

function journeyAt(time, report, seenAt = time) {
  const reports = report ? [{ trainNo: '1', delay: 20, ...report }] : [];
  return listJourneys(
    ask([train('1', CALLS)], '1000', '3300', { time, reports }),
    [],
    at(seenAt),
  )[0];
}

test('a late train stays until it is reported to have left', () => {
  expect(journeyAt('08:25', { stationId: '1000', status: 'at' })).toMatchObject({
    left: false,
    delay: 20,
    expectedAt: at('08:20'),
    expectedArrival: at('10:20'),
  });
  expect(journeyAt('08:25', { stationId: '1000', status: 'left' }).left).toBe(true);
});

test('a report from a station that the train only passes is placed by its time', () => {
  expect(journeyAt('08:15', { stationId: '0995', status: 'left' }).left).toBe(false);
  expect(journeyAt('08:24', { stationId: '1010', status: 'left' }).left).toBe(true);
});

test('a train missing from the live feed has no delay, and leaves by the timetable', () => {
  expect(journeyAt('08:00')).toMatchObject({ delay: undefined, left: false });
  expect(journeyAt('08:01').left).toBe(true);
});

test('an old delay is not shown, but keeps its train listed until then', () => {
  const report = { stationId: '0990', status: 'at' };
  expect(journeyAt('08:00', report, '08:15')).toMatchObject({ delay: undefined, left: false });
  expect(journeyAt('08:00', report, '08:21').left).toBe(true);
});

test('after midnight, last night’s train has the delay and tonight’s has none', () => {
  const calls = '0900 23:50, 1000 24:26, 1210 26:00';
  const trains = [train('1175', calls, { date: YESTERDAY }), train('1175', calls)];
  const reports = [{ trainNo: '1175', stationId: '0900', status: 'left', delay: 6 }];
  const answer = ask(trains, '1000', '1210', { time: '00:20', reports });
  expect(listJourneys(answer, [], at('00:20'))).toMatchObject([
    { expectedAt: at('00:32'), delay: 6, last: true },
    { expectedAt: at('24:26'), delay: undefined, last: true },
  ]);
});

test('fastest, last and next pass over trains that can’t be taken', () => {
  const answer = ask(
    [
      train('gone', '1000 06:00, 3300 07:00'),
      train('cancelled', '1000 08:00 cancelled, 3300 09:00'),
      train('slow', '1000 09:00, 3300 12:00'),
      train('quick', '1000 10:00, 3300 12:00'),
      train('late', '1000 21:00, 3300 23:30'),
      train('tour', '1000 22:00, 3300 23:00', { chartered: true }),
    ],
    '1000',
    '3300',
  );
  const marked = (mark) =>
    listJourneys(answer, [], at('07:00')).flatMap((each) => (each[mark] ? each.train.trainNo : []));
  expect(marked('fastest')).toEqual(['quick']);
  expect(marked('last')).toEqual(['late']);
  expect(nextJourney(answer, at('07:00')).train.trainNo).toBe('slow');
});

test('cards are valid on all but Taroko, Puyuma, EMU3000 and chartered trains', () => {
  const types = ['taroko', 'puyuma', 'emu3000', 'tzeChiang', 'chuKuang', 'local'];
  const tour = train('tour', CALLS, { type: 'tzeChiang', chartered: true });
  const answer = ask([tour, ...types.map((type) => train(type, CALLS, { type }))], '1000', '3300');
  const listed = listJourneys(answer, ['cards'], at('07:00')).map((each) => each.train.trainNo);
  expect(listed).toEqual(['tzeChiang', 'chuKuang', 'local']);
});
