import { expect, test } from 'vitest';
import { splitRouteName, splitRouteNumber } from './route-number.ts';

test.each([
  ['205中華幹線', '205', '中華幹線'],
  ['69C小港幹線(繞駛學明)', '69C', '小港幹線(繞駛學明)'],
  ['紅25繞公車式小黃', '紅25', '繞公車式小黃'],
  ['11路 不繞南山', '11路', '不繞南山'],
  ['262Shuttle', '262', 'Shuttle'],
  ['100 Baihuo Main Line', '100', 'Baihuo Main Line'],
])('%s leads with %s', (name, number, rest) => {
  expect(splitRouteNumber(name)).toEqual([number, rest]);
});

test.each(['307', '1572B', '262區', '忠孝幹線', 'Zhongxiao Metro Bus'])(
  '%s stays whole',
  (name) => {
    expect(splitRouteNumber(name)).toEqual([name]);
  },
);

test.each([
  ['205中華幹線', { label: '205中華幹線' }],
  ['69C小港幹線(繞駛學明)', { label: '69C', note: '小港幹線(繞駛學明)' }],
  ['5A往金城不繞后沙', { label: '5A', destination: '金城不繞后沙' }],
  ['5A Bound for Jincheng skip Housha', { label: '5A', destination: 'Jincheng skip Housha' }],
])('a row shares out %s', (name, parts) => expect(splitRouteName(name)).toEqual(parts));
