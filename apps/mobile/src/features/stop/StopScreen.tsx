import { sidesOfStop } from '@lailo/network/sides';
import { useEffect, type ReactElement } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Screen } from '../../kit/index.ts';
import type { ScreenProps } from '../../navigation.tsx';
import { GoneScreen } from '../arrivals/GoneScreen.tsx';
import { PierDetail } from '../ferry/PierDetail.tsx';
import { StopDetail } from './StopDetail.tsx';

export function StopScreen({ route: { params }, navigation }: ScreenProps<'Stop'>): ReactElement {
  const { t } = useWords();
  const sides = useBundled(sidesOfStop, [params.stopId]);
  const stationId = sides?.[0]?.stop.kind === 'metro' && sides[0].stop.id;
  // A link can name a metro station, which has a screen of its own.
  useEffect(() => {
    if (stationId) navigation.replace('MetroStation', { stationId });
  }, [navigation, stationId]);

  if (!sides || stationId) return <Screen />;
  if (!sides[0]) return <GoneScreen title={t('stop.title')} message={t('stop.gone')} />;
  if (sides[0].stop.kind === 'ferry') return <PierDetail key={params.stopId} {...sides[0]} />;
  return <StopDetail key={params.stopId} tapped={sides[0]} sides={sides} />;
}
