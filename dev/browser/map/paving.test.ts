import { expect, test } from 'vitest';
import { pave } from './paving.ts';

const SHEET = { south: 25, north: 25.05, west: 121.5, east: 121.55 };
const [a, b, c] = [121.51, 121.52, 121.53].map((lon) => ({ lat: 25.01, lon }));

test('a shared street is drawn once, with the turn-off that only one route takes', () => {
  const turnOff = { lat: 25.02, lon: b.lon };
  const [main, branch] = [
    [a, b, c],
    [a, b, turnOff],
  ];
  expect(pave([main, main, branch], SHEET)).toEqual([main, [b, turnOff]]);
});

test('a road is drawn as far as it touches the sheet', () => {
  const [beyond, further] = [121.6, 121.7].map((lon) => ({ lat: 25.01, lon }));
  expect(pave([[c, beyond, further]], SHEET)).toEqual([[c, beyond]]);
});
