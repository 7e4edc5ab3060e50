import { describe, expect, it } from 'vitest';
import { etaWith, vehicleWith } from '../testing/network.ts';
import { boardingChoice, prefersMinutes, rideCandidates } from './index.ts';
import { CITY, at, iso } from './testing/ride.ts';

describe('boardingChoice', () => {
  const choose = (eta, rest) => boardingChoice({ eta: etaWith(eta), ...rest }, at(0));

  it.each([
    [720, [3, 5, 10], { leadMin: 5, following: false }],
    [400, [3, 5], { leadMin: 5, following: false }],
    [300, [3], { leadMin: 3, following: false }],
    [100, [], { leadMin: 5, following: true }],
  ])('offers the leads that lie ahead of %i s', (seconds, leads, preselected) => {
    expect(choose({ seconds })).toMatchObject({ next: { leads }, preselected });
  });

  it("fits the lead to the following bus's own estimate", () => {
    const { preselected } = choose({ seconds: 30, following: { seconds: 250 } });
    expect(preselected).toEqual({ leadMin: 3, following: true });
  });

  it('offers nothing after the last bus', () => {
    const choice = choose({ seconds: 100, status: 'lastBus' });
    expect(choice).toMatchObject({ following: null, preselected: null });
  });

  it('goes by the tapped departure and the usual lead', () => {
    const choice = choose({ seconds: 30 }, { departure: at(45), usualLead: 10 });
    expect(choice.preselected).toEqual({ leadMin: 10, following: false });
  });

  it('refuses a skipped stop, and a bus more than two hours away', () => {
    expect(choose({ status: 'noService', reason: 'skipped' })).toEqual({ refusal: 'skipped' });
    expect(choose({ scheduled: { at: iso(130) } })).toEqual({ refusal: 'tooFar' });
  });
});

it('lists the buses upstream first, then those that have left, and none that miss the destination', () => {
  const { calls } = CITY.patterns[0];
  const vehicles = [
    { plate: 'BEYOND', nearStopOrder: 12 },
    { plate: 'LEFT', nearStopOrder: 4 },
    { plate: 'FAR', nearStopOrder: 1 },
    { plate: 'HERE', nearStopOrder: 4, atStop: true },
    { plate: 'SHORT', nearStopOrder: 3, patternId: 'short' },
  ].map(vehicleWith);
  const candidates = rideCandidates(vehicles, CITY.patterns, calls[3], calls[10]);
  expect(candidates.map(({ vehicle }) => vehicle.plate)).toEqual(['HERE', 'FAR', 'LEFT']);
});

it('prefers minutes only where a freeway lies within the last two stops', () => {
  const calls = [0, 5, 10, 50, 53, 56].map((minutes) => ({ runSeconds: minutes * 60 }));
  expect([3, 4, 5, 6].map((order) => prefersMinutes(calls, 1, order))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});
