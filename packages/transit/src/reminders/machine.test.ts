import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LEADS } from './model.ts';
import { at, ride } from './testing/ride.ts';

const check = (property) => fc.assert(property, { seed: 307, numRuns: 150 });
const lead = fc.constantFrom(...LEADS);
/** Seconds between polls, repeated as needed. */
const gaps = fc.array(fc.integer({ min: 5, max: 80 }), { minLength: 1, maxLength: 8 });

/** Buses that reach K, the eleventh stop, at the given seconds, keeping perfect time. */
function traffic(dues, second) {
  const buses = dues
    .map((due) => [`BUS-${due}`, 11 - Math.ceil((due - second) / 120)])
    .filter(([, order]) => order >= 1 && order <= 16);
  const next = dues.find((due) => due > second);
  return { buses, eta: next && { seconds: next - second } };
}

/** Steps second by second until the watch ends. `sightingAt` gives null for a failed poll. */
function run(rider, pollGaps, sightingAt) {
  for (let second = 0, nextPoll = 0, polls = 0; ; second++) {
    const sighting = second === nextPoll && sightingAt(second);
    if (second === nextPoll) nextPoll += pollGaps[polls++ % pollGaps.length];
    const state = sighting ? rider.poll(second / 60, sighting) : rider.wait(second / 60);
    if (state.state !== 'armed') return { ...state, second };
  }
}

describe('the state machine', () => {
  const due = fc.integer({ min: 1, max: 1200 });

  it('fires a boarding reminder on the second, whenever the polls fall', () => {
    check(
      fc.property(lead, due, gaps, (leadMin, ours, pollGaps) => {
        const rider = ride({ type: 'board', stopId: 'K', leadMin });
        const end = run(rider, pollGaps, (second) => traffic([-10, ours, ours + 400], second));
        const second = Math.max(0, ours - leadMin * 60);
        expect(end).toMatchObject({ state: 'fired', basis: 'live', second });
        expect(Math.abs(end.minutes - (ours - second) / 60)).toBeLessThan(1);
      }),
    );
  });

  it('fires on the same second if the bus vanishes or TDX goes silent at any point', () => {
    check(
      fc.property(lead, due, gaps, due, fc.boolean(), (leadMin, ours, pollGaps, lostAt, silent) => {
        const rider = ride({ type: 'board', stopId: 'K', leadMin });
        const end = run(rider, pollGaps, (second) => {
          if (second < lostAt) return traffic([ours, ours + 400], second);
          return silent ? null : traffic([ours + 400], second);
        });
        expect(end).toMatchObject({ state: 'fired', second: Math.max(0, ours - leadMin * 60) });
        if (end.second >= lostAt + 90) expect(end.basis).toBe('lost');
      }),
    );
  });

  it('fires an alighting reminder at the first poll that is past both its cue and the boarding stop', () => {
    check(
      fc.property(fc.integer({ min: 2, max: 10 }), gaps, (boarding, pollGaps) => {
        const rider = ride({
          type: 'alight',
          stopId: 'K',
          boardStopId: 'ABCDEFGHIJ'[boarding - 1],
        });
        const end = run(rider, pollGaps, (second) => traffic([100, 1200, 1500], second));
        const cue = (Math.max(boarding, 9) - 1) * 120;
        expect(end).toMatchObject({ state: 'fired', basis: 'live' });
        expect(end.second).toBeGreaterThanOrEqual(cue);
        expect(end.second).toBeLessThan(cue + Math.max(...pollGaps));
      }),
    );
  });

  it('never stays armed past the firing time that it promises, whatever the feed says', () => {
    const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
    const plate = fc.constantFrom('ONE', 'TWO');
    const wish = fc.record({
      type: fc.constantFrom('board', 'alight'),
      leadMin: lead,
      plate: maybe(plate),
      following: fc.boolean(),
      boardStopId: maybe(fc.constant('C')),
    });
    const eta = fc.record({
      seconds: fc.option(fc.nat(3000)),
      status: fc.constantFrom('normal', 'notDeparted', 'passed', 'lastBus'),
      plate: maybe(plate),
    });
    const details = fc.record({ patternId: fc.constantFrom('main', 'back'), atStop: fc.boolean() });
    const buses = fc.array(fc.tuple(plate, fc.integer({ min: 1, max: 16 }), details), {
      maxLength: 2,
    });
    const polls = fc.array(fc.record({ eta: maybe(eta), buses }), { maxLength: 30 });
    check(
      fc.property(wish, polls, (asked, sightings) => {
        const rider = ride({ ...asked, stopId: 'K' });
        sightings.forEach((sighting, minute) => {
          const state = rider.poll(minute, sighting);
          expect(JSON.parse(JSON.stringify(state))).toEqual(state);
          expect(state.fireAt ?? Infinity).toBeGreaterThan(at(minute));
        });
        expect(rider.wait(160).state).not.toBe('armed');
      }),
    );
  });
});
