import { tap } from './steps.ts';

export const SETTINGS_SCENES = {
  welcome: { stores: { onboarding: null } },
  'welcome-location': {
    stores: { onboarding: null },
    steps: (app, words) => tap(app, words.onboarding.welcome.action),
  },
  'welcome-notifications': {
    stores: { onboarding: null },
    async steps(app, { onboarding }) {
      await tap(app, onboarding.welcome.action);
      await tap(app, onboarding.skip);
    },
  },
  settings: { link: 'settings' },
  'settings-privacy': {
    link: 'settings',
    steps: (app, words) => tap(app, words.settings.privacy.title),
  },
  'settings-credits': {
    link: 'settings',
    steps: (app, words) => tap(app, words.settings.credits.title),
  },
};
