import { describe, expect, it } from 'vitest';
import { etaWith, patternThrough, tripWith } from '../testing/network.ts';
import { boardOf } from './board.ts';
import { reminderOffer } from './reminder-offers.ts';
import { ridesOn } from './rides.ts';
import { at, corridorOf, legWith, THURSDAY } from './testing/corridor.ts';

const NOW = at('08:00');

function variant(subRouteId, departures) {
  const pattern = { ...patternThrough('ABCD', `${subRouteId}.0`), subRouteId };
  const trips = departures.map((departure) =>
    tripWith({ patternId: pattern.id, departure, offsets: [0, 0, 30, 60] }),
  );
  return legWith({ pattern, trips });
}

// 07:50, 08:10 on the variant, 08:40 and 11:00.
const rides = ridesOn(THURSDAY, corridorOf(variant('main', [470, 520, 660]), variant('A', [490])));
const boardWith = (eta, now = NOW) => boardOf(rides, () => eta, now);
const seconds = (board) => board.map(({ eta }) => eta?.seconds ?? null);

describe('boardOf', () => {
  it('knows what has left, what follows and which is last', () => {
    expect(boardWith(undefined)).toMatchObject([
      { left: true, last: false, thenAt: at('08:10') },
      { left: false },
      { left: false, thenAt: at('11:00') },
      { left: false, last: true },
    ]);
  });

  it('gives each tracked coach to a trip of its own variant', () => {
    const following = { seconds: 720, patternId: 'A.0' };
    const board = boardWith(etaWith({ seconds: 540, patternId: 'main.0', following }));
    expect(seconds(board)).toEqual([540, 720, null, null]);
  });

  it('keeps a late coach on the board until its estimate runs out', () => {
    const late = etaWith({ seconds: 120, patternId: 'main.0' });
    expect(boardWith(late)[0].left).toBe(false);
    expect(boardWith(late, at('08:10'))[0].left).toBe(true);
  });

  it('takes neither a forecast nor a coach far from every trip for one of them', () => {
    const forecast = etaWith({ seconds: 600, status: 'notDeparted' });
    const extra = etaWith({ seconds: 2.5 * 3600, patternId: 'main.0' });
    expect(seconds(boardWith(forecast))).toEqual([null, null, null, null]);
    expect(seconds(boardWith(extra))).toEqual([null, null, null, null]);
  });
});

describe('reminderOffer', () => {
  it('is for alighting on the road, and for boarding within two hours', () => {
    const board = boardWith(undefined);
    const types = board.map((entry) => reminderOffer(entry, NOW)?.type);
    expect(types).toEqual(['alight', 'board', 'board', undefined]);
    expect(reminderOffer(board[0], at('08:50'))).toBeUndefined();
  });

  it('follows a late coach by its live time', () => {
    const [late] = boardWith(etaWith({ seconds: 540, patternId: 'main.0' }));
    expect(reminderOffer(late, NOW)).toEqual({ type: 'board', departure: at('08:09') });
  });
});
