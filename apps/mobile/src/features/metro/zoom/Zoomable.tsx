import { boxAround, centreOf, type Box, type Point, type Size } from '@lailo/transit/metro';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { themed } from '../../../theme/index.ts';
import { useZoom, type Camera } from './useZoom.ts';
import { ZoomButtons } from './ZoomButtons.tsx';

/** A part of the content, drawn at `zoom` points to each of its units. */
export interface Layer {
  box: Box;
  zoom: number;
}

interface ZoomableProps {
  label: string;
  bounds: Box;
  opening: Camera;
  maxZoom: number;
  /** Where a button leads back to. */
  home?: Camera | undefined;
  /** What to draw, given what is in view. */
  layers(view: Layer): Layer[];
  draw(box: Box): ReactNode;
  onTap(point: Point, zoom: number): void;
}

function Framed({ frame, ...props }: ZoomableProps & { frame: Size }): ReactElement {
  const { label, bounds, opening, maxZoom, home, layers, draw, onTap } = props;
  const styles = useStyles();
  const { fit, camera, moveTo, zoomBy, ...handlers } = useZoom(bounds, frame, maxZoom, opening);
  const seenBy = ({ zoom, ...centre }: Camera): Box =>
    boxAround(centre, { width: frame.width / zoom, height: frame.height / zoom });
  const whole = seenBy({ ...centreOf(bounds), zoom: fit });

  // Phones rasterise a view at the size it is laid out, so each is laid out large and then shrunk.
  function place({ box, zoom }: Layer, index: number): ReactElement {
    const transform = [
      { translateX: (box.x - bounds.x) * fit },
      { translateY: (box.y - bounds.y) * fit },
      { scale: fit / zoom },
    ];
    const size = { width: box.width * zoom, height: box.height * zoom };
    return (
      <View key={index} style={[styles.layer, size, { transform }]}>
        {draw(box)}
      </View>
    );
  }

  return (
    <>
      <View accessible role="img" aria-label={label} style={styles.fill}>
        <ResumableZoom
          {...handlers}
          extendGestures
          maxScale={Math.max(1, maxZoom / fit)}
          onTap={({ x, y }) =>
            onTap({ x: whole.x + x / fit, y: whole.y + y / fit }, camera?.zoom ?? fit)
          }
        >
          <View style={{ width: bounds.width * fit, height: bounds.height * fit }}>
            {camera && layers({ box: seenBy(camera), zoom: camera.zoom }).map(place)}
          </View>
        </ResumableZoom>
      </View>
      <ZoomButtons onZoom={zoomBy} onHome={home && (() => moveTo(home))} />
    </>
  );
}

/** A picture to pinch, drag and tap, which fills the room that it is given. */
export function Zoomable(props: ZoomableProps): ReactElement {
  const styles = useStyles();
  const [frame, setFrame] = useState<Size>();
  return (
    <View
      style={[styles.fill, styles.frame]}
      // A screen that is covered by another measures as nothing.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setFrame(layout)}
    >
      {frame && <Framed {...props} frame={frame} />}
    </View>
  );
}

const useStyles = themed((palette) => ({
  fill: { flex: 1, overflow: 'hidden' },
  frame: { borderTopWidth: 1, borderColor: palette.rule, backgroundColor: palette.card },
  layer: {
    position: 'absolute',
    transformOrigin: 'left top',
    pointerEvents: 'none',
    userSelect: 'none',
  },
}));
