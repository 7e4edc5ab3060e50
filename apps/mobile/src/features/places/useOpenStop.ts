import type { Station, Stop } from '@lailo/transit';
import { useNavigation } from '@react-navigation/native';

/** Opens the screen of a bus stop, a pier, a metro station or a railway station. */
export function useOpenStop(): (stop: Stop | Station) => void {
  const { navigate } = useNavigation();
  return ({ kind, id }) => {
    if (kind === 'bus' || kind === 'ferry') navigate('Stop', { stopId: id });
    else if (kind === 'metro') navigate('MetroStation', { stationId: id });
    else navigate('RailStation', { kind, stationId: id });
  };
}
