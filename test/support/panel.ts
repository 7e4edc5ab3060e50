export const WIDE = { viewport: { width: 1280, height: 1040 } };

/** The dev page: the app in its frame, beside the previews of what it shows outside itself. */
export function panelOf(page) {
  const phone = page.frameLocator('iframe');
  const exactly = (name) => ({ name, exact: true });
  return {
    phone,
    tap: (name) => phone.getByRole('button', exactly(name)).first().click(),
    press: (name) => page.getByRole('button', exactly(name)).click(),
    figure: (name) => page.getByRole('figure', exactly(name)),
    go: (link) => page.evaluate((link) => window.frames[0].location.assign(`/${link}`), link),
  };
}
