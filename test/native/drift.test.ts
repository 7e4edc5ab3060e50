import {
  COUNTDOWN_BASIS,
  COUNTDOWN_PHASE,
  countdownContentSchema,
} from '@lailo/contract/reminders';
import * as surfaces from '@lailo/contract/surfaces';
import { WIDGET_METRICS } from '@lailo/mobile/src/features/surfaces/frames/widget-frame.ts';
import { surfaces as words } from '@lailo/mobile/src/i18n/en/surfaces.ts';
import { lightPalette } from '@lailo/mobile/src/theme/palette.ts';
import { expect, test } from 'vitest';
import { membersOf, nativeFiles, readSource, treeOf } from './syntax.ts';

const swiftFiles = nativeFiles.filter((path) => path.endsWith('.swift'));
const trees = swiftFiles.map((path) => treeOf(path));
const swift = swiftFiles.map(readSource).join('\n');
const allOf = (pattern, text) => [...text.matchAll(pattern)].map((match) => match[1]);

/** `pillSchema` is the Swift type `Pill`. */
const PAYLOADS = new Map(
  Object.entries({ ...surfaces, countdownContentSchema }).map(([name, schema]) => [
    schema,
    name[0].toUpperCase() + name.slice(1, -'Schema'.length),
  ]),
);
const ENUMS = new Map([
  [countdownContentSchema.shape.phase, 'CountdownPhase'],
  [countdownContentSchema.shape.basis, 'CountdownBasis'],
]);

function swiftTypeOf(schema) {
  const named = PAYLOADS.get(schema) ?? ENUMS.get(schema);
  if (named) return named;
  if (schema.type === 'optional') return `${swiftTypeOf(schema.unwrap())}?`;
  if (schema.type === 'array') return `[${swiftTypeOf(schema.element)}]`;
  if (schema.type === 'string') return schema.format === 'url' ? 'URL' : 'String';
  if (schema.type === 'number') return schema.isInt ? 'Int' : 'Double';
  if (schema.type === 'boolean') return 'Bool';
  return [...(schema.options ?? schema.values)].every(Number.isInteger) ? 'Int' : 'String';
}

test.each([...PAYLOADS].map(([schema, name]) => [name, schema]))(
  'Swift’s %s has the fields of its schema',
  (name, { shape }) => {
    const expected = Object.entries(shape).map(([field, type]) => [field, swiftTypeOf(type)]);
    const declared = Object.entries(membersOf(name, trees)).map(([field, type]) => [
      field,
      type.replace('TimeInterval', 'Int'),
    ]);
    expect(Object.fromEntries(declared)).toEqual(Object.fromEntries(expected));
  },
);

test.each([
  ['CountdownPhase', COUNTDOWN_PHASE],
  ['CountdownBasis', COUNTDOWN_BASIS],
])('Swift’s %s has the relay’s numbers', (name, numbers) => {
  const cases = Object.entries(membersOf(name, trees)).map(([key, value]) => [key, Number(value)]);
  expect(Object.fromEntries(cases)).toEqual(numbers);
});

test.each([
  ['google-access.ts', 'GoogleAccessModule'],
  ['live-countdown.ts', 'LiveCountdownModule'],
  ['watch-link.ts', 'WatchLinkModule'],
  ['widget-schedule.ts', 'WidgetScheduleModule'],
])('%s declares the name, functions and events of %s', (binding, module) => {
  const declared = readSource(`modules/surfaces/${binding}`);
  const native = readSource(nativeFiles.find((path) => path.includes(module))).replaceAll(
    ', promise: Promise',
    '',
  );
  const signatures = (pattern, text) =>
    [...text.matchAll(pattern)].map(([, name, inputs]) => [name, inputs.split(':').length - 1]);

  expect(allOf(/\bName\("(\w+)"\)/g, native)).toEqual([declared.match(/>\('(\w+)'\)/)[1]]);
  expect(signatures(/AsyncFunction\("(\w+)"\) \{ (.*?)->/g, native)).toEqual(
    signatures(/^ {2}(\w+)\((.*)\): Promise/gm, declared),
  );
  expect(new Set(allOf(/"(on[A-Z]\w+)"/g, native))).toEqual(
    new Set(allOf(/^ {2}(on\w+)\(/gm, declared)),
  );
});

test('the widget is drawn to the measures that its rows are counted by', () => {
  const measures = [...swift.matchAll(/static let (\w+): CGFloat = (\d+)/g)];
  expect(Object.fromEntries(measures.map(([, name, size]) => [name, Number(size)]))).toEqual(
    WIDGET_METRICS,
  );
});

test('Swift names only colours that are in the palette', () => {
  const used = allOf(/(?:Color\(|ink: |fill: )"(\w+)"/g, swift);
  expect(used).toContain('brand');
  expect(used.filter((role) => !(role in lightPalette))).toEqual([]);
});

test('Swift has no words of its own', () => {
  const shown = /(?:Text|Label|navigationTitle|configurationDisplayName|description)\("(.*?)"/g;
  const keys = allOf(shown, swift);
  expect(keys).toContain('widgetName');
  expect(keys.filter((key) => !(key in words.system))).toEqual([]);
});
