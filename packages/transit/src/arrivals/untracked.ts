import type { Eta } from '../live.ts';
import { MINUTE, SECOND, toTaipeiIso, type Instant } from '../time.ts';
import { SLACK } from './call-news.ts';
import { fitsFinal } from './outlook.ts';
import type { StopState } from './reports.ts';
import type { Arrival, Scene } from './scene.ts';
import { countingFrom } from './tracked.ts';

/** For this long a rider wants to know that they missed it; then, when the next one is. */
const JUST_LEFT = 2 * MINUTE;

/** Where sub-routes differ, the most hopeful speaks for the stop. */
const BY_HOPE: StopState[] = ['notDeparted', 'running', 'skipped', 'ended', 'dayOff'];

function reportedState({ news, outlook }: Scene): StopState | undefined {
  const state = BY_HOPE.find((each) => news.reports.some((report) => report.state === each));
  // Feeds go on saying that last night's last bus has gone until the morning's first sets out.
  return state === 'ended' && outlook?.phase === 'beforeFirst' ? 'notDeparted' : state;
}

/** The feed knows of today's changes, so its word comes before the bundle's. */
function nextDeparture({ shared, news, outlook, now }: Scene): Eta['scheduled'] {
  const times = news.reports.flatMap((report) => report.nextDeparture ?? []);
  const announced = Math.min(...times.filter((at) => at > now - MINUTE));
  if (announced < Infinity) {
    const estimated = shared[0].call.order > 1;
    return { at: toTaipeiIso(announced), estimated, last: fitsFinal(outlook, announced) };
  }
  if (!outlook?.next) return undefined;
  const { at, estimated } = outlook.next;
  return { at: toTaipeiIso(at), estimated, last: at === outlook.final?.at };
}

/** When the latest bus left, judged from its estimate further on. Undefined if none is beyond. */
function lastLeftAt({ shared, routeNews, now }: Scene): Instant | undefined {
  let latest: Instant | undefined;
  for (const { pattern, call } of shared) {
    for (let index = call.order; index < pattern.calls.length; index++) {
      const later = pattern.calls[index]!;
      const bus = routeNews.get(later)?.buses[0];
      if (!bus?.tracked || (bus.patternId ?? pattern.id) !== pattern.id) continue;
      const left = bus.due - (later.runSeconds - call.runSeconds) * SECOND;
      if (left <= now + SLACK) latest = Math.max(left, latest ?? left);
      break;
    }
  }
  return latest;
}

/** What to say of a call that no bus on the road is heading for. */
export function untrackedArrival(scene: Scene): Arrival {
  const { news, outlook, now } = scene;
  const scheduled = nextDeparture(scene);
  const [forecast] = news.buses;
  if (forecast) {
    const { reportedAt } = forecast;
    const updatedAt = toTaipeiIso(reportedAt);
    return { status: 'notDeparted', updatedAt, scheduled, ...countingFrom(reportedAt, forecast) };
  }

  const state = reportedState(scene);
  const updatedAt = toTaipeiIso(state ? Math.max(...news.reports.map(({ at }) => at)) : now);
  if (state === 'skipped' || state === 'ended' || state === 'dayOff') {
    return { seconds: null, status: 'noService', updatedAt, reason: state };
  }

  const phase = outlook?.phase;
  const leftAt = lastLeftAt(scene);
  const noneComing = !scheduled && (state !== 'notDeparted' || phase === 'ended');
  if (leftAt !== undefined && (now - leftAt <= JUST_LEFT || noneComing)) {
    return { seconds: null, status: 'passed', updatedAt, scheduled };
  }
  if (state || scheduled) return { seconds: null, status: 'notDeparted', updatedAt, scheduled };
  if (phase === 'ended' || phase === 'dayOff') {
    return { seconds: null, status: 'noService', updatedAt, reason: phase };
  }
  // Neither the feed nor the timetable has anything to say.
  return { seconds: null, status: 'normal', updatedAt };
}
