export const LATE = '2027-01-07T23:50:00+08:00';

export const first = (locator) => locator.filter({ visible: true }).first();
export const tap = (app, name, role = 'button') =>
  first(app.page.getByRole(role, { name })).click();
export const row = (app, id) => first(app.page.getByTestId(id));
export const liveTimes = (app) =>
  first(app.page.getByTestId('eta').filter({ hasText: /\d/ })).waitFor();
export const anyAnswer = (app) =>
  first(app.page.getByTestId('eta').filter({ hasText: /./ })).waitFor();
export const skeleton = (app) => app.page.getByRole('progressbar').waitFor();
export const search = (app, text) => app.page.getByRole('searchbox').fill(text);
const openPicker = (app, end) => tap(app, new RegExp(`^${end}[，,]`));
export const pickDestination = (app, { pairs }) => openPicker(app, pairs.to);

export async function searchPicker(app, end, text) {
  await openPicker(app, end);
  await app.sheet.getByRole('textbox').fill(text);
}

export const answerWith = (json) => (request) =>
  request.fulfill({ json, headers: { 'access-control-allow-origin': '*' } });

export async function goOffline(app) {
  await app.steer({ online: false });
  await app.page.clock.fastForward(5000);
}
