import '@expo/metro-runtime';
import { App } from '@lailo/mobile/src/App.tsx';
import { registerRootComponent } from 'expo';
import { treatMouseAsFinger } from './browser/finger.ts';
import { createBrowserDevice } from './browser/index.ts';
import { NotificationBanners } from './browser/reminders/NotificationBanners.tsx';
import { TextSize } from './browser/TextSize.tsx';
import { Panel } from './panel/Panel.tsx';
import { showsPanel } from './panel/phone-frame.ts';

async function startApp(): Promise<void> {
  treatMouseAsFinger();
  const device = await createBrowserDevice();
  registerRootComponent(() => (
    <TextSize>
      <App device={device} />
      <NotificationBanners />
    </TextSize>
  ));
}

if (showsPanel) registerRootComponent(Panel);
else void startApp();
