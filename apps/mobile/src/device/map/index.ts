import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { createElement } from 'react';
import type { MapService } from '../../ports/map.ts';
import { MapboxMap } from './MapboxMap.tsx';

/** Android refuses to make even a blank map while the token is empty. */
const NO_TOKEN = 'pk.none';

export function createMap(token = process.env.EXPO_PUBLIC_MAPBOX_TOKEN): MapService {
  // In this order: Android makes a map in order to switch telemetry off.
  void setAccessToken(token || NO_TOKEN);
  setTelemetryEnabled(false);
  return { View: (props) => createElement(MapboxMap, { ...props, hasToken: !!token }) };
}
