import { BOARDINGS, groupBy, type Direction } from '@lailo/transit';
import type { CallDraft } from '../drafts.ts';
import type { Row } from './step.ts';

export interface WrittenPattern {
  key: number;
  direction: Direction;
  calls: CallDraft[];
  stopKeys: number[];
}

/** One route's rows of `stop_services`. Of the patterns that share a visit, the first names it. */
export function stopServiceRows(patterns: readonly WrittenPattern[]): Row[] {
  const visits = patterns.flatMap((pattern) =>
    pattern.stopKeys.map((stopKey, index, stopKeys) => ({
      ...pattern.calls[index]!,
      pattern,
      stopKey,
      order: index + 1,
      visit: stopKeys.filter((key, at) => key === stopKey && at <= index).length,
    })),
  );
  const shared = groupBy(
    visits,
    (each) => `${each.pattern.direction} ${each.stopKey} ${each.visit}`,
  );
  return [...shared.values()].map((same) => {
    const [{ pattern, stopKey, order, visit, pole, boarding }] = same;
    const agreed = same.every((each) => each.boarding === boarding);
    return {
      stop_key: stopKey,
      pattern_key: pattern.key,
      call_order: order,
      visit,
      boarding: BOARDINGS.indexOf(agreed ? boarding : 'both'),
      terminates: Number(same.every((each) => each.order === each.pattern.calls.length)),
      pole_id: pole.id,
    };
  });
}
