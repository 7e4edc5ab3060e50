import { expect, test } from '../support/journey.ts';
import { textFaults } from '../support/text-faults.ts';

test("text follows the phone's setting, up to its cap", async ({ app, page }) => {
  await app.open('search', { phone: { fontScale: 3 } });
  const chip = app.button('台鐵').getByText('台鐵');
  await expect(chip).toHaveCSS('font-size', '30px');
  await expect(chip).toHaveCSS('line-height', '40px');
  await expect(page.getByRole('searchbox')).toHaveCSS('font-size', '34px');
  await expect(app.tab('搜尋').getByText('搜尋')).toHaveCSS('font-size', '12.1px');

  await app.steer({ fontScale: 1 });
  await expect(chip).toHaveCSS('font-size', '15px');
  await expect(page.getByRole('searchbox')).toHaveCSS('font-size', '17px');
});

test('the check of large text finds each kind of fault', async ({ page }) => {
  await page.setContent(`
    <p style="width: 30px; overflow-wrap: break-word">Central</p>
    <p style="width: 30px; overflow: hidden">Narrow</p>
    <p style="height: 8px; overflow: hidden">Low</p>
    <p style="width: 30px; background: tan">Spilling</p>
    <p style="position: fixed; right: -20px">Outside</p>
    <p style="height: 0; margin: 0">Under</p><p style="margin: 0">Over</p>
    <input style="width: 30px" placeholder="Prompt">
    <p style="width: 30px; overflow: auto">Scrolling</p>
    <p style="width: 60px">Two sound lines</p>`);
  expect(await textFaults(page)).toEqual([
    'broken: Central',
    'clipped: Narrow',
    'clipped: Low',
    'clipped: Spilling',
    'clipped: Outside',
    'overlapping: Under / Over',
    'clipped: Prompt',
  ]);
});
