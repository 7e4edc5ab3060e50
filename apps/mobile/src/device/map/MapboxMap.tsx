import { Camera, CameraGestureObserver, MapView, MarkerView, type MapState } from '@rnmapbox/maps';
import { useEffect, useMemo, useRef, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useWords } from '../../i18n/useWords.ts';
import type { MapProps } from '../../ports/map.ts';
import { gap, usePalette } from '../../theme/index.ts';
import { cameraStop, GLIDE_MS, STREET_ZOOM } from './camera.ts';
import { fromPosition, toPosition } from './geojson.ts';
import { blankStyle } from './layers.ts';
import { Overlay } from './Overlay.tsx';
import { useStreetStyle } from './useStreetStyle.ts';

const ANCHORS = { centre: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

export function MapboxMap({ hasToken, ...props }: MapProps & { hasToken: boolean }): ReactElement {
  const { camera, inset: { top = 0, bottom = 0 } = {} } = props;
  const palette = usePalette();
  const { language } = useWords();
  const streets = useStreetStyle(hasToken);
  const animationDuration = useReducedMotion() ? 0 : GLIDE_MS;
  const lens = useRef<ComponentRef<typeof Camera>>(null);
  const draggedTo = useRef<MapState['properties']>(undefined);
  const stop = useMemo(() => cameraStop(camera, top, bottom), [camera, top, bottom]);

  useEffect(() => {
    // The map is never pulled from under a finger.
    if (draggedTo.current) return;
    lens.current?.setCamera({ ...stop, animationMode: 'easeTo', animationDuration });
  }, [stop, animationDuration]);

  function noteCamera({ gestures, properties }: MapState): void {
    if (gestures.isGestureActive || draggedTo.current) draggedTo.current = properties;
  }

  function reportMove(): void {
    const rest = draggedTo.current;
    draggedTo.current = undefined;
    if (rest) props.onMoved?.(fromPosition(rest.center), rest.zoom);
  }

  return (
    <MapView
      accessibilityLabel={props.label}
      style={StyleSheet.absoluteFill}
      {...(streets.url
        ? { styleURL: streets.url }
        : { styleJSON: JSON.stringify(blankStyle(palette)) })}
      // Even without streets, since Android throws when this prop is taken away.
      localizeLabels={{ locale: language }}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: gap.sm, bottom: bottom + gap.sm }}
      attributionPosition={{ left: 96, bottom: bottom + gap.sm }}
      onCameraChanged={noteCamera}
      onDidFinishLoadingStyle={streets.onLoaded}
      onMapLoadingError={streets.onError}
    >
      <Camera
        ref={lens}
        defaultSettings={'bounds' in camera ? stop : { zoomLevel: STREET_ZOOM, ...stop }}
      />
      {/* Unlike onMapIdle, this doesn't wait for tiles. */}
      <CameraGestureObserver quietPeriodMs={100} onMapSteady={reportMove} />
      <Overlay {...props} labelled={!!streets.url} />
      {props.markers?.map(({ id, view, anchor = 'centre', ...position }) => (
        <MarkerView
          key={id}
          coordinate={toPosition(position)}
          anchor={ANCHORS[anchor]}
          allowOverlap
          pointerEvents="none"
        >
          {view}
        </MarkerView>
      ))}
    </MapView>
  );
}
