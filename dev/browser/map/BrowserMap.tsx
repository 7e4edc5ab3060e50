import { STREET_ZOOM } from '@lailo/mobile/src/device/map/camera.ts';
import type { MapProps } from '@lailo/mobile/src/ports/map.ts';
import { usePalette } from '@lailo/mobile/src/theme/index.ts';
import type { Bundle } from '@lailo/network';
import { MapLibreMap } from 'maplibre-gl';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { PortalMarker } from './PortalMarker.tsx';
import { useDrawing } from './useDrawing.ts';
import { useSteering } from './useSteering.ts';

type BrowserMapProps = MapProps & { bundle: Bundle };

function Contents({ map, bundle, ...props }: BrowserMapProps & { map: MapLibreMap }): ReactElement {
  useSteering(map, props);
  useDrawing(map, bundle, props);
  useEffect(() => map.getCanvas().setAttribute('aria-label', props.label), [map, props.label]);
  return (
    <>
      {props.markers?.map((marker, index) => (
        <PortalMarker key={marker.id} map={map} marker={marker} level={index} />
      ))}
    </>
  );
}

/** A MapLibre map that needs no network: the bundle's routes are its streets. */
export function BrowserMap(props: BrowserMapProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap>();
  const background = usePalette().well;

  useEffect(() => {
    const created = new MapLibreMap({
      container: container.current!,
      style: { version: 8, sources: {}, layers: [] },
      zoom: STREET_ZOOM,
      minZoom: 5,
      maxZoom: 18,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    // Screenshots wait for this, since nothing else in the page shows that tiles are still to come.
    const setBusy = (busy: boolean): void =>
      created.getCanvas().setAttribute('aria-busy', String(busy));
    setBusy(true);
    created.on('dataloading', () => setBusy(true));
    created.on('idle', () => setBusy(false));
    created.once('style.load', () => setMap(created));
    return () => created.remove();
  }, []);

  return (
    <>
      <div ref={container} style={{ position: 'absolute', inset: 0, zIndex: 0, background }} />
      {map && <Contents {...props} map={map} />}
    </>
  );
}
