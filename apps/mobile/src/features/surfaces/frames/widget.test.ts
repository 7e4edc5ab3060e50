import { widgetTimelineSchema } from '@lailo/contract/surfaces';
import { formatClock, MINUTE } from '@lailo/transit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { boardOf, etaOf, NOW } from '../testing/board.ts';
import { WIDGET_METRICS, widgetFrame } from './widget-frame.ts';
import { timeline } from './widget-script.ts';
import { widgetTimeline } from './widget-timeline.ts';

const SMALL = { width: 158, height: 158 };
const MEDIUM = { width: 338, height: 158 };
const LARGE = { width: 338, height: 354 };
const MANY_ROUTES = Array.from({ length: 30 }, (_, index) => `${index}`);

function play(etas, routes) {
  const planned = widgetTimeline(boardOf('A', routes), etas, MEDIUM, NOW);
  return widgetTimelineSchema.parse(planned).frames.map(({ from, lines, ...frame }) => ({
    ...frame,
    at: formatClock(from * 1000),
    rows: lines[0][0].rows,
    reads: lines[0][0].rows.map(({ badge, time }) => `${badge.text} ${time.text}`).join(', '),
  }));
}

describe('over time', () => {
  it('puts the soonest first, and replaces a bus that has gone with the one after it', () => {
    const etas = [etaOf('307', 120, { following: { seconds: 600 } }), etaOf('18', 300)];
    expect(play(etas, ['18', '307']).map(({ at, reads }) => [at, reads])).toEqual([
      ['08:00', '307 08:02, 18 08:05'],
      ['08:03', '18 08:05, 307 08:10'],
      ['08:06', '307 08:10, 18 —'],
      ['08:11', '18 —, 307 —'],
      ['08:20', '18 —, 307 —'],
    ]);
  });

  it('gives a time of day however near the bus is, since minutes would freeze', () => {
    const readsAsClock = (seconds) => {
      expect(play([etaOf('307', seconds)])[0].reads).toBe(
        `307 ${formatClock(NOW + seconds * 1000)}`,
      );
    };
    fc.assert(fc.property(fc.nat(7200), readsAsClock), { seed: 8, examples: [[0], [59], [180]] });
  });

  it('turns grey once a refresh was missed, and keeps the time of the update', () => {
    const [fresh, stale] = play([etaOf('307', 1500)]);
    expect(fresh).toMatchObject({ stale: false, rows: [{ time: { ink: 'brand' } }] });
    expect(stale).toMatchObject({
      at: '08:20',
      stale: true,
      footer: 'Updated 08:00',
      rows: [{ time: { text: '08:25', ink: 'muted' } }],
    });
  });

  it('greys an estimate that was already old when it was fetched', () => {
    const [first] = play([etaOf('307', 600, { updatedAt: '2027-01-07T07:57:00+08:00' })]);
    expect(first.rows[0].time).toMatchObject({ text: '08:07', ink: 'muted' });
  });

  it('says in words what is scheduled, the last bus or not running', () => {
    const scheduled = { at: '2027-01-07T08:30:00+08:00', estimated: false, last: true };
    const etas = [
      etaOf('1', null, { status: 'noService', reason: 'dayOff' }),
      etaOf('2', null, { status: 'notDeparted', scheduled }),
    ];
    expect(play(etas, ['1', '2'])[0].rows).toMatchObject([
      { mark: 'lastBus · scheduled', time: { text: '08:30' } },
      { time: { text: 'dayOff' } },
    ]);
  });

  it('reloads in 15 minutes, or in 5 after a failed fetch', () => {
    const wait = (etas) => widgetTimeline(boardOf('A'), etas, SMALL, NOW).reloadAt * 1000 - NOW;
    expect([wait([]), wait(undefined)]).toEqual([15 * MINUTE, 5 * MINUTE]);
    expect(play(undefined)).toMatchObject([{ footer: 'No times', reads: '307 —' }]);
  });
});

describe('in each size', () => {
  const frameOf = (pins, size) => widgetFrame(boardOf(pins, MANY_ROUTES), undefined, size, NOW);

  it.each([
    ['A', SMALL, 'A4'],
    ['AB', SMALL, 'A1 / B1'],
    ['ABC', SMALL, 'compact A1 / B1 / C1'],
    ['ABCD', { width: 141, height: 141 }, 'compact A1 / B1 / C1 / D1'],
    ['ABCD', { width: 320, height: 110 }, 'compact A1 B1 / C1 D1'],
    ['A', MEDIUM, 'A4'],
    ['AB', MEDIUM, 'A4 B4'],
    ['ABC', MEDIUM, 'A1 B1 / C1'],
    ['ABCD', MEDIUM, 'A1 B1 / C1 D1'],
    ['ABCD', { width: 292, height: 141 }, 'A1 B1 / C1 D1'],
    ['A', LARGE, 'A11'],
    ['ABCD', LARGE, 'A2 / B2 / C2 / D2'],
  ])('lays %s out in %o as %s', (pins, size, expected) => {
    const frame = frameOf(pins, size);
    const lines = frame.lines.map((line) =>
      line.map(({ name, rows }) => name + rows.length).join(' '),
    );
    expect((frame.compact ? 'compact ' : '') + lines.join(' / ')).toBe(expected);
  });

  it('never holds more than fits, however Android’s is resized', () => {
    const { padding, heading, row, gap, footer } = WIDGET_METRICS;
    const side = fc.integer({ min: 110, max: 700 });
    const fits = (pins, width, height) => {
      const { lines, compact } = frameOf('ABCD'.slice(0, pins), { width, height });
      const rows = lines.reduce((sum, [stop]) => sum + stop.rows.length * row, 0);
      const headings = compact ? 0 : lines.length * (heading + gap) - gap;
      expect(lines[0][0].rows.length).toBeGreaterThan(0);
      expect(rows + headings + footer + 2 * padding).toBeLessThanOrEqual(height);
    };
    fc.assert(fc.property(fc.integer({ min: 1, max: 4 }), side, side, fits), { seed: 8 });
  });

  it('opens the first stop when tapped beside the stops', () => {
    expect(frameOf('AB', LARGE).url).toBe('lailo://stop/A');
  });

  it('shows only the stop that it opens where the system allows one link', () => {
    const { frames } = JSON.parse(
      timeline(JSON.stringify(boardOf('ABC')), '', 158, 158, NOW, true),
    );
    expect(frames).toMatchObject([{ url: 'lailo://stop/A', lines: [[{ name: 'A' }]] }]);
  });

  it('shortens the route, and neither the time nor its marks, where a row is narrow', () => {
    const route = '內科通勤專車16';
    const scheduled = { at: '2027-01-07T08:30:00+08:00', estimated: false, last: true };
    const etas = [etaOf(route, null, { status: 'notDeparted', scheduled })];
    const [narrow, wide] = [SMALL, MEDIUM].map(
      (size) =>
        widgetFrame(boardOf('A', [route]), { etas, fetchedAt: NOW }, size, NOW).lines[0][0].rows[0],
    );
    expect(narrow).toMatchObject({
      badge: { text: '內…16' },
      mark: 'lastBus\nscheduled',
      time: { text: '08:30' },
    });
    expect(wide.badge.text).toBe(route);
  });

  it('says how to add a pin when there is none', () => {
    expect(frameOf('', MEDIUM)).toMatchObject({ notice: 'Pin a stop', lines: [] });
  });
});
