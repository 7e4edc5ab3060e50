import type { CoreServices } from '@lailo/mobile/src/ports/index.ts';
import type { MapService } from '@lailo/mobile/src/ports/map.ts';

export function createBrowserMap(_core: CoreServices): MapService {
  return { View: () => null };
}
