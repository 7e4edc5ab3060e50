import { join } from 'node:path';
import { Control } from '@lailo/dev/simulator/control/client.ts';
import { TYPESCRIPT } from '@lailo/dev/stack/paths.ts';
import { test as base, expect } from '@playwright/test';
import { execaNode } from 'execa';
import { App } from './app.ts';

export { expect };

/** Whether the journeys run on the whole country instead of the sample. */
export const national = !!process.env.SNAPSHOT_DIR;

/** Often the log is all that is kept of a failed run. */
async function printPage(page, title) {
  const messages = (await page.consoleMessages()).filter((message) => message.type() === 'error');
  const shown = await page.locator('body').ariaSnapshot();
  console.log([`The page after "${title}":`, ...messages.map((m) => m.text()), shown].join('\n'));
}

/** Each test has its own relay, simulator and database, so it inherits no armed reminders. */
export const test = base.extend({
  now: ['2027-01-07T08:00:00+08:00', { option: true }],

  askStackHost: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
    async ({}, use) => {
      const host = execaNode(join(import.meta.dirname, 'stack-host.ts'), {
        ...TYPESCRIPT,
        stdio: 'inherit',
      });
      async function ask(command, argument) {
        const [{ result }] = await Promise.all([
          host.getOneMessage(),
          host.sendMessage({ command, argument }),
        ]);
        return result;
      }
      // The first start may build the bundle, which shouldn't count against a test's time.
      await ask('start');
      await ask('stop');
      await use(ask);
      host.disconnect();
      await host;
    },
    { scope: 'worker', timeout: 900_000 },
  ],

  async stack({ askStackHost, now }, use) {
    const addresses = await askStackHost('start', Date.parse(now));
    await use({ ...addresses, stopRelay: () => askStackHost('stopRelay') });
    await askStackHost('stop');
  },

  control: ({ stack }, use) => use(new Control(stack.simulatorUrl)),

  async app({ page, stack, control }, use, testInfo) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await use(new App(page, stack, control));
    if (testInfo.status !== testInfo.expectedStatus) await printPage(page, testInfo.title);
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },
});
