import type { WidgetTimeline } from '@lailo/contract/surfaces';
import { epochSeconds, HOUR, MINUTE, uniqueBy, type Eta, type Instant } from '@lailo/transit';
import type { Board } from './board.ts';
import { WIDGET_FRESH_FOR, WIDGET_REFRESH, widgetFrame, type WidgetSize } from './widget-frame.ts';

const RETRY = 5 * MINUTE;

/** Every minute while the times are fresh, then a few more in case no refresh comes. */
const STEPS = [
  ...Array.from({ length: WIDGET_FRESH_FOR / MINUTE + 1 }, (_, minutes) => minutes * MINUTE),
  ...[0.5, 1, 2, 6].map((hours) => hours * HOUR),
];

/** Frames for iOS to step through by itself, so that buses drop off the widget as they leave. */
export function widgetTimeline(
  board: Board,
  etas: Eta[] | undefined,
  size: WidgetSize,
  now: Instant,
): WidgetTimeline {
  const arrivals = etas && { etas, fetchedAt: now };
  const frames = STEPS.map((step) => widgetFrame(board, arrivals, size, now + step));
  const failed = !etas && board.stops.length > 0;
  return {
    frames: uniqueBy(frames, ({ from, ...look }) => JSON.stringify(look)),
    reloadAt: epochSeconds(now + (failed ? RETRY : WIDGET_REFRESH)),
  };
}
