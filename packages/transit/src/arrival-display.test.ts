import { describe, expect, test } from 'vitest';
import { displayArrival, minutesToFollowing } from './index.ts';
import { etaWith, UPDATED_AT } from './testing/network.ts';

const after = (seconds) => Date.parse(UPDATED_AT) + seconds * 1000;

describe('displayArrival', () => {
  test.each([
    [0, { kind: 'arriving' }],
    [59, { kind: 'arriving' }],
    [60, { kind: 'minutes', minutes: 1 }],
    [299, { kind: 'minutes', minutes: 4 }],
  ])('reads %i seconds', (seconds, reading) => {
    expect(displayArrival(etaWith({ seconds }), after(0))).toMatchObject(reading);
  });

  test("counts down from the source's time", () => {
    const eta = etaWith({ seconds: 200, following: { seconds: 620 } });
    expect(displayArrival(eta, after(30))).toMatchObject({ minutes: 2 });
    expect(minutesToFollowing(eta, after(30))).toBe(9);
  });

  test('turns stale after 90 seconds', () => {
    const eta = etaWith({ seconds: 600 });
    expect(displayArrival(eta, after(90)).staleSeconds).toBeNull();
    expect(displayArrival(eta, after(104)).staleSeconds).toBe(104);
  });

  test('does not call a long overdue bus arriving', () => {
    expect(displayArrival(etaWith({ seconds: 30 }), after(600)).kind).toBe('unknown');
  });

  test("shows the scheduled departure of a bus that hasn't left, and whether it is the last", () => {
    const scheduled = { at: '2027-01-07T08:40:00+08:00', estimated: false, last: true };
    expect(displayArrival(etaWith({ status: 'notDeparted', scheduled }), after(0))).toMatchObject({
      kind: 'scheduled',
      at: after(2400),
      lastBus: true,
    });
  });

  test("does not show a forecast for a bus that hasn't left as live", () => {
    const eta = etaWith({ status: 'notDeparted', seconds: 30 });
    expect(displayArrival(eta, after(0))).toMatchObject({ kind: 'scheduled', estimated: true });
  });

  test.each([
    [{ status: 'notDeparted' }, 'notDeparted'],
    [{ status: 'passed' }, 'departed'],
    [{ status: 'noService' }, 'noService'],
    [{ status: 'noService', reason: 'skipped' }, 'skipped'],
    [{ status: 'normal' }, 'unknown'],
  ])('reads %o as %s', (changes, kind) => {
    expect(displayArrival(etaWith(changes), after(0)).kind).toBe(kind);
  });
});
