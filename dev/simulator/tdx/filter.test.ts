import { expect, test } from 'vitest';
import { parseFilter } from './filter.ts';

const row = { RouteUID: 'TPE1', Direction: 1, Name: { En: "St. John's (East) or West" } };

test.each([
  ["RouteUID eq 'TPE1'", true],
  ["RouteUID ne 'TPE1'", false],
  ["Direction eq '1'", false],
  ['Direction ge 1 and Direction lt 2', true],
  ["RouteUID eq 'TPE1' or RouteUID eq 'TPE2' and Direction eq 0", true],
  ["(RouteUID eq 'TPE1' or RouteUID eq 'TPE2') and Direction eq 0", false],
  ["Name/En eq 'St. John''s (East) or West'", true],
  ["contains(Name/En,'John')", true],
  ["SubRouteUID/Deep eq 'TPE1'", false],
])('%s is %s', (text, matches) => {
  expect(parseFilter(text).matches(row)).toBe(matches);
});

test.each([
  ["A eq 'x' or A eq 'y'", ['x', 'y']],
  ["B eq 1 and (A eq 'x' or A eq 'y')", ['x', 'y']],
  ["A eq 'x' or B eq 1", undefined],
  ["A ne 'x'", undefined],
])('%s pins A to %j', (text, values) => {
  expect(parseFilter(text).valuesOf('A')).toEqual(values);
});

test.each(['', 'A eq', "A eq 'x", 'A is 1', '(A eq 1', 'A eq 1 B', 'A eq x'])(
  'refuses "%s"',
  (text) => expect(() => parseFilter(text)).toThrow('Syntax error'),
);

test('takes 25 alternatives and no more', () => {
  const alternatives = (length) => Array.from({ length }, (_, id) => `A eq ${id}`).join(' or ');
  expect(parseFilter(alternatives(25)).valuesOf('A')).toHaveLength(25);
  expect(() => parseFilter(alternatives(26))).toThrow('too long');
  expect(() => parseFilter(`A eq '${'x'.repeat(1500)}'`)).toThrow('too long');
});
