import { packDeltas } from '@lailo/network';
import { groupBy } from '@lailo/transit';
import { rowOf } from '@lailo/transit/plan';
import { findBarriers } from '../barriers/barriers.ts';
import { inserter, type Step } from './step.ts';

export const writeBarriers: Step = ({ network, database }) => {
  const insert = inserter(database, 'barriers');
  // A crossing would otherwise count as a bridge.
  const overland = network.routes.filter(({ mode }) => mode !== 'ferry');
  const barriers = findBarriers(overland, network.atlas.borders).sort((a, b) => a - b);
  for (const [row, cells] of groupBy(barriers, rowOf)) {
    insert({ grid_row: row, cells: packDeltas(cells) });
  }
};
