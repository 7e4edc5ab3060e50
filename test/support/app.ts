import { expect } from '@playwright/test';

async function layoutOfNextFrame() {
  // The page's clock fakes requestAnimationFrame, but an observer still waits for a real frame.
  await new Promise((drawn) => {
    new ResizeObserver((_, observer) => drawn(observer.disconnect())).observe(document.body);
  });
  const boxes = [...document.body.querySelectorAll('*')].map((e) => e.getBoundingClientRect());
  return boxes.map(({ x, y, width, height }) => [x, y, width, height]).join();
}

/** The app in the pretend phone, as a journey handles it. */
export class App {
  constructor(page, { simulatorUrl, relayUrl }, control) {
    Object.assign(this, { page, simulatorUrl, relayUrl, control });
  }

  /**
   * Starts the app at a deep link, such as `route/TPE16111?dir=0`. `phone` sets position,
   * permissions and `fontScale`, and `stores` gives stored state by store name.
   */
  async open(link = '', { phone = {}, stores = {} } = {}) {
    await this.page.clock.install();
    await this.page.addInitScript(
      ({ phone, stores }) => {
        // A reload finds what the app itself has stored.
        if (sessionStorage.getItem('seeded')) return;
        sessionStorage.setItem('seeded', 'yes');
        sessionStorage.setItem('lailo-dev.phone', JSON.stringify({ state: phone, version: 0 }));
        for (const [name, state] of Object.entries(stores)) {
          if (state) localStorage.setItem(`lailo.${name}`, JSON.stringify({ version: 1, state }));
        }
      },
      { phone, stores: { onboarding: { finished: true }, ...stores } },
    );
    const url = new URL(link, process.env.APP_URL);
    url.searchParams.set('simulator', this.simulatorUrl);
    await this.page.goto(url.href, { timeout: 90_000 });
    await this.started();
  }

  async restart() {
    await this.page.reload();
    await this.started();
  }

  started() {
    return this.page.getByRole('button').first().waitFor({ timeout: 60_000 });
  }

  /** Waits until nothing moves: sheets slide and lists measure with no signal that they are done. */
  async settled() {
    const layouts = [];
    await expect(async () => {
      layouts.push(await this.page.evaluate(layoutOfNextFrame));
      expect(layouts.length >= 4 && new Set(layouts.slice(-4)).size === 1).toBe(true);
    }).toPass({ intervals: [80], timeout: 30_000 });
  }

  /** Changes the pretend phone: `online`, `position`, `fontScale` or a permission. */
  steer(changes) {
    return this.page.evaluate((changes) => window.steerPhone(changes), changes);
  }

  /** Airplane mode: no request leaves the page. */
  setOffline(offline) {
    return this.page.context().setOffline(offline);
  }

  /** Moves the shared clock and the page's timers on together, so that refreshes fall due. */
  async letPass(seconds) {
    await this.control.advanceClock(seconds * 1000);
    await this.page.clock.fastForward(seconds * 1000);
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  tab(name) {
    return this.page.getByRole('tab', { name, exact: true });
  }

  /** Screens that are out of sight stay in the page, so text is looked for in view. */
  text(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  get sheet() {
    return this.page.getByRole('dialog');
  }
}
