import { scene } from '../support/scene';

scene('times-today', { path: 'times' });

scene('times-another-day', { path: 'times' }, ({ app, t }) => app.tap(t('times.next.day')));

scene('times-week', { path: 'times' }, ({ app, t }) => app.tap(t('times.spans.week'), 'radio'));

scene('times-month', { path: 'times' }, ({ app, t }) => app.tap(t('times.spans.month'), 'radio'));

scene('library', { path: 'library' });

scene('more', { path: 'more' });

scene('settings', { path: 'settings' });
