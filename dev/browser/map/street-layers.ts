import { ROUND_LINE } from '@lailo/mobile/src/device/map/layers.ts';
import { darkPalette, type Palette } from '@lailo/mobile/src/theme/index.ts';
import type { ExpressionSpecification, LineLayerSpecification } from 'maplibre-gl';

const IS_ROAD: ExpressionSpecification = ['==', ['get', 'colour'], ''];

function roadWidth(kerb: number): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.7], ['zoom'], 8, 0.8, 14, 5 + kerb, 18, 44 + kerb];
}

export function streetLayers(palette: Palette): LineLayerSpecification[] {
  const [kerb, road] =
    palette === darkPalette ? [palette.card, '#3E4B45'] : [palette.rule, palette.card];
  const street = { type: 'line', source: 'streets', layout: ROUND_LINE } as const;
  return [
    {
      ...street,
      id: 'kerbs',
      filter: IS_ROAD,
      paint: { 'line-color': kerb, 'line-width': roadWidth(1.5) },
    },
    {
      ...street,
      id: 'roads',
      filter: IS_ROAD,
      paint: { 'line-color': road, 'line-width': roadWidth(0) },
    },
    {
      ...street,
      id: 'metro',
      filter: ['!', IS_ROAD],
      paint: { 'line-color': ['get', 'colour'], 'line-width': 2, 'line-opacity': 0.3 },
    },
  ];
}
