import { national } from '../journey.ts';
import { LATE, first, goOffline, pickDestination, row, searchPicker, tap } from './steps.ts';

const terminal = (city, zh, en, lat, lon) => ({
  kind: 'terminal',
  city,
  name: { zh, en },
  lat,
  lon,
});
const CITY_HALL = terminal('Taipei', '市府轉運站', 'City Hall Bus Station', 25.0406, 121.5646);
const YILAN = terminal('YilanCounty', '宜蘭轉運站', 'Yilan Bus Station', 24.7512, 121.7594);
const AIRPORT = terminal(
  'Taoyuan',
  '桃園機場第二航廈',
  'Taoyuan Airport Terminal 2',
  25.078,
  121.2327,
);
const KEELUNG = terminal('Keelung', '基隆轉運站', 'Keelung Bus Station', 25.133, 121.739);

const between = (from, to) => ({
  link: 'coach',
  stores: { 'coach-pairs': { starred: [], recent: [{ from, to }] } },
});
const openTrip = (app) => first(row(app, 'ride').getByRole('button')).click();

export const COACH_SCENES = {
  coach: { link: 'coach', steps: (app) => row(app, 'ride').waitFor() },
  'coach-empty': { link: 'coach', stores: {} },
  'coach-picker': {
    link: 'coach',
    steps: pickDestination,
  },
  'coach-trip': {
    link: 'coach',
    steps: openTrip,
  },
  'coach-late': { link: 'coach', now: LATE },
  'coach-offline': { link: 'coach', steps: goOffline },
  'coach-picker-nothing': {
    link: 'coach',
    steps: (app, { pairs }) => searchPicker(app, pairs.to, 'zzzz'),
  },
  'coach-date': { link: 'coach', steps: (app, { coach }) => tap(app, coach.date) },
  'coach-all-gone': {
    ...between(CITY_HALL, AIRPORT),
    now: LATE,
    steps: (app, { coach }) => app.text(coach.allGone).waitFor(),
  },
  'coach-no-direct': {
    ...between(KEELUNG, AIRPORT),
    steps: (app, { coach }) =>
      app.text(new RegExp(coach.noDirect.replace(/{{\w+}}/g, '.+'))).waitFor(),
  },
  // The snapshot holds no coach fares.
  ...(!national && {
    'coach-fares': {
      ...between(CITY_HALL, YILAN),
      async steps(app, { timetable }) {
        await openTrip(app);
        await app.button(timetable.fares).click();
      },
    },
  }),
};
