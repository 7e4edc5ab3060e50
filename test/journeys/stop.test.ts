import { expect, test } from '../support/journey.ts';

const AT_MAIN_STATION = { routeId: 'TPE16111', stopId: 'TPE15250' };

const row307 = (app) => app.button(/^307，往 撫遠街/);

test('@acceptance the last bus wears its badge', async ({ app, control }) => {
  await control.setEta({ ...AT_MAIN_STATION, seconds: 110 });
  await control.setStatus({ ...AT_MAIN_STATION, status: 'lastBus' });
  await app.open('stop/TPE15250');
  await expect(row307(app).getByText('末班車')).toBeVisible();
});

test("lists the soonest first, and a refresh doesn't reorder them", async ({
  app,
  page,
  control,
}) => {
  const rows = page.getByRole('button').filter({ has: page.getByTestId('eta') });
  const topRows = () =>
    rows.evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .slice(0, 4)
        .map((row) => row.ariaLabel),
    );
  await control.setEta({ ...AT_MAIN_STATION, seconds: 50 });
  await app.open('stop/TPE15250');
  await expect(row307(app)).toContainText('進站中');
  const before = await topRows();
  const minutes = before.map((label) =>
    label.includes('進站中') ? 0 : Number(/(\d+) 分鐘後/.exec(label)?.[1] ?? Infinity),
  );
  expect(minutes).toEqual(minutes.toSorted((a, b) => a - b));

  await control.setStatus({ ...AT_MAIN_STATION, status: 'skipped' });
  await app.letPass(20);
  await expect(row307(app)).toContainText('交管不停靠');
  const routeOf = (label) => label.split('，')[0];
  expect((await topRows()).map(routeOf)).toEqual(before.map(routeOf));
});

test('a row leads to its route, at this stop', async ({ app, control }) => {
  await control.setEta({ ...AT_MAIN_STATION, seconds: 50 });
  await app.open('stop/TPE15250');
  await row307(app).click();
  await expect(app.button(/^臺北車站\(忠孝\)，/).getByTestId('rider-stop')).toBeInViewport();
});

test('sorts afresh when it is opened again', async ({ app, control }) => {
  async function openStop() {
    await app.button(/^臺北車站\(忠孝\)，/).click();
    await app.button('此站所有路線').click();
  }
  // Far down a long list, the row isn't drawn at all.
  const top = () =>
    row307(app).evaluateAll(([row]) => row?.getBoundingClientRect().top ?? Infinity);
  await control.setEta({ ...AT_MAIN_STATION, seconds: 50 });
  await app.open('route/TPE16111?dir=0&stop=TPE15250');
  await openStop();
  await expect(row307(app)).toContainText('進站中');
  const before = await top();
  await app.button('返回').click();

  await control.setStatus({ ...AT_MAIN_STATION, status: 'skipped' });
  await app.letPass(20);
  await openStop();
  await expect(app.button(/，往 /).first()).toBeVisible();
  await expect.poll(top).toBeGreaterThan(before + 100);
});
