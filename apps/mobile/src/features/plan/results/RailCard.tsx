import { findRailways } from '@lailo/network/plan';
import type { LatLon } from '@lailo/transit';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBundled } from '../../../hooks/useBundled.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { Card, Icon, Row } from '../../../kit/index.ts';
import { glyphOfEnd } from '../form/glyphs.ts';

/** Trains are not planned, so a long trip points to their timetables. */
export function RailCard(ends: { from: LatLon; to: LatLon }): ReactElement | null {
  const { t, say } = useWords();
  const { navigate } = useNavigation();
  const offers = useBundled(findRailways, [ends.from, ends.to], { keepPrevious: true });
  if (!offers?.length) return null;
  return (
    <Card>
      {offers.map(({ kind, from, to }) => (
        <Row
          key={kind}
          leading={<Icon glyph={glyphOfEnd(from)} colour="rail" />}
          strong
          title={t(`plan.byRail.${kind}`)}
          caption={t('pairs.between', { from: say(from.name), to: say(to.name) })}
          onPress={() => navigate('Rail', { kind, from: from.id, to: to.id })}
        />
      ))}
    </Card>
  );
}
