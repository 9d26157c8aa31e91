import { SPOTS } from '../../../dev/spots';
import { expect, test } from '../support/preview';

// Wide enough for the panel, which stands in for the lock screen.
test.use({ viewport: { width: 1100, height: 900 } });

test('once turned on, the countdown moves on to Yatsı with the app closed', async ({
  app,
  page,
}) => {
  await app.open({ ...SPOTS.medina, now: '2027-02-10T18:00:00+03:00', guest: false });
  await page.getByText(/^Lock screen/).click();
  await app.tap('Vakit ayarları');
  await app.tap('Canlı geri sayım', 'switch');
  await app.tap('Kaydet');
  await expect(page.getByText(/^Medine · Akşam 18:13 · 0:/)).toBeVisible();

  await app.turnKnobs({ active: false });
  await app.turnKnobs({ clockShiftMs: Date.parse('2027-02-10T18:30:00+03:00') - Date.now() });

  await expect(page.getByText(/^Medine · Yatsı 20:13 · 1:4/)).toBeVisible();
});
