import type { CoreServices } from '@lailo/mobile/src/ports/index.ts';
import type { MapService } from '@lailo/mobile/src/ports/map.ts';
import { setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { createElement } from 'react';
import { BrowserMap } from './BrowserMap.tsx';

export function createBrowserMap({ bundle }: CoreServices): MapService {
  setWorkerUrl('/maplibre-gl-worker.mjs');
  return { View: (props) => createElement(BrowserMap, { ...props, bundle }) };
}
