import { translator } from '../../../locales/i18n';
import { saveHotel } from '../support/hotel';
import { fillNotebook } from '../support/notes';
import { test } from '../support/preview';
import { settle } from '../support/scene';

const t = translator('tr');

test.use({ deviceScaleFactor: 2 });

function picture(name, knobs, reach = async (_tools) => {}) {
  test(name, async ({ app, page }) => {
    await app.open(knobs);
    await reach({ app, page, t });
    await page.getByRole('status').waitFor({ state: 'detached' });
    await settle(page);
    await page.screenshot({ path: `docs/screenshots/${name}.jpg`, quality: 82 });
  });
}

picture('home', { at: 'medina', now: '2027-02-10T14:24+03:00' });

picture('qibla', { path: 'qibla', now: '2027-02-02T21:00+03:00' });

picture('alerts', { path: 'prayer-settings', at: 'medina' }, async ({ app }) => {
  await app.tap(/^Öğle, /);
  await app.tap('15 dk', 'radio');
});

picture('gate', { path: 'guide', guest: false, at: 'mecca', now: '2027-02-02T18:30+03:00' });

picture('tawaf', { path: 'guide/umrah/umrah/umrah-tawaf', at: 'mecca' }, async ({ app }) => {
  for (const rounds of [0, 1, 2]) {
    await app.leaveAndReturn({ now: `2027-02-02T06:${rounds}0+03:00` });
    await app.tap(t('guide.dial.counting.label', { rounds }));
  }
});

picture('notes', { path: 'notes' }, fillNotebook);

picture('quran', { path: 'quran/1' });

picture('hotel', { path: 'hotel', at: 'mecca', now: '2027-02-02T21:00+03:00' }, saveHotel);
