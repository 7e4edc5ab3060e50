import {
  boxesOf,
  cornersOf,
  grow,
  lengthOf,
  overlap,
  pointAlong,
  TRACK_WIDTH,
  type Box,
  type Diagram,
  type DiagramStation,
  type Point,
} from '@lailo/transit/metro';
import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../../theme/index.ts';
import { ExpressTag, LineName, StationName } from './Names.tsx';
import { StationMark } from './StationMark.tsx';

const BEND_LENGTH = 24;
const HALO = 5;

/** An SVG path with each bend rounded. */
function outline(path: readonly Point[]): string {
  const spell = ({ x, y }: Point): string => `${x} ${y}`;
  return cornersOf(path)
    .map((point, index, corners) => {
      const [before, after] = [corners[index - 1], corners[index + 1]];
      if (!before || !after) return `${before ? 'L' : 'M'}${spell(point)}`;
      const towards = (other: Point): string =>
        spell(pointAlong([point, other], Math.min(BEND_LENGTH, lengthOf([point, other]) / 2)));
      return `L${towards(before)}Q${spell(point)} ${towards(after)}`;
    })
    .join('');
}

interface DrawingProps {
  diagram: Diagram;
  /** The part to draw. */
  box: Box;
  nearest: DiagramStation | undefined;
}

export const Drawing = memo(function Drawing({
  diagram,
  box,
  nearest,
}: DrawingProps): ReactElement {
  const { card, muted, sign } = usePalette();
  const { tracks, walks, titles, stations } = diagram;
  return (
    <Svg width="100%" height="100%" viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}>
      <Rect {...box} fill={card} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {tracks.map(({ line, path }, index) => (
          <Path key={index} d={outline(path)} stroke={line.colour} strokeWidth={TRACK_WIDTH} />
        ))}
        {walks.map((walk, index) => (
          <Path
            key={index}
            d={outline(walk)}
            stroke={muted}
            strokeWidth={3}
            strokeDasharray="0.1 6"
          />
        ))}
      </G>
      {nearest && <Rect {...grow(nearest.box, HALO)} rx={nearest.radius + HALO} fill={sign} />}
      {titles.map((title, index) => (
        <LineName key={index} {...title} />
      ))}
      {stations.map(
        (station, index) =>
          [...boxesOf(station), station.label].some((part) => overlap(box, part)) && (
            <G key={index}>
              <StationMark mark={station} />
              <StationName label={station.label} />
              {station.expressTag && <ExpressTag box={station.expressTag} />}
            </G>
          ),
      )}
    </Svg>
  );
});
