import AxeBuilder from '@axe-core/playwright';
import { bareText } from '../support/bare-text.ts';
import { expect, test } from '../support/journey.ts';
import { SCENES, SMALL_PHONE, stage } from '../support/scenes.ts';
import { textFaults } from '../support/text-faults.ts';

// English is the longer, and has words to break.
test.use({ locale: 'en-GB' });

for (const [name, scene] of Object.entries(SCENES)) {
  test(`${name} has no serious accessibility fault`, async ({ app, page, locale }) => {
    await stage(app, scene, locale);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
    expect(serious).toEqual([]);
    expect(await bareText(page), 'text outside a Text').toEqual([]);

    await page.setViewportSize(SMALL_PHONE);
    await app.steer({ fontScale: 2 });
    await app.settled();
    expect(await textFaults(page), 'with text at 200%').toEqual([]);
  });
}
