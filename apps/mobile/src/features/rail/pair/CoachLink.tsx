import { widerPair } from '@lailo/network/coach';
import type { RailPair } from '@lailo/transit/rail';
import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import type { ReactElement } from 'react';
import { useBundled } from '../../../hooks/useBundled.ts';
import { useWords } from '../../../i18n/useWords.ts';
import { Button } from '../../../kit/index.ts';
import { useStations } from '../useStations.ts';

/** Leads to the coaches between the two stations' cities, which often run later than trains. */
export function CoachLink({ pair }: { pair: RailPair }): ReactElement | null {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const stations = useStations()?.[pair.kind];
  const [from, to] = [stations?.get(pair.from), stations?.get(pair.to)];
  const cities = useBundled(widerPair, from && to ? [{ from, to }] : null);
  if (!cities) return null;
  return (
    <Button
      look="secondary"
      glyph={Bus}
      label={t('rail.byCoach')}
      onPress={() => navigate('Coach', cities)}
    />
  );
}
