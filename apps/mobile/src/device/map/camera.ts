import type { CameraStop } from '@rnmapbox/maps';
import type { MapCamera } from '../../ports/map.ts';
import { toPosition } from './geojson.ts';

/** Points kept clear around bounds, so that markers on their edge show whole. */
export const BOUNDS_MARGIN = 28;
export const GLIDE_MS = 400;
/** For a first camera that names no zoom. */
export const STREET_ZOOM = 15;

export function cameraStop(camera: MapCamera, top: number, bottom: number): CameraStop {
  const margin = 'bounds' in camera ? BOUNDS_MARGIN : 0;
  const padding = {
    paddingTop: top + margin,
    paddingBottom: bottom + margin,
    paddingLeft: margin,
    paddingRight: margin,
  };
  if ('bounds' in camera) {
    const { north, east, south, west } = camera.bounds;
    return { bounds: { ne: [east, north], sw: [west, south] }, padding };
  }
  return {
    centerCoordinate: toPosition(camera.centre),
    padding,
    ...(camera.zoom !== undefined && { zoomLevel: camera.zoom }),
  };
}
