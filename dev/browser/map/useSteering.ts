import { BOUNDS_MARGIN, GLIDE_MS } from '@lailo/mobile/src/device/map/camera.ts';
import { toPosition, touchedDot } from '@lailo/mobile/src/device/map/geojson.ts';
import type { MapProps } from '@lailo/mobile/src/ports/map.ts';
import { TOUCH_SIZE } from '@lailo/mobile/src/theme/index.ts';
import type { MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef } from 'react';

const REACH = TOUCH_SIZE / 2;
const BY_APP = { byApp: true };

/** Moves the map for the app, and tells the app what the rider does to it. */
export function useSteering(map: MapLibreMap, props: MapProps): void {
  const { camera, inset: { top = 0, bottom = 0 } = {} } = props;
  const placed = useRef(false);
  const held = useRef(false);

  useEffect(() => {
    if (held.current) return;
    const duration = placed.current ? GLIDE_MS : 0;
    const padding = { top, bottom, left: 0, right: 0 };
    placed.current = true;
    if ('bounds' in camera) {
      const { west, south, east, north } = camera.bounds;
      map.setPadding(padding);
      map.fitBounds(
        [west, south, east, north],
        { padding: BOUNDS_MARGIN, linear: true, duration },
        BY_APP,
      );
    } else {
      const zoom = camera.zoom ?? map.getZoom();
      map.easeTo({ center: toPosition(camera.centre), zoom, padding, duration }, BY_APP);
    }
  }, [map, camera, top, bottom]);

  const onRest = useEffectEvent(() => {
    if (!held.current) return;
    held.current = false;
    const { lat, lng } = map.getCenter();
    props.onMoved?.({ lat, lon: lng }, map.getZoom());
  });

  const onClick = useEffectEvent(({ point: { x, y }, lngLat }: MapMouseEvent) => {
    const covered = map.queryRenderedFeatures(
      [
        [x - REACH, y - REACH],
        [x + REACH, y + REACH],
      ],
      { layers: ['dots'] },
    );
    const id = touchedDot(covered, { lat: lngLat.lat, lon: lngLat.lng });
    if (id !== undefined) props.onDotPress?.(id);
  });

  useEffect(() => {
    const subscriptions = [
      map.on('move', ({ originalEvent }) => (held.current ||= !!originalEvent)),
      // A turn of the wheel doesn't always come with its original event.
      map.on('zoom', (event) => (held.current ||= !('byApp' in event))),
      map.on('moveend', () => onRest()),
      map.on('click', (event) => onClick(event)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [map]);
}
