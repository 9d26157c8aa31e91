import { SPOTS } from '../../../dev/spots';
import { scene } from '../support/scene';

async function pickMedina({ app, t }) {
  await app.tap(t('location.use'));
  await app.tap(/^Medin[ae],/);
}

scene('welcome', { fresh: true });

scene('welcome-locating', { fresh: true, gps: false }, async ({ app, page, t }) => {
  await app.tap(t('location.use'));
  await page.getByText(t('location.locating')).waitFor();
});

scene('city-after-denial', { fresh: true, answer: 'denied' }, ({ app, t }) =>
  app.tap(t('location.use')),
);

scene('city-results', { path: 'city' }, ({ app, t }) => app.type(t('location.search'), 'kon'));

scene('city-no-match', { path: 'city' }, ({ app, t }) => app.type(t('location.search'), 'xqz'));

scene('home-medina', { at: 'medina', now: '2027-02-10T14:24:53+03:00' });

scene('home-mecca-late', { at: 'mecca', now: '2027-02-02T23:00+03:00' });

scene('home-far-north', { at: 'tromso', now: '2027-06-21T12:00+02:00' });

scene(
  'home-location-off',
  { fresh: true, answer: 'denied', at: 'cologne', notifications: 'granted' },
  pickMedina,
);

scene(
  'home-elsewhere',
  { fresh: true, answer: 'denied', notifications: 'granted' },
  async (tools) => {
    await pickMedina(tools);
    await tools.app.leaveAndReturn({ ...SPOTS.mecca, location: 'granted' });
  },
);
