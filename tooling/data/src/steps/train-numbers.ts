import { TRAIN_NUMBER_DATASETS } from '@lailo/tdx/static';
import { inserter, type Step } from './step.ts';

export const writeTrainNumbers: Step = ({ snapshot, database }) => {
  const insert = inserter(database, 'train_numbers');
  for (const [kind, dataset] of Object.entries(TRAIN_NUMBER_DATASETS)) {
    for (const number of new Set(snapshot.rows<string>(dataset))) insert({ kind, number });
  }
};
