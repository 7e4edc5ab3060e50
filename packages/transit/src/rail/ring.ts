import type { RailLine, TrainCall, Way } from './train.ts';

// TRA numbers its stations anticlockwise round the island, from 0900 基隆 to 7390 暖暖, and a
// branch after its junction. THSR's also rise down the west coast.
const RING = 6500;
const ZHUNAN = 1250;
const CHANGHUA = 3360;
/** Between those two, the coast line has the 2000s and the mountain line the 3000s. */
const MOUNTAIN_LINE = 3000;
const SOUTHERN_TIP = 5170;
/** The 內灣 and 六家 branches have the numbers between these two. */
const [NORTH_HSINCHU, HSINCHU] = [1190, 1210];

type Course = readonly Pick<TrainCall, 'stationId'>[];

function placeOf({ stationId }: Course[number]): number {
  const id = Number(stationId);
  // Their numbers rise the other way: a train goes out along them clockwise.
  return NORTH_HSINCHU < id && id < HSINCHU ? 2 * NORTH_HSINCHU - id : id;
}

function legsOf(course: Course): [from: number, to: number][] {
  return course.slice(1).map((to, index) => [placeOf(course[index]!), placeOf(to)]);
}

/** Roughly how much of the ring a course covers, negative when clockwise. */
export function turnOf(course: Course): number {
  const shares = legsOf(course).map(([from, to]) => (to - from) / RING);
  return shares.reduce((turn, share) => turn + share - Math.round(share), 0);
}

export function wayOf(course: Course): Way {
  return turnOf(course) < 0 ? 'clockwise' : 'anticlockwise';
}

/** What a station's signs call a way: 北上 or 南下. */
export function boundAt(stationId: string, way: Way): 'north' | 'south' {
  const onWestCoast = Number(stationId) < SOUTHERN_TIP;
  return onWestCoast === (way === 'clockwise') ? 'north' : 'south';
}

export function lineOf(course: Course): RailLine | undefined {
  const callsBetween = (low: number, high: number): boolean =>
    course.some(({ stationId }) => low < +stationId && +stationId < high);
  const onCoast = callsBetween(ZHUNAN, MOUNTAIN_LINE);
  if (callsBetween(MOUNTAIN_LINE, CHANGHUA)) return onCoast ? 'chengzhui' : 'mountain';
  return onCoast ? 'coast' : undefined;
}

/** Whether a course runs where the mountain and coast lines are apart. */
export function hasChoiceOfLine(course: Course): boolean {
  return legsOf(course).some((leg) => {
    const [low, high] = [Math.min(...leg), Math.max(...leg)];
    return low < CHANGHUA && high > ZHUNAN && high - low < RING / 2;
  });
}
