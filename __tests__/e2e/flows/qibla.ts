import { expect, test } from '../support/preview';

function roseAngle(page) {
  return page.getByTestId('dial-rose').evaluate((rose) => {
    const { a, b } = new DOMMatrix(getComputedStyle(rose).transform);
    return Math.round((Math.atan2(b, a) * 180) / Math.PI);
  });
}

test('in İstanbul the qibla is 152°, and turning to it aligns the dial', async ({ app, page }) => {
  await app.open({ guest: false, heading: 124 });
  await app.tap('Kıble', 'tab');
  await expect(app.text('152°')).toBeVisible();
  await expect(app.text('28° sağa dönün')).toBeVisible();

  await app.turnKnobs({ heading: 152, tilt: 45 });
  await expect(app.text('Kıbleye döndünüz')).toBeVisible();
  await expect.poll(() => roseAngle(page)).toBe(-152);

  await app.turnKnobs({ interference: 50 });
  await expect(app.text('Metalden uzaklaşın')).toBeVisible();
  await expect(app.text('Kıbleye döndünüz')).toBeHidden();
});
