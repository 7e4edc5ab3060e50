import { national } from '../journey.ts';
import { LATE, answerWith, anyAnswer, goOffline, liveTimes, tap } from './steps.ts';

export const AT_MAIN_STATION = { routeId: 'TPE16111', stopId: 'TPE15250' };
export const ROUTE = 'route/TPE16111?dir=0&stop=TPE15250';
const STOP = 'stop/TPE15250';

const DETOUR = {
  id: '1',
  title: '忠孝西路施工改道',
  description: '施工期間往撫遠街方向改行開封街，臺北郵局站暫停停靠，請至臺北車站(忠孝)站候車。',
  url: 'https://example.com/detour',
};

const openTimetable = (app, { route }) => tap(app, route.timetable);

/** The country's longest names: of a route and its operator, a destination, and a stop. */
const LONGEST = {
  'route-long-name': { link: 'route/KIN542', steps: anyAnswer },
  'route-long-destination': { link: 'route/PIF0920?dir=0', steps: anyAnswer },
  'stop-long-name': { link: 'stop/KHH10021748211', steps: anyAnswer },
};

export const BUS_SCENES = {
  route: { link: ROUTE, steps: liveTimes },
  'route-map': { link: ROUTE, steps: (app, words) => tap(app, words.route.showMap) },
  'route-offline': { link: ROUTE, steps: goOffline },
  'route-stale': {
    link: ROUTE,
    async steps(app) {
      await liveTimes(app);
      await app.control.startOutage('serverError');
      await app.letPass(100);
    },
  },
  'route-coach': { link: 'route/THB1916', steps: liveTimes },
  'route-metro': { link: 'route/TRTC-BL' },
  'route-gone': { link: 'route/TPE0' },
  'route-late': { link: ROUTE, now: LATE, steps: anyAnswer },
  'route-alert': {
    link: ROUTE,
    relay: { alerts: answerWith([DETOUR]) },
    steps: (app, { route }) => tap(app, route.readAlerts),
  },
  'route-failed': {
    link: ROUTE,
    relay: { eta: (request) => request.abort() },
    steps: (app, { common }) => app.text(common.liveFailed).waitFor(),
  },
  'route-loading': { link: ROUTE, unanswered: ['eta', 'vehicles'] },
  'route-outdated': {
    link: ROUTE,
    relay: { eta: answerWith([]) },
    steps: (app, { arrivals }) => app.text(arrivals.outdated).waitFor(),
  },
  'route-variants': {
    link: 'route/THB1916',
    steps: (app, { route }) => tap(app, route.variantCount.replace('{{total}}', '')),
  },
  headways: { link: ROUTE, steps: openTimetable },
  timetable: { link: 'route/THB1916', steps: openTimetable },
  'timetable-none': { link: 'route/KHH36', steps: openTimetable },
  stop: { link: STOP, steps: liveTimes },
  'stop-loading': { link: STOP, unanswered: ['eta'] },
  'stop-gone': { link: 'stop/TPE0' },
  'stop-late': { link: STOP, now: LATE, steps: anyAnswer },
  'stop-offline': { link: STOP, steps: goOffline },
  ...(national && LONGEST),
};
