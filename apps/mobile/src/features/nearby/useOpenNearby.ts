import type { LatLon } from '@lailo/transit';
import { useNavigation } from '@react-navigation/native';

export interface NamedPoint extends LatLon {
  name: string;
}

/** Opens the Nearby tab on a place instead of on the rider. */
export function useOpenNearby(): (place: NamedPoint) => void {
  const { navigate } = useNavigation();
  return ({ name, lat, lon }) =>
    navigate('Tabs', { screen: 'Nearby', params: { place: { name, lat, lon } } }, { pop: true });
}
