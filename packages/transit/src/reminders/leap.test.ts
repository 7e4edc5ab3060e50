import { describe, expect, it } from 'vitest';
import { ARMED, expired, fired, ride } from './testing/ride.ts';

/** K is the eleventh stop. Each poll gives the estimate, and the stops that the two buses are at. */
function waiting(kind) {
  const rider = ride({ type: 'board', stopId: 'K', leadMin: 5 }, { kind });
  return (minute, eta, ours, next = 2) =>
    rider.poll(minute, {
      eta,
      buses: [
        ['OURS', ours],
        ['NEXT', next],
      ],
    });
}

describe.each(['reminder', 'countdown'])('a %s whose bus turns up beyond the stop', (kind) => {
  it.each([
    ['the estimates', { seconds: 1080 }, 5],
    ['the estimates, which name the next plate,', { seconds: 1080, plate: 'NEXT' }, 5],
    ['the vehicles', { seconds: 700 }, 12],
  ])('ends when %s show it a poll before the other feed', (_, eta, ours) => {
    const poll = waiting(kind);
    poll(0, { seconds: 720 }, 5);
    expect(poll(0.3, eta, ours)).toMatchObject(ARMED);
    expect(poll(0.6, { ...eta, seconds: 1060 }, 12)).toEqual(expired('passed'));
  });
});

it('a countdown ends for a near bus too, when it comes early', () => {
  const poll = waiting('countdown');
  poll(0, { seconds: 200 }, 9);
  expect(poll(0.3, { seconds: 1080 }, 9)).toMatchObject(ARMED);
  expect(poll(0.6, { seconds: 1060 }, 11)).toEqual(expired('passed'));
});

describe('what only looks like such a leap', () => {
  it('a wrong match whose feed skips stops, and a delay some minutes later', () => {
    const poll = waiting();
    poll(0, { seconds: 720 }, 8, 5);
    poll(0.3, { seconds: 700 }, 12, 5);
    expect(poll(2, { seconds: 900 }, 13, 5)).toMatchObject({ ...ARMED, plate: 'NEXT' });
    expect(poll(12, { seconds: 300 }, 16, 8)).toMatchObject(fired({ basis: 'live' }));
  });

  it('a delay while a bus just missed is still shown at the stop before', () => {
    const poll = waiting();
    poll(0, { seconds: 480 }, 10, 7);
    expect(poll(0.3, { seconds: 660 }, 10, 7)).toMatchObject({ ...ARMED, plate: 'NEXT' });
    expect(poll(0.6, { seconds: 640 }, 12, 7)).toMatchObject(ARMED);
  });
});
