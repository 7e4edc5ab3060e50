// Prebuild bundles this for the iOS widget, which runs it in JavaScriptCore without React Native.
import { widgetTimeline } from './widget-timeline.ts';

/** Takes and gives JSON. `answer` is the relay's, and is empty if there was none. */
export function timeline(
  board: string,
  answer: string,
  width: number,
  height: number,
  now: number,
): string {
  const etas = answer ? JSON.parse(answer) : undefined;
  return JSON.stringify(widgetTimeline(JSON.parse(board), etas, { width, height }, now));
}
