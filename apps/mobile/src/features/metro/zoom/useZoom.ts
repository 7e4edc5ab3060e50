import { centreOf, type Box, type Point, type Size } from '@lailo/transit/metro';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  useTransformationState,
  type CommonZoomState,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';

/** The content's point in the middle of the frame, and the screen points to each of its units. */
export interface Camera extends Point {
  zoom: number;
}

interface Zoom {
  ref: RefObject<ResumableZoomRefType | null>;
  /** The zoom at which the whole content just fits. */
  fit: number;
  /** Where the view last came to rest. Undefined until it has opened. */
  camera: Camera | undefined;
  moveTo(camera: Camera): void;
  zoomBy(factor: number): void;
  onUpdate(state: CommonZoomState<number>): void;
  onGestureEnd(): void;
}

const clamp = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(most, value));

/** Steers a `ResumableZoom`, whose scale 1 is the content fitted to the frame, by a camera. */
export function useZoom(bounds: Box, frame: Size, maxZoom: number, opening: Camera): Zoom {
  const ref = useRef<ResumableZoomRefType>(null);
  const [camera, setCamera] = useState<Camera>();
  const fit = Math.min(frame.width / bounds.width, frame.height / bounds.height);
  const middle = centreOf(bounds);

  function current(): Camera {
    if (!ref.current) return opening;
    const { scale, translateX, translateY } = ref.current.getState();
    const zoom = scale * fit;
    return { x: middle.x - translateX / zoom, y: middle.y - translateY / zoom, zoom };
  }

  function moveTo(wanted: Camera, animate = true): void {
    const zoom = clamp(wanted.zoom, fit, maxZoom);
    const slack = (side: keyof Size): number => Math.max(0, bounds[side] - frame[side] / zoom) / 2;
    const x = clamp(middle.x - wanted.x, -slack('width'), slack('width'));
    const y = clamp(middle.y - wanted.y, -slack('height'), slack('height'));
    const transform = { scale: zoom / fit, translateX: x * zoom, translateY: y * zoom };
    ref.current?.setTransformState(transform, animate);
    setCamera({ x: middle.x - x, y: middle.y - y, zoom });
  }

  // It clamps every move to what it has measured, so the camera is set after each measuring.
  const { state, onUpdate } = useTransformationState('common');
  const { childSize, containerSize } = state;
  const [measured, setMeasured] = useState<string | false>(false);
  useAnimatedReaction(
    () => {
      const sides = [childSize.width.value, containerSize.width.value, containerSize.height.value];
      return Math.min(...sides) > 1 && sides.join();
    },
    (sides, before) => {
      if (sides !== before) scheduleOnRN(setMeasured, sides);
    },
  );
  const restore = useEffectEvent(() => moveTo(camera ?? opening, false));
  useEffect(() => {
    if (measured) restore();
  }, [measured]);

  return {
    ref,
    fit,
    camera,
    moveTo,
    zoomBy: (factor) => moveTo({ ...current(), zoom: (camera ?? opening).zoom * factor }),
    onUpdate,
    onGestureEnd: () => setCamera(current()),
  };
}
