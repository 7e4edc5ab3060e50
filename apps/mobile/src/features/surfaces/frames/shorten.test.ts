import { expect, it } from 'vitest';
import { shortenRoute } from './shorten.ts';

it.each([
  ['藍28', 4, '藍28'],
  ['橘10A', 4, '橘10A'],
  ['內科通勤專車16', 8, '內科…16'],
  ['懷恩專車S31', 8, '懷恩…S31'],
  ['Orange17A', 7, 'Ora…17A'],
  ['紅25公車式小黃', 8, '紅25公…'],
  ['紅25公車式小黃', 4, '紅25…'],
  ['8501(部分繞駛義守大學)', 6, '8501…'],
  ['214Express', 4, '214…'],
  ['Renai Metro Bus', 7, 'Renai…'],
])('%s in %i digits is %s', (name, digits, expected) => {
  expect(shortenRoute(name, digits)).toBe(expected);
});
