import { sidesOfStop } from '@lailo/network/sides';
import type { ReactElement } from 'react';
import { useBundled } from '../../hooks/useBundled.ts';
import { useWords } from '../../i18n/useWords.ts';
import { Screen } from '../../kit/index.ts';
import type { ScreenProps } from '../../navigation.tsx';
import { GoneScreen } from '../arrivals/GoneScreen.tsx';
import { StopDetail } from './StopDetail.tsx';

export function StopScreen({ route: { params } }: ScreenProps<'Stop'>): ReactElement {
  const { t } = useWords();
  const sides = useBundled(sidesOfStop, [params.stopId]);
  if (!sides) return <Screen />;
  if (!sides[0]) return <GoneScreen title={t('stop.title')} message={t('stop.gone')} />;
  return <StopDetail key={params.stopId} tapped={sides[0]} sides={sides} />;
}
