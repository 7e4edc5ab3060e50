import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readJsonPieces } from './json-pieces.ts';

async function piecesOf(text, size) {
  const bytes = Buffer.from(text);
  async function* chunks() {
    for (let from = 0; from < bytes.length; from += size) yield bytes.subarray(from, from + size);
  }
  const pieces = [];
  await readJsonPieces(chunks(), (piece) => pieces.push(piece));
  return pieces;
}

const punctuation = fc.string({ unit: fc.constantFrom(...'"\\,[]{}站') });

it('reads any list as JSON.parse does, however it is cut', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(fc.jsonValue(), punctuation, fc.dictionary(punctuation, punctuation))),
      fc.integer({ min: 1, max: 40 }),
      fc.constantFrom(0, 2),
      async (list, size, indent) => {
        const text = JSON.stringify(list, null, indent);
        expect((await piecesOf(text, size)).flat()).toEqual(JSON.parse(text));
      },
    ),
    { seed: 1 },
  ));

it('gives items as they arrive', async () => {
  expect(await piecesOf('[1,2,3]', 5)).toEqual([[1, 2], [3]]);
});

it('leaves an envelope whole', async () => {
  expect(await piecesOf('{"Count":2,"Items":[1,2]}', 3)).toEqual([{ Count: 2, Items: [1, 2] }]);
});

it.each(['', '[1,2,3', '[1,2,', '[{"a":1},{"a', '[1,2][3,4]', '<html>'])('refuses %o', (text) =>
  expect(piecesOf(text, 2)).rejects.toThrow(SyntaxError),
);
