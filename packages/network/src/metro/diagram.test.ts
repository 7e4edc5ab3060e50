import { prepareNetwork } from '@lailo/dev/stack/network.ts';
import { nationalSnapshotDir } from '@lailo/dev/stack/paths.ts';
import {
  boxesOf,
  centreOf,
  layOutDiagram,
  linesOfSystem,
  METRO_SYSTEM_IDS,
  platformsOf,
  segmentsOf,
  touchedOn,
  TRACK_WIDTH,
} from '@lailo/transit/metro';
import { groupBy } from '@lailo/transit';
import { describe, expect, test, vi } from 'vitest';
import { openBundleFile } from '../node/index.ts';
import { metroNetwork } from './network.ts';

vi.setConfig({ testTimeout: 60_000 });

const networkOf = async (dir) =>
  metroNetwork(openBundleFile((await prepareNetwork(dir)).bundlePath));
const sample = await networkOf(undefined);
const national = nationalSnapshotDir && (await networkOf(nationalSnapshotDir));

const touch = (a, b) =>
  Math.min(a.x + a.width, b.x + b.width) > Math.max(a.x, b.x) &&
  Math.min(a.y + a.height, b.y + b.height) > Math.max(a.y, b.y);

/** The squares that a pen of the track's width covers, a point apart. */
function inkOf(path) {
  return segmentsOf(path).flatMap(([from, to]) => {
    const length = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y));
    return Array.from({ length }, (_, step) => ({
      x: from.x + ((to.x - from.x) * step) / length - TRACK_WIDTH / 2,
      y: from.y + ((to.y - from.y) * step) / length - TRACK_WIDTH / 2,
      width: TRACK_WIDTH,
      height: TRACK_WIDTH,
    }));
  });
}

function clashesIn({ stations, titles, tracks, walks }) {
  const names = [
    ...stations.map(({ stop, label }) => [stop.name.en, label]),
    ...titles.map(({ line, box }) => [line.name.en, box]),
  ];
  const marks = stations.flatMap((mark) => boxesOf(mark).map((box) => [mark.stop.id, box]));
  const ink = [...tracks.map(({ path }) => path), ...walks].flatMap(inkOf);
  return [
    ...[...names, ...marks].flatMap(([name, box], index, all) =>
      all.slice(0, index).flatMap(([other, its]) => (touch(box, its) ? `${name} on ${other}` : [])),
    ),
    ...names.flatMap(([name, box]) =>
      ink.some((dab) => touch(box, dab)) ? `${name} on a line` : [],
    ),
  ];
}

const badgesOf = ({ stations }) => stations.flatMap(({ badges }) => badges);
const stationOf = ({ stations }, id) =>
  stations.find(({ badges }) => badges.some(({ platform }) => platform.id === id));

for (const [name, network] of Object.entries({ sample, national })) {
  describe.skipIf(!network).each(METRO_SYSTEM_IDS)(`%s on the ${name} data`, (systemId) => {
    const diagram = network && layOutDiagram(network, systemId);

    test('no name overlaps another, a station or a line', () => {
      expect(clashesIn(diagram)).toEqual([]);
    });

    test('every platform shows once, an interchange being one mark', () => {
      const shown = badgesOf(diagram).map(({ platform }) => platform);
      const ids = (platforms) => platforms.map(({ id }) => id).sort();
      expect(shown.length).toBeGreaterThan(15);
      expect(ids(shown.filter(({ line }) => line.systemId === systemId))).toEqual(
        ids(platformsOf(linesOfSystem(network, systemId))),
      );
    });

    test('lines run level, upright or at 45 degrees', () => {
      const askew = diagram.tracks
        .flatMap(({ path }) => segmentsOf(path))
        .filter(
          ([a, b]) => a.x !== b.x && a.y !== b.y && Math.abs(a.x - b.x) !== Math.abs(a.y - b.y),
        );
      expect(askew).toEqual([]);
    });

    test('a line passes through its own stations, in order, and no others', () => {
      for (const { path, spots } of diagram.tracks) {
        const met = inkOf(path).flatMap(
          (dab) => diagram.stations.find(({ box }) => touch(box, dab))?.stop.id ?? [],
        );
        expect([...new Set(met)]).toEqual([
          ...new Set(spots.map(({ platform }) => platform.stop.id)),
        ]);
      }
    });

    test('a touch on a mark or a name finds its station', () => {
      for (const station of diagram.stations) {
        expect(touchedOn(diagram, centreOf(station.box), 20)).toBe(station);
        expect(touchedOn(diagram, centreOf(station.label), 20)).toBe(station);
      }
      expect(touchedOn(diagram, diagram.bounds, 20)).toBeUndefined();
    });
  });
}

describe('when the network changes', () => {
  function platform(line, code) {
    const id = `TRTC-${code}`;
    return { id, code, line, stop: { id, name: { zh: '新車站', en: `New Station ${code}` } } };
  }
  function drawn(lines) {
    const platformsAt = groupBy(platformsOf(lines), ({ stop }) => stop.id);
    return layOutDiagram({ lines, platformsAt }, 'TRTC');
  }
  const red = sample.lines.find(({ line }) => line.id === 'TRTC-R');
  const [main, ...branches] = red.courses;
  const withRedLine = (course) =>
    drawn(
      sample.lines.map((each) =>
        each === red ? { ...red, courses: [course, ...branches] } : each,
      ),
    );

  test('an extension carries on past the terminus', () => {
    const diagram = withRedLine([platform(red.line, 'R01'), ...main]);
    const [added, terminus] = ['TRTC-R01', 'TRTC-R02'].map((id) => stationOf(diagram, id).box);
    expect(added.y).toBe(terminus.y);
    expect(added.x).toBeGreaterThan(terminus.x);
    expect(clashesIn(diagram)).toEqual([]);
  });

  test('an infill station goes between its neighbours', () => {
    const index = main.findIndex(({ code }) => code === 'R17');
    const diagram = withRedLine(main.toSpliced(index, 0, platform(red.line, 'R16A')));
    const [south, added, north] = ['R16', 'R16A', 'R17'].map(
      (code) => stationOf(diagram, `TRTC-${code}`).box.y,
    );
    expect(added).toBeCloseTo((south + north) / 2);
    expect(clashesIn(diagram)).toEqual([]);
  });

  test('a line keeps its shape when a station that anchors it closes', () => {
    const diagram = withRedLine(main.filter(({ code }) => code !== 'R12'));
    const pathsOf = ({ tracks }) => tracks.map(({ path }) => path);
    expect(stationOf(diagram, 'TRTC-R12')).toBeUndefined();
    expect(pathsOf(diagram)).toEqual(pathsOf(drawn(sample.lines)));
  });

  test('a line without a plan gets a row of its own', () => {
    const line = { ...red.line, id: 'TRTC-LG' };
    const course = ['LG01', 'LG02', 'LG03'].map((code) => platform(line, code));
    const diagram = drawn([...sample.lines, { line, courses: [course] }]);
    expect(badgesOf(diagram).filter((badge) => badge.platform.line === line)).toHaveLength(3);
    expect(clashesIn(diagram)).toEqual([]);
  });
});
