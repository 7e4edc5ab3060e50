export const first = (locator) => locator.filter({ visible: true }).first();
export const tap = (app, name, role = 'button') =>
  first(app.page.getByRole(role, { name })).click();
export const row = (app, id) => first(app.page.getByTestId(id));
export const liveTimes = (app) =>
  first(app.page.getByTestId('eta').filter({ hasText: /\d/ })).waitFor();
export const anyAnswer = (app) =>
  first(app.page.getByTestId('eta').filter({ hasText: /./ })).waitFor();

export async function goOffline(app) {
  await app.steer({ online: false });
  await app.page.clock.fastForward(5000);
}
