import type { CoreServices } from '@lailo/mobile/src/ports/index.ts';
import type { MapService } from '@lailo/mobile/src/ports/map.ts';
import { prewarm, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { createElement } from 'react';
import { BrowserMap } from './BrowserMap.tsx';

export function createBrowserMap({ bundle }: CoreServices): MapService {
  setWorkerUrl('/maplibre-gl-worker.mjs');
  // Fetches the worker now, so that the first map can open offline.
  prewarm();
  return { View: (props) => createElement(BrowserMap, { ...props, bundle }) };
}
