import { scene } from '../support/scene';

scene('gate', { path: 'guest', guest: false });

scene('gate-wrong-code', { path: 'guest/9999888877776666', guest: false }, ({ page }) =>
  page.getByRole('alert').scrollIntoViewIfNeeded(),
);

scene('guest-code', { path: 'guest' });

scene('contact', { path: 'contact', guest: false });

scene('contact-no-dialer', { path: 'contact', guest: false, linksOpen: false }, ({ app }) =>
  app.tap(/^(Ara|Call),/),
);

scene('about', { path: 'about', guest: false });

scene('about-erase', { path: 'about', guest: false }, ({ app, t }) =>
  app.tap(t('about.erase.label')),
);

scene('credits', { path: 'credits', guest: false });
