import { scene } from '../support/scene';

const MEDINA = { at: 'medina', now: '2027-02-10T10:00+03:00' };
const SETTINGS = { ...MEDINA, path: 'prayer-settings' };

const rowOf = (title) => new RegExp(`^${title}, `);

async function makeDhuhrEarly({ app, t }) {
  await app.tap(rowOf(t('common.prayers.dhuhr')));
  await app.tap(t('alerts.offset.short', { minutes: 15 }), 'radio');
}

scene('settings', SETTINGS, makeDhuhrEarly);

scene('settings-sounds', SETTINGS, async ({ app, t }) => {
  await makeDhuhrEarly({ app, t });
  await app.tap(new RegExp(t('alerts.sound.change')));
});

scene('settings-calculation', { ...SETTINGS, system: 'ios' }, async ({ app, t }) => {
  await app.tap(rowOf(t('alerts.settings.asr')));
  await app.tap(/sânî|thani/, 'radio');
  await app.tap(t('countdown.title'), 'switch');
});

scene('quiet', SETTINGS, async ({ app, t }) => {
  await app.tap(rowOf(t('alerts.quiet.title')));
  await app.tap(t('alerts.quiet.hours.3'));
  await app.tap(rowOf(t('alerts.quiet.title')));
});

scene('status', { ...MEDINA, path: 'alert-status' });

scene('status-fault', { ...MEDINA, path: 'alert-status', exactAlarms: false });

scene('home-invitation', { ...MEDINA, notifications: 'unasked' });

scene('home-fault', { ...MEDINA, notifications: 'blocked' });

scene('adhan-playing', MEDINA, async ({ page }) => {
  await page.evaluate(() => {
    const { audio, media, notifications } = window.preview.services;
    const adhan = { ...media.chimes[0], name: { tr: 'Mekke ezanı', en: 'Mecca adhan' } };
    // A fresh clone has no adhan, and a chime would end before the picture is taken.
    audio.play = () => ({});
    media.adhans.push(adhan);
    notifications.tap({ id: 'dhuhr', at: 0, sound: adhan });
  });
});
