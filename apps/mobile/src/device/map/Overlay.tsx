import { ShapeSource, Style } from '@rnmapbox/maps';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import type { MapProps } from '../../ports/map.ts';
import { TOUCH_SIZE, usePalette } from '../../theme/index.ts';
import { touchedDot } from './geojson.ts';
import { labelLayer, shapeLayers } from './layers.ts';
import { useSources } from './useSources.ts';

type StyleJson = ComponentProps<typeof Style>['json'];

/** Android takes a hitbox in pixels, and iOS in points. */
const THUMB_SIZE = TOUCH_SIZE * (Platform.OS === 'android' ? PixelRatio.get() : 1);
const THUMB = { width: THUMB_SIZE, height: THUMB_SIZE };

/** Our own drawing on Mapbox's. Labels need the fonts that come with its streets. */
export function Overlay({ labelled, ...props }: MapProps & { labelled: boolean }): ReactElement {
  const { labelsFromZoom, onDotPress } = props;
  const palette = usePalette();
  const { dots, ...untouchable } = useSources(props);
  const style = useMemo(() => {
    const labels = labelled ? [labelLayer(palette, labelsFromZoom)] : [];
    // Its type demands a source-layer, which GeoJSON sources don't have.
    return { layers: [...shapeLayers(palette), ...labels] } as unknown as StyleJson;
  }, [palette, labelled, labelsFromZoom]);

  return (
    <>
      {Object.entries(untouchable).map(([id, shape]) => (
        <ShapeSource key={id} id={id} shape={shape} />
      ))}
      <ShapeSource
        id="dots"
        shape={dots}
        hitbox={THUMB}
        onPress={({ features, coordinates: { latitude, longitude } }) => {
          const id = touchedDot(features, { lat: latitude, lon: longitude });
          if (id !== undefined) onDotPress?.(id);
        }}
      />
      <Style json={style} />
    </>
  );
}
