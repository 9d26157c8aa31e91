import { SPOTS } from '../../../dev/spots';
import { choice, plan, withId } from '../../support/alertPlan';

const DAY_BEFORE_AREFE = '2027-05-14T10:00+03:00';

test.each([
  ['tr', 0, 'Öğle vakti girdi', 'Medine · Öğle 12:36'],
  ['tr', 15, 'Öğle vaktine 15 dakika kaldı', 'Medine · Öğle 12:36'],
  ['en', 0, 'It is time for Dhuhr', 'Medina · Dhuhr 12:36'],
  ['en', 45, 'Dhuhr in 45 minutes', 'Medina · Dhuhr 12:36'],
])('in %s, an alert %i minutes ahead says "%s" and "%s"', (language, offsetMin, title, body) => {
  const choices = { dhuhr: choice({ offsetMin }) };
  const [first] = plan({ spot: SPOTS.medina, now: '2027-02-10T10:00+03:00', language, choices });
  expect(first).toMatchObject({ title, body });
});

test('sunrise is not announced as a time to pray', () => {
  const alerts = plan({ choices: { sunrise: choice() } });
  expect(withId(alerts, '2027-02-03-sunrise').title).toBe('Güneş doğdu');
});

test("near Mecca, Arefe's alerts and no others say which prayers Hajj pilgrims join", () => {
  const alerts = plan({ spot: SPOTS.mecca, now: DAY_BEFORE_AREFE });
  expect(alerts.filter(({ body }) => body.includes('Hacılar'))).toMatchObject([
    { id: '2027-05-15-dhuhr', body: expect.stringContaining('Arafat') },
    { id: '2027-05-15-asr', body: expect.stringContaining('Arafat') },
    { id: '2027-05-15-maghrib', body: expect.stringContaining('Müzdelife') },
    { id: '2027-05-15-isha', body: expect.stringContaining('Müzdelife') },
  ]);
});

test("in Konya, Arefe's alerts are like any other day's", () => {
  const alerts = plan({ spot: SPOTS.konya, now: DAY_BEFORE_AREFE });
  expect(withId(alerts, '2027-05-15-maghrib').body).toMatch(/^Konya · Akşam \d\d:\d\d$/);
});
