import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, dateOf, formatClock, parseClock, weekdayOf } from './index.ts';

test("agrees with the platform's Asia/Taipei", () => {
  const taipei = new Intl.DateTimeFormat('sv', {
    timeZone: 'Asia/Taipei',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(fc.integer({ min: 1.6e12, max: 2.5e12 }), (instant) => {
      expect(`${dateOf(instant)} ${formatClock(instant)}`).toBe(taipei.format(instant));
    }),
    { seed: 1 },
  );
});

test('steps over month ends and leap days', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
  expect(weekdayOf('2027-01-10')).toBe(0);
});

test.each([
  ['05:20', 320],
  ['0520', 320],
  ['24:10', 1450],
  ['10:50:30', 650],
  ['', undefined],
  ['10:75', undefined],
])('reads the clock time "%s"', (text, minutes) => {
  expect(parseClock(text)).toBe(minutes);
});
