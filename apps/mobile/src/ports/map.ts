import type { Bounds, LatLon } from '@lailo/transit';
import type { ComponentType, ReactElement } from 'react';

export type MapCamera = { centre: LatLon; zoom?: number } | { bounds: Bounds };

export interface MapLine {
  id: string;
  points: readonly LatLon[];
  colour: string;
  dashed?: boolean;
}

/** A small ringed dot that the map draws itself, so there can be hundreds. */
export interface MapDot extends LatLon {
  id: string;
  colour: string;
  /** Shown where there is room. */
  label?: string;
}

/** A view on the map, drawn over those before it. Touches pass through to the dot under it. */
export interface MapMarker extends LatLon {
  id: string;
  view: ReactElement;
  anchor?: 'centre' | 'bottom';
}

/** A tinted circle with a dashed edge. */
export interface MapArea {
  centre: LatLon;
  metres: number;
}

export interface MapProps {
  label: string;
  /** The map moves whenever this is a new object. */
  camera: MapCamera;
  /** Points of the map that other views cover. */
  inset?: { top?: number; bottom?: number };
  area?: MapArea | undefined;
  lines?: readonly MapLine[];
  dots?: readonly MapDot[];
  /** Hides the dots' labels until the map is this close. */
  labelsFromZoom?: number;
  markers?: readonly MapMarker[];
  onDotPress?(id: string): void;
  /** The rider moved the map and let go. */
  onMoved?(centre: LatLon, zoom: number): void;
}

export interface MapService {
  /** Fills its parent. */
  View: ComponentType<MapProps>;
}
