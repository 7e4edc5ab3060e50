import { findRailOffers } from '@lailo/network/coach';
import type { CoachPair } from '@lailo/transit/coach';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Button } from '../../kit/index.ts';
import { MODE_GLYPHS } from '../places/mode-glyphs.ts';

interface RailLinksProps {
  pair: CoachPair;
  /** Names only the railway. */
  brief?: boolean;
}

/** A button for each railway that makes the same journey. */
export function RailLinks({ pair, brief = false }: RailLinksProps): ReactElement[] {
  const { t, say } = useWords();
  const { navigate } = useNavigation();
  return (useBundled(findRailOffers, [pair]) ?? []).map(({ kind, from, to }) => {
    const railway = t(`common.modes.${kind}`);
    const offer = t('coach.byRail', { railway, from: say(from.name), to: say(to.name) });
    return (
      <Button
        key={kind}
        look="quiet"
        glyph={MODE_GLYPHS[kind]}
        label={brief ? t('coach.orByRail', { railway }) : offer}
        aria-label={offer}
        onPress={() => navigate('Rail', { kind, from: from.id, to: to.id })}
      />
    );
  });
}
