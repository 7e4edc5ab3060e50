import { TRAIN_FILTERS, type TrainSummary, type Whereabouts } from '@lailo/transit/rail';
import type { Words } from '../../../i18n/useWords.ts';
import { marks, type Mark } from '../wording.ts';

export function featureMarks({ t }: Words, train: TrainSummary): Mark[] {
  const cards: Mark = TRAIN_FILTERS.cards(train)
    ? { label: t('rail.filters.cards'), tone: 'brand' }
    : { label: t('rail.noCards'), tone: 'soon' };
  return marks(
    train.chartered && { label: t('rail.chartered'), tone: 'soon' },
    train.kind === 'tra' && train.type !== 'other' && cards,
    ...train.facilities.map((name): Mark => ({
      label: t(`rail.facilities.${name}`),
      tone: 'plain',
    })),
  );
}

/** `names` are those of the train's calls. */
export function wordWhereabouts(
  { t }: Words,
  { stage, position }: Whereabouts,
  names: string[],
): string {
  if (stage !== 'running') return t(`rail.train.stages.${stage}`);
  const station = names[Math.ceil(position)];
  return t(Number.isInteger(position) ? 'rail.train.at' : 'rail.train.heading', { station });
}
