import { DAY, MINUTE, dateOf, instantAt } from '@lailo/transit';
import { describe, expect, it } from 'vitest';
import { rationAt, slowdown, spentInMonth } from './ration.ts';

const NOON = instantAt('2027-01-01', 12 * 60);
/** Ten a day. */
const POINTS = 310;
const pace = (spent, ...asker) =>
  slowdown(rationAt(new Map(Object.entries(spent)), POINTS, NOON), ...asker);

describe('the ration of points', () => {
  it('leaves the pace alone while spending keeps up with the day', () => {
    expect(pace({ '2027-01-01': 4 }, 'riders')).toBe(1);
  });

  it('slows and then stops riders before reminders', () => {
    expect(pace({ '2027-01-01': 4.8 }, 'riders')).toBeGreaterThan(1);
    expect(pace({ '2027-01-01': 4.8 }, 'reminders')).toBe(1);
    expect(pace({ '2027-01-01': 8 }, 'riders')).toBe(Infinity);
    expect(pace({ '2027-01-01': 8 }, 'reminders')).toBe(1);
    expect(pace({ '2027-01-01': 9.5 }, 'reminders')).toBeGreaterThan(1);
    expect(pace({ '2027-01-01': 10 }, 'reminders')).toBe(Infinity);
  });

  it.each(['riders', 'reminders'])(
    'holds a caller to a tenth for %s, unless points are spare',
    (purpose) => {
      expect(pace({ '2027-01-01': 4 }, purpose, 0.5)).toBe(1);
      expect(pace({ '2027-01-01': 4 }, purpose, 0.6)).toBeGreaterThan(1);
      expect(pace({ '2027-01-01': 4 }, purpose, 1)).toBe(Infinity);
      expect(pace({ '2027-01-01': 2.4 }, purpose, 2.4)).toBe(1);
    },
  );

  it('starts afresh each month', () => {
    expect(pace({ '2026-12-31': POINTS }, 'riders')).toBe(1);
  });

  it('makes ten times too much demand last to the last evening of the month', () => {
    const spending = new Map();
    const start = instantAt('2027-01-01');
    const STEP = 5 * MINUTE;
    for (let now = start; now < start + 31 * DAY - 60 * MINUTE; now += STEP) {
      const spent = (100 * STEP) / DAY / slowdown(rationAt(spending, POINTS, now), 'riders');
      expect(spent).toBeGreaterThan(0);
      spending.set(dateOf(now), (spending.get(dateOf(now)) ?? 0) + spent);
    }
    expect(spentInMonth(spending, '2027-01-31')).toBeLessThan(POINTS);
    expect(spentInMonth(spending, '2027-01-31')).toBeGreaterThan(0.8 * POINTS);
  });
});
