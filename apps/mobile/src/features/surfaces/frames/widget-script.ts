// Prebuild bundles this for the iOS widget, which runs it in JavaScriptCore without React Native.
import type { Board } from './board.ts';
import { widgetTimeline } from './widget-timeline.ts';

/**
 * Takes and gives JSON. `answer` is the relay's, and is empty if there was none. A widget that
 * has only one link shows only one stop, so that a tap never opens another.
 */
export function timeline(
  pins: string,
  answer: string,
  width: number,
  height: number,
  now: number,
  oneLink = false,
): string {
  const board: Board = JSON.parse(pins);
  const stops = oneLink ? board.stops.slice(0, 1) : board.stops;
  const etas = answer ? JSON.parse(answer) : undefined;
  return JSON.stringify(widgetTimeline({ ...board, stops }, etas, { width, height }, now));
}
