import type { FrameStop, WidgetFrame } from '@lailo/contract/surfaces';
import { MINUTE, type Instant } from '@lailo/transit';
import type { Arrivals, Board } from './board.ts';
import { listFrame } from './list-frame.ts';

export const WIDGET_REFRESH = 15 * MINUTE;
/** By then the system has skipped a refresh. */
export const WIDGET_FRESH_FOR = 20 * MINUTE;

/** In points. Every drawing of a widget keeps to them, or the rows counted here won't fit. */
export const WIDGET_METRICS = { padding: 12, heading: 18, row: 25, gap: 6, footer: 14 } as const;

/** The least width for a row with its headsign, or for two stops side by side. */
const WIDE = 250;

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

function narrowed({ side, ...stop }: FrameStop): FrameStop {
  return { ...stop, rows: stop.rows.map(({ headsign, ...row }) => row) };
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
    return size.width / line.length < WIDE ? line.map(narrowed) : line;
  });
  const [first, second] = lines.flat();
  return { ...frame, compact: grid.compact, lines, url: first && !second ? first.url : board.url };
}
