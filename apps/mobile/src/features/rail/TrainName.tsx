import { TRAIN_FILTERS, type TrainSummary } from '@lailo/transit/rail';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Caption, Text } from '../../kit/index.ts';
import type { Colour } from '../../theme/index.ts';

function colourOf(train: TrainSummary): Colour {
  if (train.type === 'chuKuang') return 'soon';
  return TRAIN_FILTERS.reserved(train) ? 'arriving' : 'rail';
}

/** The type in its colour, then the number. */
export function TrainName({ train }: { train: TrainSummary }): ReactElement {
  const { t } = useWords();
  return (
    <Text variant="control" colour={colourOf(train)}>
      {t(`rail.types.${train.type}`)}
      <Caption>{`\u2002${train.trainNo}`}</Caption>
    </Text>
  );
}
