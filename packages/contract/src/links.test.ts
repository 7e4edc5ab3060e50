import fc from 'fast-check';
import { expect, test } from 'vitest';
import { callOfLink, formatLink, linkToCall, parseLink } from './index.ts';

test.each([
  { to: 'route', id: 'TPE16111', dir: 0, stop: 'TPE15204' },
  { to: 'route', id: 'KIN15A往烈嶼(后頭進/黃厝出)?#&=' },
  { to: 'stop', id: 'KHH100000000001' },
  { to: 'favourites' },
])('reads back %o', (link) => {
  expect(parseLink(formatLink(link))).toEqual(link);
});

test('opens a route whose options are wrong', () => {
  expect(parseLink('/route/TPE16111/?dir=7&to=stop')).toEqual({ to: 'route', id: 'TPE16111' });
});

test.each([
  '',
  'lailo://route',
  'lailo://stop/%E0%A4%A',
  'lailo://nowhere',
  `lailo://stop/${'x'.repeat(65)}`,
])('ignores "%s"', (url) => expect(parseLink(url)).toBeUndefined());

test('never throws', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('', 'route/', 'stop/a?'),
      fc.string({ unit: 'binary' }),
      (start, rest) => {
        expect(() => parseLink(`lailo://${start}${rest}`)).not.toThrow();
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test("a link to a call keeps a loop's second visit", () => {
  const call = { routeId: 'TPE1', direction: 0, stopId: 'TPE2', visit: 2 };
  expect(callOfLink(parseLink(linkToCall(call)))).toEqual(call);
});
