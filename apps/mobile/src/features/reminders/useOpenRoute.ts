import { useNavigation } from '@react-navigation/native';
import type { Target } from './agent/state.ts';

export function useOpenRoute(): (target: Target) => void {
  const { navigate } = useNavigation();
  return ({ routeId, direction, patternId, stopId, visit }) =>
    navigate('Route', { routeId, direction, patternId, stopId, visit });
}
