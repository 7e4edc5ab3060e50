import '@expo/metro-runtime';
import { App } from '@lailo/mobile/src/App.tsx';
import { registerRootComponent } from 'expo';
import { createBrowserDevice } from './browser/index.ts';
import { NotificationBanners } from './browser/reminders/NotificationBanners.tsx';
import { DevPage } from './panel/DevPage.tsx';

void createBrowserDevice().then((device) =>
  registerRootComponent(() => (
    <DevPage device={device}>
      <App device={device} />
      <NotificationBanners />
    </DevPage>
  )),
);
