import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';
import type { MapProps } from '../../ports/map.ts';
import { areaFeatures, dotFeatures, lineFeatures } from './geojson.ts';
import type { SourceId } from './layers.ts';

/** What each source holds. A collection stays the same object until its own prop changes. */
export function useSources(props: MapProps): Record<SourceId, FeatureCollection> {
  const area = useMemo(() => areaFeatures(props.area), [props.area]);
  const lines = useMemo(() => lineFeatures(props.lines), [props.lines]);
  const dots = useMemo(() => dotFeatures(props.dots), [props.dots]);
  return useMemo(() => ({ area, lines, dots, labels: dots }), [area, lines, dots]);
}
