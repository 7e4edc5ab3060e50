import { expect, national, test } from '../support/journey.ts';

const TO_TAICHUNG = { kind: 'tra', from: '1000', to: '3300' };
const TO_ZUOYING = { kind: 'thsr', from: '1000', to: '1070' };

const openPair = (app, pair) =>
  app.open('rail', { stores: { 'rail-pairs': { starred: [], recent: [pair] } } });
const rows = (page) => page.getByTestId('journey').filter({ visible: true });
const rowOf = (app, { trainNo }) => app.button(new RegExp(`^\\S+ ${trainNo} 次，`));
const filter = (page, name) => page.getByRole('checkbox', { name });

const clockAfter = (iso, minutes) =>
  new Date(Date.parse(iso) + (8 * 60 + minutes) * 60_000).toISOString().slice(11, 16);

async function timetableOf(stack, pair) {
  return (await fetch(`${stack.relayUrl}/rail?${new URLSearchParams(pair)}`)).json();
}

/** The trains from 09:00, with the clock put ten minutes before the first. */
async function beforeMorningTrains(stack, control) {
  const { trains } = await timetableOf(stack, TO_TAICHUNG);
  const later = trains.filter(({ dep }) => dep >= '09:00');
  await control.setClock(Date.parse(later[0].departsAt) - 10 * 60_000);
  return later;
}

/** From the top of the screen down, since a list reuses its rows in any order. */
async function departuresShown(page) {
  await expect(rows(page).nth(3)).toBeInViewport();
  return rows(page).evaluateAll((all) =>
    all
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => /\d\d:\d\d/.exec(row.textContent)[0]),
  );
}

test('@acceptance high-speed trains from Taipei to Zuoying are sorted by departure', async ({
  app,
  page,
}) => {
  await app.open();
  await app.button('高鐵').click();
  await expect(app.button('出發，台北')).toBeVisible();
  await app.button('選擇抵達站').click();
  await page.getByLabel('搜尋車站或縣市').fill('高雄');
  await app.button(/^左營 高雄市/).click();

  await expect(app.text('今天・1 月 7 日 週四')).toBeVisible();
  const departures = await departuresShown(page);
  expect(departures).toEqual(departures.toSorted());
  expect(departures[0]).toMatch(/^08:[0-3]/);
  await expect(rows(page).first()).toContainText(/\$1,490.*標準(有位|剩少量|售完)商務/);

  await app.button(/^已開出 \d+ 班$/).click();
  await expect(app.button(/，06:\d\d 開，.*已開出/).first()).toBeInViewport();
});

test('a late train shows its expected times, and stays until it has left', async ({
  app,
  stack,
  control,
}) => {
  const [train] = await beforeMorningTrains(stack, control);
  await control.send('rail/delay', { trainNo: train.trainNo, minutes: 25 });
  await openPair(app, TO_TAICHUNG);
  await expect(rowOf(app, train)).toContainText(`晚 25 分${clockAfter(train.departsAt, 25)}`);
  await expect(rowOf(app, train)).toContainText(`原定 ${train.dep} – ${train.arr}`);

  await app.letPass(25 * 60);
  await expect(rowOf(app, train)).toContainText(/分後開晚 25 分.*月台/);
  await app.letPass(12 * 60);
  await expect(rowOf(app, train)).toBeHidden();
});

test('shows a cancellation and an alert, and calls no unreported train on time', async ({
  app,
  stack,
  control,
}) => {
  const [unreported, cancelled] = await beforeMorningTrains(stack, control);
  await control.send('rail/delay', { trainNo: unreported.trainNo, minutes: null });
  await control.send('rail/cancel', { trainNo: cancelled.trainNo });
  await openPair(app, TO_TAICHUNG);
  await expect(rowOf(app, cancelled)).toContainText('停駛', { timeout: 60_000 });
  await expect(rowOf(app, unreported)).toContainText('分後開');
  await expect(rowOf(app, unreported)).not.toContainText('準點');
  await expect(app.text('全線營運正常')).toBeHidden();

  await control.send('rail/alert', { kind: 'tra', title: '號誌故障', description: '單線雙向行車' });
  await app.letPass(180);
  await expect(app.text('號誌故障')).toBeVisible();
  await app.button('詳情').click();
  await expect(app.sheet).toContainText('單線雙向行車');
});

test('offers a change to a branch line with its fare, and opens the second train', async ({
  app,
  page,
}) => {
  await openPair(app, { kind: 'tra', from: '1000', to: '7332' });
  await expect(rows(page).first()).toContainText(/轉乘 1 次.*\$\d+/);
  await app
    .button(/^在.+轉 \d\d:\d\d 的區間 \d+ 次・等 \d+\s分$/)
    .first()
    .click();
  await expect(app.button(/^十分，\d\d:\d\d 到，.*下車/)).toBeVisible();
});

test('filters leave only the trains that suit', async ({ app, page }) => {
  await openPair(app, TO_TAICHUNG);
  const seatsOnly = rows(page).filter({ hasText: /自強3000|普悠瑪|太魯閣/ });
  await expect(seatsOnly.first()).toBeVisible();
  await filter(page, '可刷電子票證').click();
  await expect(seatsOnly).toHaveCount(0);
  await filter(page, '對號列車').click();
  await expect(rows(page).filter({ hasText: '區間' })).toHaveCount(0);
  await expect(rows(page).first()).toContainText(/自強|莒光/);
});

test('a train leads to its calls and fares, and on to a station’s board', async ({
  app,
  page,
  stack,
  control,
}) => {
  const [train] = await beforeMorningTrains(stack, control);
  await control.send('rail/delay', { trainNo: train.trainNo, minutes: 3 });
  await openPair(app, TO_TAICHUNG);
  await rowOf(app, train).click();

  await expect(page.getByTestId('train-position')).toBeVisible();
  await expect(app.button(/^臺中，.*下車/)).toContainText(clockAfter(train.arrivesAt, 3));
  await expect(app.text(`全票$${train.fare}`)).toBeVisible();
  await expect(page.getByRole('link', { name: '前往台鐵訂票' })).toBeVisible();

  await app.button(/^臺北，.*上車/).click();
  await app.tab('南下').click();
  await expect(
    app.button(new RegExp(`開，往 .* ${train.trainNo} 次.*晚 3 分，\\w+ 月台`)),
  ).toBeVisible();
  await app
    .button(/^台北車站 捷運/)
    .first()
    .waitFor();
});

test('a pair seen today opens offline after a restart, and not the next day', async ({
  app,
  page,
}) => {
  await openPair(app, TO_ZUOYING);
  await expect(rows(page).first()).toBeVisible();
  await app.steer({ online: false });
  await app.letPass(2 * 60 * 60);
  await app.restart();
  await app.button('高鐵').click();
  await expect(app.text(/^目前離線，顯示今天 08:0\d 的資料$/)).toBeVisible();
  expect((await departuresShown(page))[0]).toMatch(/^10:/);

  await app.letPass(22 * 60 * 60);
  await expect(app.text('需要網路連線才能查詢今天的班次。')).toBeVisible();
  await expect(rows(page)).toHaveCount(0);
});

test('says how old the times are while TDX is down', async ({ app, page, control }) => {
  await openPair(app, TO_TAICHUNG);
  await expect(rows(page).first()).toBeVisible();
  await control.startOutage('serverError');
  await app.letPass(10 * 60);
  await expect(app.text('暫時沒有誤點資訊，以下為表定時間')).toBeVisible();
  await expect(app.text('準點')).toHaveCount(0);
  await app.letPass(60 * 60);
  await expect(app.text(/^這是今天 08:0\d 的資料/)).toBeVisible();
});

test('swaps, carries a trip between operators, and stars it for Favourites', async ({ app }) => {
  await openPair(app, { kind: 'tra', from: '1000', to: '4400' });
  await app.button('對調出發與抵達').click();
  await app.tab('高鐵').click();
  await expect(app.button('出發，左營')).toBeVisible();
  await app.button('加入最愛').click();
  await app.tab('台鐵').click();
  await expect(app.button('出發，高雄')).toBeVisible();

  await app.restart();
  await app.tab('最愛').click();
  await expect(app.button(/^左營 到 台北/)).toContainText(/高鐵 \d+ 次.*08:\d\d$/);
});

test('after the last train, it leads to the coaches between the two cities', async ({
  app,
  control,
}) => {
  await control.setClock(Date.parse('2027-01-07T23:50:00+08:00'));
  await app.open('rail');
  await app.button('宜蘭').click();
  await app.button('改查客運').click();
  await expect(app.button('出發，臺北市')).toBeVisible();
  await expect(app.button('抵達，宜蘭縣')).toBeVisible();
});

test('says what is wrong with an unknown station, or the same one twice', async ({ app }) => {
  await openPair(app, { kind: 'tra', from: '1000', to: '9999' });
  await expect(app.text('找不到這個車站，請重新選擇。')).toBeVisible();
  await app.button('選擇抵達站').click();
  await app.button(/^臺北 離你最近/).click();
  await expect(app.text('出發與抵達是同一站，請換一個車站。')).toBeVisible();
});

test.describe('at midnight in Taiwan, on a phone set to Los Angeles', () => {
  test.use({ now: '2027-01-07T23:40:00+08:00', timezoneId: 'America/Los_Angeles' });

  test('marks the next day, then lists last night’s train among the new day’s', async ({
    app,
    stack,
    control,
  }) => {
    const pair = national
      ? { kind: 'tra', from: '0960', to: '0930' }
      : { kind: 'tra', from: '1000', to: '1080' };
    const last = (await timetableOf(stack, pair)).trains.at(-1);
    await openPair(app, pair);
    await expect(app.text('今天・1 月 7 日 週四')).toBeVisible();
    await expect(rowOf(app, last)).toContainText(/午夜後開末班車.*隔日/);

    await control.send('rail/delay', { trainNo: last.trainNo, minutes: 15 });
    await app.letPass(40 * 60);
    await expect(app.text('今天・1 月 8 日 週五')).toBeVisible();
    await expect(rowOf(app, last)).toContainText(`晚 15 分${clockAfter(last.departsAt, 15)}`);
    await expect(rowOf(app, last)).not.toContainText('隔日');
    await expect(app.button(/，0[56]:\d\d 開，/).first()).toBeVisible();
  });
});
