import { expect, test } from '../support/preview';

test('in flight mode, 100 SAR is converted with the cached rate', async ({ app }) => {
  await app.open({ path: 'currency', language: 'en' });
  const ratesTime = await app.text(/^Rates from /).textContent();

  await app.leaveAndReturn({ online: false, now: '2027-02-03T08:00+03:00' });
  await expect(app.text(/^No connection/)).toBeVisible();
  await app.type('Amount (SAR)', '100,00');
  await expect(app.text('1,000.00')).toBeVisible();
  await expect(app.text(ratesTime)).toBeInViewport();
});
