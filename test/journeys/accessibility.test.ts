import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support/journey.ts';
import { SCENES, stage } from '../support/scenes.ts';

for (const [name, scene] of Object.entries(SCENES)) {
  test(`${name} has no serious accessibility fault`, async ({ app, page, locale }) => {
    await stage(app, scene, locale);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
    expect(serious).toEqual([]);
  });
}
