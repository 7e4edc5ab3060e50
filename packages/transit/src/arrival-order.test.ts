import { expect, test } from 'vitest';
import { arrivalRank, compareRouteNames, compareServices } from './index.ts';
import { etaWith, UPDATED_AT } from './testing/network.ts';

const NOW = Date.parse(UPDATED_AT);

test("ranks the soonest first and routes that aren't running last", () => {
  const ranks = [
    etaWith({ seconds: 10 }),
    etaWith({ seconds: 300 }),
    etaWith({ status: 'notDeparted', seconds: 900 }),
    etaWith({ seconds: 3000 }),
    etaWith({ status: 'notDeparted' }),
    undefined,
    etaWith({ status: 'noService', reason: 'ended' }),
  ].map((eta) => arrivalRank(eta, NOW));
  expect(ranks).toEqual([...new Set(ranks)].sort((a, b) => a - b));
});

test('sorts route names by number', () => {
  expect(['藍10', '307', '藍2', '5', '18'].sort(compareRouteNames)).toEqual([
    '5',
    '18',
    '307',
    '藍2',
    '藍10',
  ]);
});

test('puts buses that only set down after all that can be boarded, and before those that have ended', () => {
  const service = (zh, eta, call) => ({
    route: { name: { zh } },
    eta: eta && etaWith(eta),
    ...call,
  });
  const inOrder = [
    service('9', { seconds: 600 }),
    service('18', { seconds: 610 }),
    service('7', undefined),
    service('6', { seconds: 30 }, { terminates: true }),
    service('5', { seconds: 120 }, { boarding: 'alightOnly' }),
    service('4', { status: 'noService', reason: 'ended' }),
  ];
  const byArrival = compareServices(({ eta }) => eta && arrivalRank(eta, NOW));
  expect(inOrder.toReversed().sort(byArrival)).toEqual(inOrder);
});
