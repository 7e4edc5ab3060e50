import { BOARDINGS } from '@lailo/transit';
import { expect, test } from 'vitest';
import { stopServiceRows } from './stop-services.ts';

const pattern = (key, direction, stopKeys, boarding = 'both') => ({
  key,
  direction,
  stopKeys,
  calls: stopKeys.map((stopKey) => ({ pole: { id: `${key}-${stopKey}` }, boarding })),
});

const rowsAt = (stopKey, ...patterns) =>
  stopServiceRows(patterns).filter((row) => row.stop_key === stopKey);

test('variants share a row, which terminates only where all of them end', () => {
  const patterns = [pattern(1, 0, [7, 8]), pattern(2, 0, [6, 7, 8, 9]), pattern(3, 1, [9, 8])];
  expect(rowsAt(8, ...patterns)).toMatchObject([
    { pattern_key: 1, call_order: 2, pole_id: '1-8', terminates: 0 },
    { pattern_key: 3, terminates: 1 },
  ]);
});

test('a stop is alight-only only if it is so on every variant', () => {
  const boardingWith = (other) => {
    const [row] = rowsAt(7, pattern(1, 0, [7, 8], 'alightOnly'), pattern(2, 0, [7, 8], other));
    return BOARDINGS[row.boarding];
  };
  expect(['alightOnly', 'boardOnly'].map(boardingWith)).toEqual(['alightOnly', 'both']);
});
