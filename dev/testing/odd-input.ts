import fc from 'fast-check';

/** Text that is empty, broken or too long, or that means something to a parser. */
export const AWKWARD_TEXTS = [
  ...['', ' ', '\0', '\ud842', '３０７', '臺北', 'x'.repeat(1500)],
  ...String.raw`1e999 a,b King's 100% [a- \ <b> {{text}} $& constructor __proto__`.split(' '),
];

export const oddText = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...AWKWARD_TEXTS));

const oddNumber = fc.constantFrom(-1, 0, 1, 0.5, 90, 2 ** 31, Number.MAX_SAFE_INTEGER, -1e308);
const oddTime = fc.constantFrom('0000-01-01T00:00:00Z', '9999-12-31T23:59:59+08:00');

/** Mostly of the value's own type, since a schema refuses the rest at once. */
function insteadOf(value) {
  if (typeof value === 'string') return /^\d{4}-.*T/.test(value) ? oddTime : oddText;
  if (typeof value === 'number') return oddNumber;
  if (typeof value === 'boolean') return fc.constant(!value);
  if (Array.isArray(value)) return fc.constantFrom([], [...value, ...value]);
  return fc.jsonValue({ maxDepth: 1 });
}

function changesTo(value) {
  const parts = value && typeof value === 'object' ? Object.entries(value) : [];
  const withPart = (key, part) => Object.assign(structuredClone(value), { [key]: part });
  return [
    insteadOf(value),
    ...parts.flatMap(([key, part]) =>
      changesTo(part).map((change) => change.map((changed) => withPart(key, changed))),
    ),
  ];
}

/** Copies of a JSON value with any one part, however deep, replaced by something odd. */
export function damaged(value) {
  return fc.oneof(...changesTo(value));
}
