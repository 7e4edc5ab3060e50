import {
  LATE,
  first,
  goOffline,
  pickDestination,
  row,
  search,
  searchPicker,
  skeleton,
  tap,
} from './steps.ts';

const TO_SHIFEN = { starred: [], recent: [{ kind: 'tra', from: '1000', to: '7332' }] };

const trains = (app) => row(app, 'journey').waitFor();

async function openStation(app, words) {
  await search(app, '臺中');
  const stations = app.page.getByRole('group', { name: words.search.groups.stations });
  await first(stations.getByRole('button', { name: words.common.modes.tra })).click();
}

async function disrupt(app) {
  const { now } = await app.control.readClock();
  // Long enough ago for the relay to fetch the timetable again.
  await app.control.setClock(now - 20 * 60_000);
  const answer = await fetch(`${app.relayUrl}/rail?kind=tra&from=1000&to=3300`);
  const [late, cancelled] = (await answer.json()).trains.filter(({ dep }) => dep >= '08:06');
  await app.control.send('rail/delay', { trainNo: late.trainNo, minutes: 25 });
  await app.control.send('rail/cancel', { trainNo: cancelled.trainNo });
  await app.control.send('rail/alert', {
    kind: 'tra',
    title: '號誌故障',
    description: '單線雙向行車',
  });
  await app.control.setClock(now);
}

export const RAIL_SCENES = {
  rail: { link: 'rail', steps: trains },
  'rail-empty': { link: 'rail', stores: {} },
  'rail-late': { link: 'rail', now: LATE },
  'rail-stale': {
    link: 'rail',
    async steps(app) {
      await trains(app);
      await goOffline(app);
    },
  },
  'rail-offline': { link: 'rail', phone: { online: false } },
  'rail-failed': {
    link: 'rail',
    async steps(app, { common, rail }) {
      await app.control.startOutage('serverError');
      await tap(app, common.modes.thsr, 'tab');
      await app.text(rail.failed).waitFor();
    },
  },
  'rail-high-speed': {
    link: 'rail',
    steps: (app, words) => tap(app, words.common.modes.thsr, 'tab'),
  },
  'rail-picker': {
    link: 'rail',
    steps: pickDestination,
  },
  'rail-train': { link: 'rail', steps: (app) => row(app, 'journey').click() },
  'rail-loading': { link: 'rail', unanswered: ['rail'], steps: skeleton },
  'rail-disrupted': {
    link: 'rail',
    prepare: disrupt,
    steps: (app, { rail }) => first(app.text(rail.cancelled)).waitFor(),
  },
  'rail-change': { link: 'rail', stores: { 'rail-pairs': TO_SHIFEN }, steps: trains },
  'rail-same-station': {
    link: 'rail',
    async steps(app, words) {
      await pickDestination(app, words);
      await app.sheet.getByRole('button', { name: words.rail.picker.nearest }).click();
      await app.text(words.rail.sameStation).waitFor();
    },
  },
  'rail-picker-nothing': {
    link: 'rail',
    steps: (app, { pairs }) => searchPicker(app, pairs.to, 'zzzz'),
  },
  'rail-station': { link: 'search', steps: openStation },
  'rail-station-late': { link: 'search', now: '2027-01-07T23:58:00+08:00', steps: openStation },
};
