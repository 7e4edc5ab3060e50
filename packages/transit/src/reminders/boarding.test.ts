import { describe, expect, it } from 'vitest';
import { ARMED, at, expired, fired, iso, ride } from './testing/ride.ts';

const WISH = { type: 'board', stopId: 'K', leadMin: 5 };

/** K is the eleventh stop. OURS is twelve minutes from it, and NEXT eighteen. */
function waiting(wish = {}, options = {}) {
  const rider = ride({ ...WISH, ...wish }, options);
  rider.poll(0, {
    eta: { seconds: 720 },
    buses: [
      ['OURS', 5],
      ['NEXT', 2],
    ],
  });
  return rider;
}

describe('a boarding reminder', () => {
  it('counts down between polls and fires at the lead', () => {
    const rider = waiting();
    rider.poll(6, { eta: { seconds: 360 }, buses: [['OURS', 8]] });
    expect(rider.wait(6.99)).toMatchObject({ ...ARMED, fireAt: at(7), plate: 'OURS' });
    expect(rider.wait(7.01)).toEqual(
      fired({ minutes: 5, stops: 3, basis: 'live', lastBus: false }),
    );
  });

  it('fires at once with the true minutes when twelve drops to four', () => {
    const state = waiting().poll(0.3, { eta: { seconds: 250 }, buses: [['OURS', 9]] });
    expect(state).toMatchObject(fired({ minutes: 4 }));
  });

  it('says that it is the last bus', () => {
    const state = waiting().poll(1, { eta: { seconds: 290, status: 'lastBus' } });
    expect(state).toMatchObject(fired({ lastBus: true }));
  });

  it('expires when the bus has passed, even with another close behind', () => {
    const state = waiting().poll(1, {
      eta: { seconds: 200 },
      buses: [
        ['OURS', 12],
        ['NEXT', 9],
      ],
    });
    expect(state).toEqual(expired('passed'));
  });

  it('judges passing before vanishing', () => {
    expect(waiting().poll(8, { buses: [['OURS', 11]] })).toEqual(expired('passed'));
  });

  it('takes "departed" as passing where no vehicle is reported', () => {
    const rider = ride(WISH);
    rider.poll(0, { eta: { seconds: 720 } });
    expect(rider.poll(1, { eta: { status: 'passed' } })).toEqual(expired('passed'));
  });

  it('expires after two hours', () => {
    const rider = ride(WISH);
    expect(rider.wait(119.9)).toMatchObject(ARMED);
    expect(rider.poll(120, { eta: { seconds: 100 } })).toEqual(expired('timeout'));
  });

  it('stays silent about a bus that came and went while the relay was down', () => {
    expect(waiting().wait(30)).toEqual(expired('passed'));
  });

  it('is not ended by an earlier bus that the vehicle feed still shows upstream', () => {
    const rider = ride(WISH);
    rider.poll(0, {
      eta: { seconds: 720 },
      buses: [
        ['EARLIER', 10],
        ['OURS', 5],
      ],
    });
    const state = rider.poll(1, {
      eta: { seconds: 660 },
      buses: [
        ['EARLIER', 12],
        ['OURS', 5],
      ],
    });
    expect(state).toMatchObject({ ...ARMED, plate: 'OURS' });
  });

  it('is not ended by a bus just missed, whose plate it took for the coming one', () => {
    const rider = ride(WISH);
    const poll = (minute, seconds, missed) =>
      rider.poll(minute, {
        eta: { seconds },
        buses: [
          ['MISSED', missed],
          ['OURS', 7],
        ],
      });
    poll(0, 480, 10);
    expect(poll(0.5, 460, 11)).toMatchObject({ ...ARMED, plate: 'OURS', stops: 4 });
    expect(poll(3.2, 290, 13)).toMatchObject(fired({ basis: 'live' }));
  });

  it('waits for the next bus when it is set just after one has left', () => {
    const rider = ride(WISH);
    rider.poll(0, { eta: { status: 'passed' }, buses: [['EARLIER', 11]] });
    expect(rider.poll(1, { eta: { status: 'passed' } })).toMatchObject(ARMED);
    expect(rider.poll(20, { eta: { seconds: 290 } })).toMatchObject(fired());
  });

  it('ignores a bus going the other way', () => {
    const other = {
      eta: { direction: 1, seconds: 60 },
      buses: [['BACK', 12, { patternId: 'back' }]],
    };
    expect(waiting().poll(1, other)).toMatchObject({ ...ARMED, fireAt: at(7) });
  });

  it.each([
    { eta: { seconds: 200, updatedAt: iso(-1) } },
    { eta: { status: 'passed', updatedAt: iso(-1) } },
    { buses: [['OURS', 14, { updatedAt: iso(-4) }]] },
  ])('ignores a row that was already stale: %j', (stale) => {
    expect(waiting().poll(1, stale)).toMatchObject({ ...ARMED, fireAt: at(7) });
  });

  it.each([
    ['the estimate moves on to the next bus', { eta: { seconds: 1020 }, buses: [['NEXT', 2]] }],
    ['its rows go', {}],
    ['an earlier bus makes the stop read "departed"', { eta: { status: 'passed' } }],
    ['the timetable takes over', { eta: { status: 'notDeparted', scheduled: { at: iso(40) } } }],
  ])('fires by the last estimate when the bus vanishes and %s', (_, sighting) => {
    const rider = waiting();
    rider.poll(1, sighting);
    expect(rider.poll(6.9, sighting)).toMatchObject(ARMED);
    expect(rider.wait(7)).toMatchObject(fired({ minutes: 5, stops: null, basis: 'lost' }));
  });

  it('fires by the last estimate when TDX goes silent', () => {
    expect(waiting().wait(7)).toMatchObject(fired({ minutes: 5, basis: 'lost' }));
  });

  it('follows a bus that comes back, and one that is held up', () => {
    const rider = waiting();
    rider.poll(1);
    const state = rider.poll(2, { eta: { seconds: 1200 }, buses: [['OURS', 5]] });
    expect(state).toMatchObject({ ...ARMED, basis: 'live', fireAt: at(17) });
  });

  it('works from the timetable until a bus is tracked', () => {
    const rider = ride(WISH);
    rider.poll(0, { eta: { status: 'notDeparted', scheduled: { at: iso(30), last: true } } });
    expect(rider.wait(25)).toMatchObject(fired({ minutes: 5, basis: 'scheduled', lastBus: true }));
  });

  it('ends when the stop starts being skipped', () => {
    const state = waiting().poll(1, { eta: { status: 'noService', reason: 'skipped' } });
    expect(state).toEqual(expired('skipped'));
  });

  it('waits for a named plate, not the nearest', () => {
    const rider = waiting({ plate: 'NEXT' });
    const state = rider.poll(8, {
      eta: { seconds: 240 },
      buses: [
        ['OURS', 9],
        ['NEXT', 6],
      ],
    });
    expect(state).toMatchObject({ ...ARMED, fireAt: at(13) });
  });
});

describe('a reminder for the following bus', () => {
  it.each([true, false])('lets the next one go (vehicle feed: %s)', (feed) => {
    const rider = ride({ ...WISH, following: true });
    const poll = (minute, seconds, near, ours) =>
      rider.poll(minute, {
        eta: { seconds },
        buses: feed
          ? [
              ['NEAR', near],
              ['OURS', ours],
            ]
          : [],
      });
    poll(0, 120, 10, 4);
    poll(1.5, 30, 10, 4);
    expect(poll(3, 660, 11, 5)).toMatchObject(ARMED);
    expect(poll(9, 300, 14, 8)).toMatchObject(fired({ minutes: 5, basis: 'live' }));
  });

  it('skips nothing if the next one left while the sheet was open', () => {
    expect(waiting({ following: true }).wait(7)).toMatchObject(fired({ minutes: 5 }));
  });
});

describe('a countdown at a stop', () => {
  const counting = () => waiting({ leadMin: undefined }, { kind: 'countdown' });

  it('runs until the bus is at the stop', () => {
    const rider = counting();
    const arriving = rider.poll(11.5, { eta: { seconds: 30 }, buses: [['OURS', 10]] });
    expect(arriving).toMatchObject({ ...ARMED, stops: 1, dueAt: at(12) });
    const there = rider.poll(12, { eta: { seconds: 0 }, buses: [['OURS', 11, { atStop: true }]] });
    expect(there).toEqual(expired('passed'));
  });

  it('does not roll over to the next bus when the vehicle feed lags', () => {
    const state = counting().poll(12, {
      eta: { seconds: 900 },
      buses: [
        ['OURS', 10],
        ['NEXT', 4],
      ],
    });
    expect(state).toEqual(expired('passed'));
  });

  it('ends after an hour', () => {
    const rider = ride(WISH, { kind: 'countdown' });
    expect(rider.wait(59.9)).toMatchObject(ARMED);
    expect(rider.wait(60)).toEqual(expired('timeout'));
  });
});
