import './src/device/intl-polyfills.ts';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App.tsx';
import { createDevice } from './src/device/index.ts';
import { handleRemindersInBackground } from './src/device/reminders/index.ts';
import { serveSurfacesInBackground } from './src/device/surfaces/index.ts';

const device = createDevice();

handleRemindersInBackground(device);
serveSurfacesInBackground(device);
registerRootComponent(() => createElement(App, { device }));
