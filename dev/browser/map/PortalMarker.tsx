import type { MapMarker } from '@lailo/mobile/src/ports/map.ts';
import { Marker, type MapLibreMap } from 'maplibre-gl';
import { useEffect, useMemo, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

interface PortalMarkerProps {
  map: MapLibreMap;
  marker: MapMarker;
  level: number;
}

export function PortalMarker({ map, marker, level }: PortalMarkerProps): ReactElement {
  const { id, lat, lon, anchor, view } = marker;
  const pin = useMemo(() => {
    const element = document.createElement('div');
    element.dataset.testid = `marker ${id}`;
    element.style.pointerEvents = 'none';
    // Views set their own pointer events, and nothing in a marker may take a touch.
    element.inert = true;
    return new Marker({ element, anchor: anchor === 'bottom' ? 'bottom' : 'center' });
  }, [id, anchor]);

  useEffect(() => {
    pin.setLngLat([lon, lat]).getElement().style.zIndex = String(level);
  }, [pin, lat, lon, level]);

  useEffect(() => {
    pin.addTo(map);
    return () => void pin.remove();
  }, [pin, map]);

  return createPortal(view, pin.getElement());
}
