import { arrivalRank, callKey, compareServices, type Eta, type StopService } from '@lailo/transit';
import { useCallback, useState } from 'react';
import { useDevice } from '../../hooks/useDevice.ts';
import type { Live } from '../../hooks/useLive.ts';
import { useVisible } from '../../hooks/useVisible.ts';

interface Ranking {
  ranks: Map<string, number>;
  rankedFrom?: Map<string, Eta>;
  held: boolean;
}

export interface ArrivalOrder {
  sort(services: readonly StopService[]): StopService[];
  /** Refreshes and sorts afresh, for a pull. */
  refresh(): Promise<void>;
}

/**
 * Sorts soonest first, then holds that order so that no row moves under a thumb. It sorts again
 * when the rider pulls to refresh or comes back to the screen.
 */
export function useArrivalOrder(live: Live<Map<string, Eta>>): ArrivalOrder {
  const { clock } = useDevice();
  const visible = useVisible();
  const [ranking, setRanking] = useState<Ranking>({ ranks: new Map(), held: false });
  const { ranks } = ranking;
  // What is there at once is left from an earlier visit, and may be minutes old.
  const [leftOver] = useState(live.data);

  if (live.data && live.data !== ranking.rankedFrom) {
    const fresh = [...live.data].map(([key, eta]) => [key, arrivalRank(eta, clock.now())] as const);
    const kept = ranking.held ? ranks : [];
    const held = live.data !== leftOver;
    setRanking({ ranks: new Map([...fresh, ...kept]), rankedFrom: live.data, held });
  } else if (!visible && ranking.held) {
    setRanking({ ...ranking, held: false });
  }

  return {
    sort: useCallback(
      (services) => [...services].sort(compareServices((service) => ranks.get(callKey(service)))),
      [ranks],
    ),
    async refresh() {
      await live.refresh();
      setRanking((last) => ({ ranks: last.ranks, held: false }));
    },
  };
}
