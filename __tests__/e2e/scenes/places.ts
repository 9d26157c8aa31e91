import { scene } from '../support/scene';

scene('list-mecca', { path: 'places', at: 'mecca' });

scene('list-medina-rough-fix', { path: 'places', at: 'medina', accuracyM: 3000 });

scene('place', { path: 'places/rawda', at: 'medina' });

scene('place-map', { path: 'places/jabal-al-nur', at: 'mecca' }, ({ app, t }) =>
  app.text(t('places.straightLine')).scrollIntoViewIfNeeded(),
);

scene('place-offline', { path: 'places/jamarat', at: 'mecca', online: false });

scene('place-missing', { path: 'places/unknown' });
