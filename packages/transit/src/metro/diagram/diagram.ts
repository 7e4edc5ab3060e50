import { minBy } from '../../collections.ts';
import type { MetroNetwork } from '../network.ts';
import type { MetroSystemId } from '../systems.ts';
import { centreOf, distanceToBox, enclose, grow, segmentsOf } from './geometry.ts';
import type { Box, Point, Segment } from './geometry.ts';
import { labelMarks, type DiagramStation } from './labels.ts';
import { layLines, type LineTitle, type Track } from './lines.ts';
import { boxesOf, marksOf } from './marks.ts';
import { GRID } from './notation.ts';
import { PLANS } from './plans.ts';

export type { DiagramStation, Label } from './labels.ts';
export type { LineTitle } from './lines.ts';

const MARGIN = 2 * GRID;

export interface Diagram {
  bounds: Box;
  hub: Point & { zoom: number };
  tracks: Track[];
  walks: Segment[];
  titles: LineTitle[];
  stations: DiagramStation[];
}

export function layOutDiagram(network: MetroNetwork, systemId: MetroSystemId): Diagram {
  const plan = PLANS[systemId];
  const { tracks, titles } = layLines(
    network.lines.filter(({ line }) => line.systemId === systemId || line.id in plan.lines),
    plan.lines,
  );
  const spots = tracks.flatMap((track) => track.spots);
  const places = new Map(spots.map(({ platform, at }) => [platform.id, at]));
  const walks = plan.walks.flatMap((ends): Segment[] => {
    const [from, to] = ends.map((id) => places.get(id));
    return from && to ? [[from, to]] : [];
  });
  const titleBoxes = titles.map(({ box }) => box);
  const segments = [...tracks.flatMap(({ path }) => segmentsOf(path)), ...walks];
  const stations = labelMarks(marksOf(spots, network), segments, titleBoxes);

  const boxes = [
    ...titleBoxes,
    ...stations.flatMap((station) => [...boxesOf(station), station.label]),
  ];
  const bounds = grow(enclose([...boxes, ...segments.flat()]), MARGIN);
  const hub = { ...(places.get(plan.hub) ?? centreOf(bounds)), zoom: plan.zoom };
  return { bounds, hub, tracks, walks, titles, stations };
}

/** The station or line name nearest to a touch, if one is within `reach`. */
export function touchedOn(
  { stations, titles }: Diagram,
  touch: Point,
  reach: number,
): DiagramStation | LineTitle | undefined {
  const distanceTo = (target: DiagramStation | LineTitle): number =>
    Math.min(
      distanceToBox(touch, target.box),
      'label' in target ? distanceToBox(touch, target.label) : Infinity,
    );
  const nearest = minBy([...stations, ...titles], distanceTo);
  return nearest && distanceTo(nearest) <= reach ? nearest : undefined;
}
