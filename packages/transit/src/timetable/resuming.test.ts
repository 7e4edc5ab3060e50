import { expect, it } from 'vitest';
import { patternThrough, serviceWith, tripWith } from '../testing/network.ts';
import { toTaipeiIso } from '../time.ts';
import { serviceResumes } from './index.ts';

function resumesAtB(now, parts, direction = 0) {
  const pattern = patternThrough('ABC', 'main', direction);
  const schedule = { trips: [], bands: [], hours: [], ...parts };
  const ways = [{ pattern, call: pattern.calls[1] }];
  const first = serviceResumes(ways, schedule, new Set(), Date.parse(`${now}+08:00`));
  return first && toTaipeiIso(first.at).slice(0, 16);
}

it.each(['2027-01-07T23:50', '2027-01-08T00:30', '2027-01-08T04:00'])(
  "at %s, finds Friday morning's first bus",
  (now) => expect(resumesAtB(now, { trips: [tripWith({})] })).toBe('2027-01-08T08:10'),
);

it('passes over days without service', () => {
  const trips = [tripWith({ service: serviceWith({ weekdays: 1 }) })];
  expect(resumesAtB('2027-01-07T12:00', { trips })).toBe('2027-01-10T08:10');
  expect(resumesAtB('2027-01-10T12:00', { trips })).toBe('2027-01-17T08:10');
});

it('trusts stated hours only on the way out', () => {
  const hours = [{ patternId: 'main', service: serviceWith(), first: 300, last: 1320 }];
  expect(resumesAtB('2027-01-07T23:50', { hours })).toBe('2027-01-08T05:10');
  expect(resumesAtB('2027-01-07T23:50', { hours }, 1)).toBeUndefined();
});
