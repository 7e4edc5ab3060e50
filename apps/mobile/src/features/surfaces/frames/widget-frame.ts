import type { FrameRow, FrameStop, WidgetFrame } from '@lailo/contract/surfaces';
import { MINUTE, type Instant } from '@lailo/transit';
import { widthInDigits } from '../../../kit/text-width.ts';
import type { Arrivals, Board } from './board.ts';
import { listFrame, MARK_JOINT } from './list-frame.ts';
import { shortenBadge } from './shorten.ts';

export const WIDGET_REFRESH = 15 * MINUTE;
/** By then the system has skipped a refresh. */
export const WIDGET_FRESH_FOR = 20 * MINUTE;

/** In points. Every drawing of a widget keeps to them, or the rows counted here won't fit. */
export const WIDGET_METRICS = {
  padding: 12,
  heading: 18,
  row: 25,
  gap: 6,
  gutter: 16,
  footer: 14,
} as const;

/** The least width for a row with its headsign, or for two stops side by side. */
const WIDE = 250;

/** About how many points a digit takes in small type, and a pill beside its text. */
const DIGIT = 6;
const PILL_PADDING = 12;
const CLOCK_PILL = 52;
const BADGE_DIGITS = { least: 4, most: 15 };

export interface WidgetSize {
  width: number;
  height: number;
}

interface Grid {
  columns: number;
  lines: number;
  rowsPerStop: number;
  compact: boolean;
}

function planGrid(pins: number, { width, height }: WidgetSize): Grid {
  const { padding, heading, row, gap, footer } = WIDGET_METRICS;
  const free = height - 2 * padding - footer;
  const rowsThatFit = (lines: number): number =>
    Math.floor(((free + gap) / lines - gap - heading) / row);

  const columns = width >= WIDE && rowsThatFit(pins) < 2 ? 2 : 1;
  const lines = Math.ceil(pins / columns);
  const rowsPerStop = rowsThatFit(lines);
  if (rowsPerStop > 0) return { columns, lines, rowsPerStop, compact: false };
  const room = Math.max(Math.floor(free / row), 1);
  return { columns, lines: Math.min(lines, room), rowsPerStop: 1, compact: true };
}

/** The time and its marks are never cut, so the route's name gets what they leave. */
function fitRow(row: FrameRow, width: number): FrameRow {
  const time = Math.max(CLOCK_PILL, widthInDigits(row.time.text) * DIGIT + PILL_PADDING);
  const mark = Math.max(...(row.mark ?? '').split('\n').map(widthInDigits)) * DIGIT;
  const digits = Math.floor((width - time - mark - PILL_PADDING) / DIGIT);
  return shortenBadge(row, Math.min(Math.max(digits, BADGE_DIGITS.least), BADGE_DIGITS.most));
}

function narrowed({ side, ...stop }: FrameStop, compact: boolean): FrameStop {
  const rows = stop.rows.map(({ headsign, mark, ...row }) => ({
    ...row,
    ...(mark && { mark: mark.replace(MARK_JOINT, compact ? ' ' : '\n') }),
  }));
  return { ...stop, rows };
}

function fitLine(line: FrameStop[], { width }: WidgetSize, compact: boolean): FrameStop[] {
  const { padding, gutter } = WIDGET_METRICS;
  const each = (width - 2 * padding + gutter) / line.length - gutter;
  return line
    .map((stop) => (width / line.length < WIDE ? narrowed(stop, compact) : stop))
    .map((stop) => ({ ...stop, rows: stop.rows.map((row) => fitRow(row, each)) }));
}

/** As many pins and rows as a widget of that size holds, the rider's first pins first. */
export function widgetFrame(
  board: Board,
  arrivals: Arrivals | undefined,
  size: WidgetSize,
  at: Instant,
): WidgetFrame {
  const grid = planGrid(board.stops.length, size);
  const { stops, ...frame } = listFrame(board, arrivals, {
    at,
    freshFor: WIDGET_FRESH_FOR,
    rowsPerStop: grid.rowsPerStop,
  });
  const lines = Array.from({ length: grid.lines }, (_, index) => {
    const line = stops.slice(index * grid.columns, (index + 1) * grid.columns);
    return fitLine(line, size, grid.compact);
  });
  return { ...frame, compact: grid.compact, lines, url: stops[0]?.url ?? board.url };
}
