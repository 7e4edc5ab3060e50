import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { distanceMetres } from '@lailo/transit';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const KINDS = ['city', 'town', 'terminal', 'stop'];

// prettier-ignore
const CITIES = {
  TPE: 'Taipei', NWT: 'NewTaipei', KEE: 'Keelung', TAO: 'Taoyuan', HSZ: 'Hsinchu',
  HSQ: 'HsinchuCounty', MIA: 'MiaoliCounty', TXG: 'Taichung', CHA: 'ChanghuaCounty',
  NAN: 'NantouCounty', YUN: 'YunlinCounty', CYI: 'Chiayi', CYQ: 'ChiayiCounty', TNN: 'Tainan',
  KHH: 'Kaohsiung', PIF: 'PingtungCounty', ILA: 'YilanCounty', HUA: 'HualienCounty',
  TTT: 'TaitungCounty',
};

const plain = (name) =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replaceAll('臺', '台')
    .replace(/\([^(]*\)$/, '');

/** How strongly a place holds one of TDX's stops: 0 for not at all. */
export function claimOn(stop, place) {
  if (place.kind === 'city') return CITIES[stop.LocationCityCode] === place.city ? 2 : 0;
  const { PositionLat: lat, PositionLon: lon } = stop.StopPosition;
  if (Math.abs(lat - place.lat) > 0.01) return 0;
  const [metres, name] = [distanceMetres(place, { lat, lon }), plain(stop.StopName.Zh_tw)];
  if (metres <= 600 && name === plain(place.name.zh)) return 2 + KINDS.indexOf(place.kind);
  const terminal = /(轉運站|轉運中心|總站|車站|客運站|機場|航廈|高鐵.*站)(.站)?$/.test(name);
  return place.kind === 'terminal' && terminal && metres <= 400 ? 1 : 0;
}

/** Every trip and band in TDX's own files, each with the stop list that holds its stop ids. */
export function readRawRuns(snapshotDir) {
  const read = (dataset) =>
    JSON.parse(
      gunzipSync(readFileSync(join(snapshotDir, 'tdx/v2/Bus', dataset, 'InterCity.json.gz'))),
    );
  const sequences = read('StopOfRoute').map((sequence) => ({ ...sequence, runs: [] }));
  for (const schedule of read('Schedule')) {
    const isOwn = ({ Operators }) => Operators.some((o) => o.OperatorID === schedule.OperatorID);
    const candidates = sequences
      .filter((s) => s.SubRouteUID === schedule.SubRouteUID && s.Direction === schedule.Direction)
      .sort((a, b) => isOwn(b) - isOwn(a));
    for (const run of [...(schedule.Timetables ?? []), ...(schedule.Frequencys ?? [])]) {
      const holds = ({ Stops }) =>
        (run.StopTimes ?? []).every((time) => Stops.some((stop) => stop.StopUID === time.StopUID));
      candidates.find(holds).runs.push(run);
    }
  }
  return sequences;
}

/** The stop lists that can be ridden between the pair, with where one may get on and off. */
export function referenceWays(sequences, { from, to }) {
  return sequences.flatMap((sequence) => {
    const within = (place, other, barred) =>
      sequence.Stops.filter(
        (stop) => stop.StopBoarding !== barred && claimOn(stop, place) > claimOn(stop, other),
      );
    const [ons, offs] = [within(from, to, -1), within(to, from, 1)];
    return ons[0]?.StopSequence < offs.at(-1)?.StopSequence ? { ...sequence, ons, offs } : [];
  });
}

/** The date's runs by weekday flags, each under its sub-route and starting time. */
export function referenceRuns(ways, date) {
  const weekday = WEEKDAYS[new Date(date).getUTCDay()];
  return ways.flatMap((way) =>
    way.runs
      .filter((run) => run.ServiceDay[weekday])
      .map((run) => ({
        key: `${way.SubRouteUID} ${run.StopTimes?.[0].DepartureTime ?? `${run.StartTime}-${run.EndTime}`}`,
        way,
        times: run.StopTimes ?? [],
        mayNotRun: (run.SpecialDays ?? []).some(
          ({ Dates, DatePeriod }) =>
            Dates?.includes(date) || (DatePeriod?.StartDate <= date && date <= DatePeriod?.EndDate),
        ),
      })),
  );
}
