import { describe, expect, it } from 'vitest';
import { patternThrough } from '../testing/network.ts';
import { fareTableOf } from './fares.ts';
import { headlineFare, quotesFor } from './quotes.ts';

const pattern = patternThrough('ABCDE');
const fare = (rider, price, ...terms) => ({ rider, kind: 'single', terms, price });
const stage = ([from, to], ...fares) => ({
  direction: 0,
  from: { stopId: `main-${from}`, sequence: null },
  to: { stopId: `main-${to}`, sequence: null },
  fares,
});
const listing = {
  subRouteId: 'main',
  operatorId: 'a',
  stages: [
    stage('AC'),
    stage('AD', fare('half', 50), fare('adult', 100)),
    stage('AE', fare('adult', 180, '原價'), fare('adult', 150, '優惠')),
  ],
};

function quotes([from, to], { calls } = pattern) {
  const [board, alight] = [from, to].map((id) => calls.find((call) => call.stop.id === id));
  return quotesFor([fareTableOf(listing, pattern)], calls, { board, alight });
}

describe('fares', () => {
  it('quotes each ticket between two stages, adults first', () => {
    expect(quotes('AD')).toEqual([
      { operatorId: 'a', approximate: false, fares: [fare('adult', 100), fare('half', 50)] },
    ]);
    expect(headlineFare(quotes('AD'))).toEqual({ price: 100, basis: 'exact' });
  });

  it('leads with the lowest adult fare where there are several', () => {
    expect(headlineFare(quotes('AE'))).toEqual({ price: 150, basis: 'from' });
  });

  it('estimates from the stage before a stop that is not one', () => {
    expect(headlineFare(quotes('BD'))).toEqual({ price: 100, basis: 'about' });
  });

  it('invents no fare between stages that have none', () => {
    expect(quotes('AC')).toEqual([]);
    expect(quotes('CD')).toEqual([]);
  });

  it("finds the same stops in an older bundle's pattern", () => {
    expect(headlineFare(quotes('AD', patternThrough('ADE'))).price).toBe(100);
  });

  it("uses no other sub-route's or direction's fares", () => {
    expect(fareTableOf({ ...listing, subRouteId: 'other' }, pattern)).toBeUndefined();
    expect(fareTableOf(listing, { ...pattern, direction: 1 })).toBeUndefined();
    expect(fareTableOf({ ...listing, subRouteId: null }, pattern)).toBeDefined();
  });
});
