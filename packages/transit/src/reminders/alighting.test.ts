import { describe, expect, it } from 'vitest';
import { patternThrough } from '../testing/network.ts';
import { planWatch } from './plan.ts';
import { ARMED, CITY, at, expired, fired, paced, ride } from './testing/ride.ts';

const WISH = { type: 'alight', boardStopId: 'C', stopId: 'K', plate: 'OURS' };

function riding(options = {}) {
  const rider = ride(WISH, options);
  rider.poll(0, { buses: [['OURS', 6]] });
  return rider;
}

describe('an alighting reminder', () => {
  it('fires two stops before, by its own bus alone', () => {
    const rider = riding();
    expect(
      rider.poll(1, {
        buses: [
          ['OURS', 8],
          ['AHEAD', 9],
        ],
      }),
    ).toMatchObject(ARMED);
    const state = rider.poll(2, { buses: [['OURS', 9, { atStop: true }]] });
    expect(state).toMatchObject(fired({ stops: 2, minutes: 4, basis: 'live' }));
  });

  it('waits for a bus that is stuck in traffic', () => {
    const rider = riding();
    for (let minute = 1; minute <= 30; minute++) {
      rider.wait(minute);
      rider.poll(minute, { eta: { seconds: 100 }, buses: [['OURS', 8]] });
    }
    expect(rider.wait(31)).toMatchObject(ARMED);
  });

  it.each([10, 11, 13])('fires when the feed skips to stop %i', (order) => {
    expect(riding().poll(1, { buses: [['OURS', order]] })).toMatchObject(
      fired({ stops: 11 - order }),
    );
  });

  it("counts in the vehicle's own pattern", () => {
    const state = ride(WISH).poll(0, { buses: [['OURS', 3, { patternId: 'express' }]] });
    expect(state).toMatchObject(fired({ stops: 2 }));
  });

  it('holds a short ride until the bus has left the boarding stop', () => {
    const rider = ride({ ...WISH, boardStopId: 'J' });
    rider.poll(0, { buses: [['OURS', 9]] });
    expect(rider.poll(1, { buses: [['OURS', 10, { atStop: true }]] })).toMatchObject(ARMED);
    expect(rider.poll(2, { buses: [['OURS', 10]] })).toMatchObject(fired({ stops: 1 }));
  });

  it('takes the nearest bus upstream when no plate is given', () => {
    const buses = [
      ['GONE', 3],
      ['NEAR', 2],
      ['FAR', 1],
      ['SHORT', 2, { patternId: 'short' }],
    ];
    expect(ride({ ...WISH, plate: undefined }).poll(0, { buses }).plate).toBe('NEAR');
  });

  it("means a loop's visit after the boarding stop", () => {
    const line = { ...CITY, patterns: [paced(patternThrough('ABCDEFGBA'), 2)] };
    const rider = ride({ ...WISH, stopId: 'B' }, { line });
    rider.poll(0, { buses: [['OURS', 2]] });
    expect(rider.poll(1, { buses: [['OURS', 5]] })).toMatchObject({ ...ARMED, stops: 3 });
    expect(rider.poll(2, { buses: [['OURS', 6]] })).toMatchObject(fired({ stops: 2 }));
  });

  it('cannot be set for a stop behind the boarding stop', () => {
    expect(planWatch('reminder', { ...WISH, direction: 0, stopId: 'B' }, CITY)).toBeUndefined();
  });

  it.each([
    ['turns round', { buses: [['OURS', 10, { patternId: 'back' }]] }, 'turned'],
    ['restarts', { buses: [['OURS', 1]] }, 'turned'],
    ['becomes a short working', { buses: [['OURS', 5, { patternId: 'short' }]] }, 'turned'],
    ['goes off duty', { offDuty: ['OURS'] }, 'offDuty'],
  ])('ends when the bus %s', (_, sighting, reason) => {
    expect(riding().poll(1, sighting)).toEqual(expired(reason));
  });

  it('survives a poor fix that puts the bus a stop back', () => {
    expect(riding().poll(1, { buses: [['OURS', 5]] })).toMatchObject(ARMED);
  });

  it('waits for a bus that is still finishing its inbound trip', () => {
    const state = ride(WISH).poll(0, { buses: [['OURS', 15, { patternId: 'back' }]] });
    expect(state).toMatchObject(ARMED);
  });

  it('fires by the last estimate when the bus vanishes', () => {
    const rider = riding();
    expect(rider.poll(5.9)).toMatchObject(ARMED);
    expect(rider.wait(6)).toMatchObject(fired({ minutes: 4, stops: null, basis: 'lost' }));
  });
});

describe('a countdown while riding', () => {
  it('shows minutes and stops to the destination, and ends there', () => {
    const rider = riding({ kind: 'countdown' });
    const state = rider.poll(7, { eta: { seconds: 180 }, buses: [['OURS', 10]] });
    expect(state).toMatchObject({ ...ARMED, stops: 1, dueAt: at(10) });
    expect(rider.poll(10, { buses: [['OURS', 11, { atStop: true }]] })).toEqual(expired('passed'));
  });
});
