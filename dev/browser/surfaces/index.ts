import type { CoreServices } from '@lailo/mobile/src/ports/index.ts';
import type { SurfaceServices } from '@lailo/mobile/src/ports/surfaces.ts';

export function createBrowserSurfaceServices(_core: CoreServices): SurfaceServices {
  return {};
}
