import type { ReactElement } from 'react';
import { Screen } from '../../kit/index.ts';
import type { ScreenProps } from '../../navigation.tsx';
import { PairEnquiry } from './pair/PairEnquiry.tsx';
import { useStations } from './useStations.ts';

export function RailScreen(screen: ScreenProps<'Rail'>): ReactElement {
  const stations = useStations();
  return stations ? <PairEnquiry screen={screen} stations={stations} /> : <Screen />;
}
