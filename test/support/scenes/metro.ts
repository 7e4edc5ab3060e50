import { LATE, tap } from './steps.ts';

export const METRO_SCENES = {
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
  'metro-timetable': {
    link: 'route/TRTC-BL',
    steps: (app, { route }) => tap(app, route.timetable),
  },
};
