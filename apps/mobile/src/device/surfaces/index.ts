import type { CoreServices, Device } from '../../ports/index.ts';
import type { SurfaceServices } from '../../ports/surfaces.ts';

export function createSurfaceServices(_core: CoreServices): SurfaceServices {
  return {};
}

export function serveSurfacesInBackground(_device: Device): void {}
