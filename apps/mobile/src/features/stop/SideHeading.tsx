import type { Side } from '@lailo/network/sides';
import { countRoutes } from '@lailo/transit/nearby';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWords, type Words } from '../../i18n/useWords.ts';
import { Caption, Inline, Leader, Text, useLargeText } from '../../kit/index.ts';
import { gap } from '../../theme/index.ts';
import { FavouriteStopButton } from '../favourites/FavouriteButtons.tsx';

/** 往東・24 條路線 */
export function wordSide({ t, dotted }: Words, { stop, services }: Side): string {
  const count = countRoutes(services);
  return dotted(stop.heading && t(`common.headings.${stop.heading}`), t('stop.routes', { count }));
}

export function SideHeading({ side }: { side: Side }): ReactElement {
  const words = useWords();
  return (
    <Inline style={styles.heading}>
      <Inline grow wrap={useLargeText()}>
        <Text role="heading" aria-level={2} variant="control">
          {wordSide(words, side)}
        </Text>
        <Leader />
        <Caption>{words.t('stop.away', { distance: words.distance(side.metres) })}</Caption>
      </Inline>
      <FavouriteStopButton stop={side.stop} subject={wordSide(words, side)} />
    </Inline>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: gap.md, paddingLeft: gap.xs } });
