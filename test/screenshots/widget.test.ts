import { join } from 'node:path';
import { expect, test } from '../support/journey.ts';
import { panelOf, WIDE } from '../support/panel.ts';

test.use({ ...WIDE, deviceScaleFactor: 2 });

test('the picture in Android’s list of widgets', async ({ app, page }) => {
  const { tap, press, figure } = panelOf(page);
  await app.open('stop/TPE15250');
  await press('Widget');
  await tap('釘選到小工具');
  await expect(figure('medium widget')).toContainText('更新');
  await figure('medium widget').screenshot({
    path: join(import.meta.dirname, '../../apps/mobile/assets/widget-preview.png'),
    omitBackground: true,
    style: '.dev-page { background: none !important } .dev-widget { box-shadow: none !important }',
  });
});
