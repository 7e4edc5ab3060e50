import { expect, it } from 'vitest';
import { DAY, HOUR } from '../time.ts';
import { alertsOfRoute } from './alerts.ts';
import { NOW } from './testing/line.ts';

const route = { id: 'THB8129', operators: [{ id: 'InterCity-113' }] };
const patterns = [
  {
    subRouteId: 'THB8129A1',
    calls: [{ stopId: 'THB247197', stop: { name: { zh: '臺東轉運站' } } }],
  },
];
const NO_SCOPE = { routes: [], subRoutes: [], stops: [], stations: [], operators: [] };

it.each([
  ['its route', true, { scope: { routes: ['8129'] } }],
  ['its sub-route', true, { scope: { subRoutes: ['8129A1'] } }],
  ['one of its stops', true, { scope: { stops: ['247197'] } }],
  ['one of its stations', true, { scope: { stations: ['台東轉運站'] } }],
  ['its operator', true, { scope: { operators: ['113'] } }],
  ['the whole region', true, {}],
  ['this evening', true, { from: NOW + 10 * HOUR }],
  ['another route of its operator', false, { scope: { routes: ['129'], operators: ['113'] } }],
  ['a station elsewhere', false, { scope: { stations: ['臺東'] } }],
  ['next week', false, { from: NOW + 7 * DAY }],
  ['yesterday', false, { to: NOW - DAY }],
  ['all being normal', false, { disrupts: false }],
])('an alert about %s is shown: %s', (_, shown, { scope, ...fields }) => {
  const alert = { id: '1', title: 'Detour', description: '' };
  const always = { disrupts: true, from: -Infinity, to: Infinity };
  const report = { alert, ...always, ...fields, scope: { ...NO_SCOPE, ...scope } };
  expect(alertsOfRoute([report, report], route, patterns, NOW)).toEqual(shown ? [alert] : []);
});
