import type { Palette } from '../../theme/index.ts';

/** Labels have a source of their own: a source draws nothing while it waits for fonts. */
export type SourceId = 'area' | 'lines' | 'dots' | 'labels';

/** A layer in the style format that Mapbox and MapLibre share. */
export interface Layer {
  id: string;
  source: SourceId;
  type: 'fill' | 'line' | 'circle' | 'symbol';
  paint: Record<string, unknown>;
  layout?: Record<string, unknown>;
  filter?: unknown[];
  minzoom?: number;
}

export const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

const OWN_COLOUR = ['get', 'colour'];
const SOLID = ['==', ['get', 'dashed'], false];

function growing(far: number, near: number): unknown[] {
  return ['interpolate', ['linear'], ['zoom'], 10, far, 16, near];
}

export function shapeLayers({ brand, card }: Palette): Layer[] {
  const line = { source: 'lines', type: 'line', layout: ROUND_LINE } as const;
  return [
    {
      id: 'area-fill',
      source: 'area',
      type: 'fill',
      paint: { 'fill-color': brand, 'fill-opacity': 0.07 },
    },
    {
      id: 'area-edge',
      source: 'area',
      type: 'line',
      paint: { 'line-color': brand, 'line-opacity': 0.55, 'line-dasharray': [4, 4] },
    },
    {
      ...line,
      id: 'line-casing',
      filter: SOLID,
      paint: { 'line-color': card, 'line-width': growing(6, 10) },
    },
    {
      ...line,
      id: 'line-solid',
      filter: SOLID,
      paint: { 'line-color': OWN_COLOUR, 'line-width': growing(3.5, 6) },
    },
    {
      ...line,
      id: 'line-dashed',
      filter: ['!', SOLID],
      paint: { 'line-color': OWN_COLOUR, 'line-width': 4, 'line-dasharray': [0.1, 2] },
    },
    {
      id: 'dots',
      source: 'dots',
      type: 'circle',
      paint: {
        'circle-color': card,
        'circle-radius': growing(1.5, 4),
        'circle-stroke-color': OWN_COLOUR,
        'circle-stroke-width': growing(1, 2.5),
      },
    },
  ];
}

export function labelLayer({ text, background }: Palette, minzoom = 0): Layer {
  return {
    id: 'dot-labels',
    source: 'labels',
    type: 'symbol',
    minzoom,
    layout: {
      'text-field': ['get', 'label'],
      'text-size': 12,
      'text-variable-anchor': ['left', 'right'],
      'text-radial-offset': 1.3,
      'text-justify': 'auto',
      'text-padding': 6,
    },
    paint: { 'text-color': text, 'text-halo-color': background, 'text-halo-width': 1.5 },
  };
}

export interface BlankStyle {
  version: 8;
  sources: Record<string, never>;
  layers: [{ id: string; type: 'background'; paint: { 'background-color': string } }];
}

/** Plain ground, which needs no network. */
export function blankStyle({ well }: Palette): BlankStyle {
  return {
    version: 8,
    sources: {},
    layers: [{ id: 'ground', type: 'background', paint: { 'background-color': well } }],
  };
}
