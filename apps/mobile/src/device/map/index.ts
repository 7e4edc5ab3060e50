import type { MapService } from '../../ports/map.ts';

export function createMap(): MapService {
  return { View: () => null };
}
