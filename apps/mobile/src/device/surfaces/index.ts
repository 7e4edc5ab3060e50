import { Platform } from 'react-native';
import type { CoreServices } from '../../ports/index.ts';
import type { SurfaceServices } from '../../ports/surfaces.ts';

interface PlatformSurfaces {
  createSurfaces(core: CoreServices): SurfaceServices;
  serve(surfaces: SurfaceServices): void;
}

/* eslint-disable @typescript-eslint/no-require-imports -- each links only its own native modules */
function loadPlatform(): PlatformSurfaces {
  return Platform.OS === 'ios' ? require('./ios/index.ts') : require('./android/index.tsx');
}
/* eslint-enable @typescript-eslint/no-require-imports */

export function createSurfaceServices(core: CoreServices): SurfaceServices {
  return loadPlatform().createSurfaces(core);
}

/** Serves what runs while the app isn't open: the Android widget, the Apple Watch and iOS's alerts. */
export function serveSurfacesInBackground(surfaces: SurfaceServices): void {
  loadPlatform().serve(surfaces);
}
