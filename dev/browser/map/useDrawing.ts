import { lineFeatures } from '@lailo/mobile/src/device/map/geojson.ts';
import { blankStyle, labelLayer, shapeLayers } from '@lailo/mobile/src/device/map/layers.ts';
import { useSources } from '@lailo/mobile/src/device/map/useSources.ts';
import type { MapProps } from '@lailo/mobile/src/ports/map.ts';
import { usePalette } from '@lailo/mobile/src/theme/index.ts';
import type { Bundle } from '@lailo/network';
import type { FeatureCollection } from 'geojson';
import type { GeoJSONSource, LayerSpecification, MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { streetLayers } from './street-layers.ts';
import { sheetAround, streetsIn } from './streets.ts';

function useSource(map: MapLibreMap, id: string, data: FeatureCollection): void {
  useEffect(() => {
    const source = map.getSource<GeoJSONSource>(id);
    if (source) void source.setData(data);
    else map.addSource(id, { type: 'geojson', data });
  }, [map, id, data]);
}

function useStreets(map: MapLibreMap, bundle: Bundle): FeatureCollection {
  const [streets, setStreets] = useState(() => lineFeatures());
  useEffect(() => {
    let shown: string | undefined;
    async function load(): Promise<void> {
      const { lat, lng } = map.getCenter();
      const sheet = sheetAround({ lat, lon: lng }, map.getZoom());
      const key = JSON.stringify(sheet);
      if (key === shown) return;
      shown = key;
      const lines = await streetsIn(bundle, sheet);
      if (key === shown) setStreets(lineFeatures(lines));
    }
    void load();
    return map.on('moveend', load).unsubscribe;
  }, [map, bundle]);
  return streets;
}

/** Draws the streets, and over them the same layers as the phone does. */
export function useDrawing(map: MapLibreMap, bundle: Bundle, props: MapProps): void {
  const palette = usePalette();
  const { area, lines, dots, labels } = useSources(props);
  useSource(map, 'streets', useStreets(map, bundle));
  useSource(map, 'area', area);
  useSource(map, 'lines', lines);
  useSource(map, 'dots', dots);
  useSource(map, 'labels', labels);

  useEffect(() => {
    const layers = [
      ...blankStyle(palette).layers,
      ...streetLayers(palette),
      ...shapeLayers(palette),
      labelLayer(palette, props.labelsFromZoom),
    ];
    for (const id of map.getLayersOrder()) map.removeLayer(id);
    for (const layer of layers) map.addLayer(layer as LayerSpecification);
  }, [map, palette, props.labelsFromZoom]);
}
