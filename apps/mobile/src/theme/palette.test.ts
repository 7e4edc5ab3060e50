import { expect, test } from 'vitest';
import { colourOfRoute, contrast, inkOn, NAMED_COLOURS } from './line-colours.ts';
import { darkPalette, lightPalette, tones } from './palette.ts';

const inks = ['text', 'muted', 'brand', 'arriving', 'rail'];
const pairs = [
  ...Object.values(tones),
  { ink: 'text', fill: 'raised' },
  ...inks.flatMap((ink) => ['background', 'card'].map((fill) => ({ ink, fill }))),
];

test('measures black on white as 21 to 1', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test.each(pairs)('$ink can be read on $fill in both themes', ({ ink, fill }) => {
  for (const palette of [lightPalette, darkPalette]) {
    expect(contrast(palette[ink], palette[fill])).toBeGreaterThanOrEqual(4.5);
  }
});

test.each(Object.values(NAMED_COLOURS))('a badge of %s can be read', (fill) => {
  expect(contrast(inkOn(fill), fill)).toBeGreaterThanOrEqual(4.5);
});

test('colours routes that are named after a colour, but not after a place', () => {
  const colourOf = (zh) => colourOfRoute({ line: null, name: { zh, en: zh } });
  expect(['紅30', '綠幹線', '紅樹林線'].map(colourOf)).toEqual([
    NAMED_COLOURS.紅,
    NAMED_COLOURS.綠,
    undefined,
  ]);
});
