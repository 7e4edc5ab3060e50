import { expect, test } from '../support/journey.ts';

const ROUTE_307 = 'TPE16111';
const AT_MAIN_STATION = { routeId: ROUTE_307, stopId: 'TPE15250' };

const notifications = (app) => app.page.getByTestId('notification');
const lead = (app, minutes) => app.sheet.getByRole('radio', { name: `${minutes} 分`, exact: true });
const stored = (app) =>
  app.page.evaluate(() => JSON.parse(localStorage.getItem('lailo.reminders'))?.state);
const states = async (app) => (await stored(app))?.reminders.map(({ state }) => state) ?? [];

async function stateOnRelay(app, stack) {
  const [{ id }] = (await stored(app)).reminders;
  const secret = await app.page.evaluate(() => localStorage.getItem('lailo-dev.install-secret'));
  const headers = { authorization: `Bearer ${secret}` };
  return (await (await fetch(`${stack.relayUrl}/reminders/${id}`, { headers })).json()).state;
}

async function openSheet(app, { seconds = 720, ...options } = {}) {
  const bus = await app.control.setEta({ ...AT_MAIN_STATION, seconds });
  await app.open(`route/${ROUTE_307}?dir=0&stop=TPE15250`, options);
  await app.button(/^臺北車站\(忠孝\)，/).click();
  await expect(app.sheet.getByTestId('eta')).toContainText(/分|進站中/);
  return bus;
}

async function confirm(app, label = '設定提醒') {
  await app.button(label).click();
  await expect(app.sheet).toBeHidden();
}

async function openFavourites(app) {
  await app.button('返回').click();
  await app.tab('最愛').click();
}

/** The relay sees an order at its next poll. */
async function order(app, given) {
  await given;
  await app.control.advanceClock(20_000);
}

test('@acceptance a 5-minute reminder fires once at 290 s', async ({ app, control }) => {
  await openSheet(app);
  await lead(app, 5).click();
  await confirm(app);
  await expect(app.button(/^臺北車站\(忠孝\)，/)).toContainText('5 分');
  await openFavourites(app);
  await expect(app.page.getByTestId('reminder')).toContainText('到站前 5 分鐘通知你');
  await expect(notifications(app)).toHaveCount(0);

  await order(app, control.setEta({ ...AT_MAIN_STATION, seconds: 290 }));
  await expect(notifications(app)).toHaveText([/307 再 4 分鐘到站.*臺北車站\(忠孝\)/]);
  await expect(app.page.getByTestId('reminder')).toContainText(/已在 08:0\d 通知你/);

  await app.restart();
  expect(await states(app)).toEqual(['fired']);
  await expect(notifications(app)).toHaveCount(1);
  await notifications(app).getByText('307').click();
  await expect(app.button(/^臺北車站\(忠孝\)，/).getByTestId('rider-stop')).toBeInViewport();
});

test('a tap that starts the app opens the route at that stop', async ({ app }) => {
  const launchedBy = `lailo://route/${ROUTE_307}?dir=0&stop=TPE15250`;
  await app.open('', { phone: { launchedBy, position: null } });
  await expect(app.button(/^臺北車站\(忠孝\)，/).getByTestId('rider-stop')).toBeInViewport();
  await app.button('返回').click();
  await expect(app.tab('最愛')).toBeVisible();
});

test('@acceptance a bus that has passed expires it silently', async ({ app, control }) => {
  await openSheet(app);
  await confirm(app);
  await openFavourites(app);
  await order(app, control.passStop(AT_MAIN_STATION));
  await expect(app.page.getByTestId('reminder')).toContainText('提醒已失效・車子已過站');
  expect(await states(app)).toEqual(['expired']);
  await expect(notifications(app)).toHaveCount(0);
});

test('offers only leads that lie ahead, or the following bus', async ({ app }) => {
  await openSheet(app, { seconds: 295 });
  await expect(app.sheet).toContainText('這班車 5 分鐘內就到了');
  await expect(lead(app, 5)).toBeDisabled();
  await expect(lead(app, 3)).toBeChecked();

  await app.sheet.getByRole('switch', { name: '改等下一班' }).click();
  await lead(app, 10).click();
  await confirm(app);
  expect((await stored(app)).reminders).toMatchObject([
    { state: 'armed', leadMin: 10, following: true },
  ]);
});

test('says that it is the last bus, in the sheet and the reminder', async ({ app, control }) => {
  await control.setStatus({ ...AT_MAIN_STATION, status: 'lastBus' });
  await openSheet(app);
  await expect(app.sheet).toContainText('這是今天的末班車');
  await confirm(app);
  await order(app, control.bringClose(AT_MAIN_STATION));
  await expect(notifications(app)).toHaveText([/^末班車 307/]);
});

test('a skipped stop takes no reminder, and says why', async ({ app, control }) => {
  await control.setStatus({ ...AT_MAIN_STATION, status: 'skipped' });
  await app.open(`route/${ROUTE_307}?dir=0&stop=TPE15250`);
  await app.button(/^臺北車站\(忠孝\)，/).click();
  await expect(app.sheet).toContainText('這一站目前交管不停靠');
  await expect(app.button('設定提醒')).toHaveCount(0);
});

test('an alighting reminder follows the confirmed plate', async ({ app, control }) => {
  const { plate } = await openSheet(app, { seconds: 100 });
  await app.tab('下車提醒').click();
  await app.sheet.getByRole('button', { name: /^捷運南京復興站/ }).click();
  await expect(app.sheet.getByRole('radio', { checked: true })).toContainText(plate);
  await confirm(app);
  await openFavourites(app);
  await expect(app.page.getByTestId('countdown')).toContainText(/307 到 捷運南京復興站還有 \d+ 站/);

  await order(app, control.passStop({ ...AT_MAIN_STATION, plate }));
  const { patterns } = await control.route(ROUTE_307);
  const { stops } = patterns.find(({ buses }) => buses.some((bus) => bus.plate === plate));
  const { stopId } = stops.find(({ name }) => name === '捷運南京復興站');
  await expect(notifications(app)).toHaveCount(0);
  await order(app, control.setEta({ routeId: ROUTE_307, stopId, plate, seconds: 70 }));
  await expect(notifications(app)).toHaveText([/捷運南京復興站.*請準備下車。$/]);
});

test('a countdown runs above the tabs until the bus has come', async ({ app, page, control }) => {
  await openSheet(app);
  await confirm(app, '只開倒數');
  await app.restart();
  const bar = page.getByTestId('countdown');
  await expect(bar).toContainText('307・臺北車站(忠孝)');
  await order(app, control.setEta({ ...AT_MAIN_STATION, seconds: 255 }));
  await expect(bar.getByTestId('eta')).toHaveText('3 分');
  await order(app, control.passStop(AT_MAIN_STATION));
  await expect(bar).toBeHidden();
  expect(await states(app)).toEqual([]);
});

test('without permission it explains why and leads to the settings', async ({ app, page }) => {
  await openSheet(app, { phone: { notificationPermission: 'denied' } });
  await expect(app.sheet).toContainText('需要通知權限');
  await expect(app.button('設定提醒')).toHaveCount(0);
  page.once('dialog', (settings) => settings.accept());
  await app.button('前往系統設定').click();
  await confirm(app);
  expect(await states(app)).toEqual(['armed']);
});

test('with the relay down, nothing is saved', async ({ app, stack }) => {
  await openSheet(app);
  await stack.stopRelay();
  await app.button('設定提醒').click();
  await expect(app.sheet).toContainText('連不上伺服器，還沒有設定成功');
  expect(await states(app)).toEqual([]);
});

test('Retry sets it, and a cancel made offline is sent later', async ({ app, stack }) => {
  await openSheet(app);
  await app.setOffline(true);
  await app.button('設定提醒').click();
  await expect(app.sheet).toContainText('還沒有設定成功');
  await app.setOffline(false);
  await app.sheet.getByRole('button', { name: '重試' }).click();
  await expect(app.sheet).toBeHidden();

  await openFavourites(app);
  await app.setOffline(true);
  await app.button('取消提醒').click();
  await expect(app.page.getByTestId('reminder')).toHaveCount(0);
  expect(await stateOnRelay(app, stack)).toBe('armed');
  await app.setOffline(false);
  await expect.poll(() => stateOnRelay(app, stack)).toBe('cancelled');
});

test('the backup alarm rings when the relay has gone silent', async ({ app, stack }) => {
  await openSheet(app, { seconds: 480 });
  await confirm(app);
  await stack.stopRelay();
  await app.letPass(230);
  await expect.poll(() => states(app), { timeout: 40_000 }).toEqual(['fired']);
  await expect(notifications(app)).toHaveText([/307 再 [34] 分鐘到站.*即時動態已中斷/]);
});
