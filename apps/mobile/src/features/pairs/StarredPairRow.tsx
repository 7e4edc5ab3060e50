import type { ReactElement, ReactNode } from 'react';
import { useWords } from '../../i18n/useWords.ts';
import { Icon, Row, Text, useLargeText, type Glyph } from '../../kit/index.ts';
import { PairStar, type PairStarProps } from './PairStar.tsx';

interface StarredPairRowProps<Pair> extends PairStarProps<Pair> {
  glyph: Glyph;
  from: string;
  to: string;
  /** What leaves next, or why nothing does. */
  caption: string;
  /** `HH:mm` of the next departure. */
  departure: string | undefined;
  tags?: ReactNode;
  onPress(): void;
}

/** A starred pair with its next departure, for the Favourites tab. */
export function StarredPairRow<Pair>({
  store,
  pair,
  glyph,
  from,
  to,
  departure,
  ...row
}: StarredPairRowProps<Pair>): ReactElement {
  const { t } = useWords();
  return (
    <Row
      {...row}
      strong
      stacked={useLargeText()}
      title={t('pairs.between', { from, to })}
      leading={<Icon glyph={glyph} colour="brand" />}
      trailing={
        <Text variant="time" colour={departure ? 'text' : 'muted'}>
          {departure ?? '—'}
        </Text>
      }
      action={<PairStar store={store} pair={pair} />}
    />
  );
}
