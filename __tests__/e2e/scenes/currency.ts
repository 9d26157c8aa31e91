import { scene } from '../support/scene';

const amountField = (t) => t('currency.amount', { code: 'SAR' });
const target = (t) => new RegExp(`^${t('currency.to')},`);

scene('converter', { path: 'currency' }, ({ app }) => app.tap('50'));

scene('picker', { path: 'currency' }, ({ app, t }) => app.tap(target(t)));

scene('largest', { path: 'currency' }, async ({ app, t }) => {
  await app.tap(target(t));
  await app.tap(/IDR$/, 'radio');
  await app.type(amountField(t), '1000000');
});

scene('refused-and-old', { path: 'currency' }, async ({ app, t }) => {
  await app.type(amountField(t), '1.2.3');
  await app.leaveAndReturn({ online: false, now: '2027-02-04T09:00+03:00' });
});

scene('unavailable', { path: 'currency', online: false });
