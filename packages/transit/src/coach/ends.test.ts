import { describe, expect, it } from 'vitest';
import { patternThrough } from '../testing/network.ts';
import { chooseEnds, nearestEnds } from './ends.ts';

const callsOf = (letters, boardings = {}) =>
  patternThrough(letters).calls.map((call) => ({
    ...call,
    boarding: boardings[call.stop.id] ?? 'both',
  }));
const place = (letters, standings = {}) =>
  new Map(
    [...letters].map((id) => [
      id,
      { nextDoor: false, terminal: false, routes: 1, ...standings[id] },
    ]),
  );
const orders = (ends) => ends && [ends.board.order, ends.alight.order];

describe('chooseEnds', () => {
  it('needs both places, in that order', () => {
    expect(orders(chooseEnds(callsOf('ABC'), place('A'), place('C')))).toEqual([1, 3]);
    expect(chooseEnds(callsOf('ABC'), place('C'), place('A'))).toBeUndefined();
    expect(chooseEnds(callsOf('ABC'), place('A'), place('Z'))).toBeUndefined();
  });

  it('boards at no alight-only stop and alights at no board-only one', () => {
    const calls = callsOf('ABCD', { B: 'boardOnly', C: 'alightOnly' });
    expect(chooseEnds(calls, place('A'), place('B'))).toBeUndefined();
    expect(chooseEnds(calls, place('C'), place('D'))).toBeUndefined();
    expect(orders(chooseEnds(calls, place('B'), place('C')))).toEqual([2, 3]);
  });

  it("names a terminal, else the route's end, else the busiest stop", () => {
    const calls = callsOf('ABCDEF');
    const withTerminal = place('ABC', { B: { terminal: true }, C: { routes: 9 } });
    const withBusyStop = place('DEF', { E: { routes: 9 } });
    expect(orders(chooseEnds(calls, withTerminal, withBusyStop))).toEqual([2, 6]);
    withBusyStop.delete('F');
    expect(orders(chooseEnds(calls, withTerminal, withBusyStop))).toEqual([2, 5]);
  });

  it('prefers the stop that was asked for to the terminal next door', () => {
    const from = place('AB', { A: { nextDoor: true, terminal: true, routes: 40 } });
    expect(orders(chooseEnds(callsOf('ABC'), from, place('C')))).toEqual([2, 3]);
  });

  it('takes the shorter ride where a loop passes a stop twice', () => {
    expect(orders(chooseEnds(callsOf('ABCBDEDF'), place('B'), place('D')))).toEqual([4, 5]);
  });
});

describe('nearestEnds', () => {
  const calls = callsOf('ABCD', { B: 'boardOnly', C: 'alightOnly' });

  it('moves each end to where it is allowed', () => {
    expect(orders(nearestEnds(calls, 3))).toEqual([2, 4]);
    expect(orders(nearestEnds(calls, 1, 2))).toEqual([1, 4]);
    expect(orders(nearestEnds(calls, 1, 3))).toEqual([1, 3]);
  });

  it('finds no ride on a pattern of one stop', () => {
    expect(nearestEnds(callsOf('A'))).toBeUndefined();
  });
});
