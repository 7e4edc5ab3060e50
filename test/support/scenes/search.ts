import { goOffline, search, tap } from './steps.ts';

async function startSaving(app, { places }) {
  await search(app, '市府路1號');
  await tap(app, new RegExp(places.saveNamed.replace('{{name}}', '.+')));
  await app.sheet.waitFor();
  await app.settled();
}

export const SEARCH_SCENES = {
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
  'search-recent': {
    link: 'search',
    async steps(app, { common }) {
      await search(app, '307');
      await tap(app, /^307[，,]/);
      await tap(app, common.back);
      await search(app, '');
    },
  },
  'save-place': { link: 'search', steps: startSaving },
  'save-place-replacing': {
    link: 'search',
    async steps(app, words) {
      await startSaving(app, words);
      await app.sheet.getByRole('tab').first().click();
      await app.sheet.getByRole('status').waitFor();
    },
  },
};
