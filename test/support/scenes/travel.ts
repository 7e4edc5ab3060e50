import { expect } from '@playwright/test';
import { first, goOffline, liveTimes, row, tap } from './steps.ts';

const LATE = '2027-01-07T23:50:00+08:00';
const JADE_MOUNTAIN = { lat: 23.47, lon: 120.957 };
const TOKYO = { lat: 35.68, lon: 139.77 };

const search = (app, text) => app.page.getByRole('searchbox').fill(text);
const pickDestination = (app, { pairs }) => tap(app, new RegExp(`^${pairs.to}[，,]`));

// The sheet comes up a few frames after the map.
const nearbyList = (app) => expect(row(app, 'selected-entry')).toBeInViewport();
const nearbyTimes = (app) => liveTimes(app).then(() => nearbyList(app));

export const TRAVEL_SCENES = {
  nearby: { steps: nearbyTimes },
  'nearby-late': { now: LATE, steps: nearbyList },
  'nearby-stale': {
    async steps(app) {
      await nearbyTimes(app);
      await app.control.startOutage('serverError');
      await app.letPass(100);
    },
  },
  'nearby-place': {
    link: 'favourites',
    async steps(app) {
      await tap(app, '市府路1號');
      await nearbyList(app);
    },
  },
  'nearby-bikes': {
    async steps(app, { nearby }) {
      await liveTimes(app);
      await Promise.all([
        app.page.waitForResponse(/\/bikes/),
        tap(app, nearby.bikes.layer, 'checkbox'),
      ]);
    },
  },
  'nearby-denied': {
    phone: { locationPermission: 'denied' },
    steps: (app, { nearby }) => expect(app.button(nearby.pickCity)).toBeInViewport(),
  },
  'nearby-offline': { steps: goOffline },
  'nearby-nothing': {
    phone: { position: JADE_MOUNTAIN },
    steps: (app, { nearby }) => app.button(nearby.widen).waitFor(),
  },
  'nearby-abroad': {
    phone: { position: TOKYO },
    steps: (app, { nearby }) => app.text(nearby.prompts.abroad).waitFor(),
  },
  search: { link: 'search' },
  'search-routes': {
    link: 'search',
    steps: async (app) => {
      for (const key of '18') await app.button(key).click();
    },
  },
  'search-names': {
    link: 'search',
    steps: (app) => search(app, '市政府'),
  },
  'search-nothing': {
    link: 'search',
    steps: (app) => search(app, 'zzzz'),
  },
  'search-offline': {
    link: 'search',
    async steps(app) {
      await goOffline(app);
      await search(app, '市府路1號');
    },
  },
  'save-place': {
    link: 'search',
    async steps(app, { places }) {
      await search(app, '市府路1號');
      await tap(app, new RegExp(places.saveNamed.replace('{{name}}', '.+')));
      await app.sheet.waitFor();
    },
  },
  coach: { link: 'coach', steps: (app) => row(app, 'ride').waitFor() },
  'coach-empty': { link: 'coach', stores: {} },
  'coach-picker': {
    link: 'coach',
    steps: pickDestination,
  },
  'coach-trip': {
    link: 'coach',
    steps: (app) => first(row(app, 'ride').getByRole('button')).click(),
  },
  'coach-late': { link: 'coach', now: LATE },
  'coach-offline': { link: 'coach', steps: goOffline },
  rail: { link: 'rail', steps: (app) => row(app, 'journey').waitFor() },
  'rail-empty': { link: 'rail', stores: {} },
  'rail-late': { link: 'rail', now: LATE },
  'rail-stale': {
    link: 'rail',
    async steps(app) {
      await row(app, 'journey').waitFor();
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
  'rail-station': {
    link: 'search',
    async steps(app, words) {
      await search(app, '臺中');
      const stations = app.page.getByRole('group', { name: words.search.groups.stations });
      await first(stations.getByRole('button', { name: words.common.modes.tra })).click();
    },
  },
  metro: { link: 'metro' },
  'metro-diagram': {
    link: 'metro',
    steps: (app, { metro }) => tap(app, metro.views.diagram, 'tab'),
  },
  'metro-list': {
    link: 'metro',
    async steps(app, { metro }) {
      await tap(app, metro.systems.TYMC, 'radio');
      await tap(app, metro.views.list, 'tab');
    },
  },
  'metro-station': { link: 'route/TRTC-BL', steps: (app) => tap(app, 'BL12') },
  'metro-station-late': { link: 'route/TRTC-BL', now: LATE, steps: (app) => tap(app, 'BL12') },
};
