import { expect, test } from '../support/journey.ts';
import { SCENES, SMALL_PHONE, stage } from '../support/scenes.ts';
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

test.describe('on a small phone at 200%', () => {
  test.use({ locale: 'en-GB', viewport: SMALL_PHONE });
  const phone = { fontScale: 2 };

  test("a route opens at the rider's stop, under its direction", async ({ app, page, locale }) => {
    await stage(app, { ...SCENES.route, phone }, locale);
    await expect(page.getByTestId('rider-stop')).toBeInViewport({ ratio: 0.8 });
    await expect(app.text('To Fuyuan St.')).toBeInViewport();
  });

  test('the coaches that have left unfold at the latest, and the head scrolls away', async ({
    app,
    page,
    locale,
  }) => {
    await stage(app, { ...SCENES.coach, phone }, locale);
    await app.text(/earlier departures/).click();
    const leftLately = page.getByTestId('ride').filter({ hasText: /^[^:]*07:[45]\d/ });
    await expect
      .poll(() =>
        leftLately.evaluateAll((cards) =>
          cards.some((card) => Math.abs(card.getBoundingClientRect().y) < 50),
        ),
      )
      .toBe(true);
    await expect(page.getByRole('heading', { name: 'Coach' })).not.toBeInViewport();
  });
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
