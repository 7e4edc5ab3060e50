import { packDeltas } from '@lailo/network';
import { groupBy } from '@lailo/transit';
import { rowOf } from '@lailo/transit/plan';
import { findBarriers } from '../barriers/barriers.ts';
import { inserter, type Step } from './step.ts';

export const writeBarriers: Step = ({ network, database }) => {
  const insert = inserter(database, 'barriers');
  const barriers = findBarriers(network.routes, network.atlas.borders).sort((a, b) => a - b);
  for (const [row, cells] of groupBy(barriers, rowOf)) {
    insert({ grid_row: row, cells: packDeltas(cells) });
  }
};
