import { packDeltas } from '@lailo/network';
import { groupBy } from '@lailo/transit';
import { rowOf } from '@lailo/transit/plan';
import { findBarriers } from '../barriers/barriers.ts';
import { channelOf } from '../barriers/channels.ts';
import { inserter, type Step } from './step.ts';

export const writeBarriers: Step = ({ network, database }) => {
  const insert = inserter(database, 'barriers');
  // A crossing would otherwise count as a bridge.
  const overland = network.routes.filter(({ mode }) => mode !== 'ferry');
  const inferred = new Set(findBarriers(overland, network.atlas.borders));
  const channels = network.routes.flatMap((route) =>
    route.mode === 'ferry' ? channelOf(route, inferred) : [],
  );
  const barriers = [...new Set([...inferred, ...channels])].sort((a, b) => a - b);
  for (const [row, cells] of groupBy(barriers, rowOf)) {
    insert({ grid_row: row, cells: packDeltas(cells) });
  }
};
