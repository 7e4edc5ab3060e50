import { LANGUAGES } from '@lailo/transit';
import { describe, expect, it } from 'vitest';
import {
  NOTICE_TEXT,
  locArgs,
  localizableStrings,
  noticeOf,
  noticeTemplates,
  wordNotice,
} from './index.ts';

const names = { route: { zh: '紅5', en: 'R5' }, stop: { zh: '陽明山', en: 'Yangmingshan' } };
const FIRED = { state: 'fired', minutes: 4, stops: 2, basis: 'live', lastBus: false };
const english = (subject, outcome) => wordNotice(noticeOf({ ...names, ...subject }, outcome), 'en');

describe('noticeOf', () => {
  it.each([
    [{ type: 'board' }, {}, 'R5 arrives in 4 min'],
    [{ type: 'board' }, { minutes: 0 }, 'R5 is arriving'],
    [{ type: 'board' }, { lastBus: true }, 'Last bus: R5 arrives in 4 min'],
    [{ type: 'board', mode: 'ferry' }, {}, 'R5 sails in about 4 min'],
    [{ type: 'board', mode: 'ferry' }, { minutes: 0 }, 'R5 is about to sail'],
    [{ type: 'alight' }, {}, '2 stops to Yangmingshan'],
    [{ type: 'alight' }, { stops: 1 }, 'Yangmingshan is the next stop'],
    [{ type: 'alight' }, { stops: -1, minutes: 0 }, 'The bus has passed Yangmingshan'],
    [{ type: 'alight' }, { stops: null }, 'About 4 min to Yangmingshan'],
    [{ type: 'alight', leadMin: 10 }, { minutes: 10 }, 'About 10 min to Yangmingshan'],
  ])('heads %j %j', (subject, details, title) => {
    expect(english(subject, { ...FIRED, ...details }).title).toBe(title);
  });

  it.each(['board', 'alight'])('says when a time to %s is not live', (type) => {
    expect(english({ type }, { ...FIRED, basis: 'lost' }).body).toContain('Live data was lost');
    expect(english({ type }, { ...FIRED, basis: 'scheduled' }).body).toContain('timetable');
  });

  it("calls a ferry's time an estimate, since it has no timetable", () => {
    const { body } = english({ type: 'board', mode: 'ferry' }, { ...FIRED, basis: 'scheduled' });
    expect(body).toContain('This is an estimate');
  });

  it('is silent when the bus has passed or time has run out, and speaks when it leaves its trip', () => {
    const told = (reason) => !!noticeOf({ ...names, type: 'alight' }, { state: 'expired', reason });
    expect(['passed', 'timeout', 'turned', 'offDuty'].filter(told)).toEqual(['turned', 'offDuty']);
  });
});

/** As CFString.c does it: arguments go, in order, to the positions that the string names. */
function formatAsIos(format, args) {
  const specifier = /%(\d)\$@/g;
  const named = [...new Set([...format.matchAll(specifier)].map(([, at]) => at))].sort();
  return format.replace(specifier, (_, at) => args[named.indexOf(at)]);
}

describe.each(Object.keys(NOTICE_TEXT))('%s on iOS', (key) => {
  const values = { ...names, count: { zh: '4', en: '4' } };
  const args = locArgs(key, values);
  const own = (values, language) => wordNotice({ title: key, body: key, values }, language).title;

  it.each(LANGUAGES)("reads as the app's own notification in %s", (language) => {
    const pushed = noticeTemplates(language)[key].replace(/\{(\d)\}/g, (_, index) => args[index]);
    expect(pushed).toBe(own(values, language));
  });

  it.each(LANGUAGES)('has Chinese names in %s where the extension did not run', (language) => {
    const chinese = Object.entries(values).map(([slot, { zh }]) => [slot, { zh, en: zh }]);
    const pushed = formatAsIos(localizableStrings(language)[key], args);
    expect(pushed).toBe(own(Object.fromEntries(chinese), language));
  });
});
