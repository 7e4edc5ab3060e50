import { expect } from '@playwright/test';
import { LATE, goOffline, liveTimes, row, tap } from './steps.ts';

const JADE_MOUNTAIN = { lat: 23.47, lon: 120.957 };
const TOKYO = { lat: 35.68, lon: 139.77 };

// The sheet comes up a few frames after the map.
const nearbyList = (app) => expect(row(app, 'selected-entry')).toBeInViewport();
const nearbyTimes = (app) => liveTimes(app).then(() => nearbyList(app));

const prompt = (app, { nearby }) => expect(app.button(nearby.pickCity)).toBeInViewport();

export const NEARBY_SCENES = {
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
    steps: prompt,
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
  'nearby-unasked': { phone: { locationPermission: 'askable' }, steps: prompt },
  'nearby-cities': {
    phone: { position: TOKYO },
    async steps(app, words) {
      await prompt(app, words);
      await tap(app, words.nearby.pickCity);
      await app.sheet.waitFor();
    },
  },
  'nearby-bikes-failed': {
    relay: { bikes: (request) => request.abort() },
    async steps(app, { nearby }) {
      await nearbyTimes(app);
      await tap(app, nearby.bikes.layer, 'checkbox');
      await app.text(nearby.bikes.failed).waitFor();
    },
  },
};
