import { screen } from '@testing-library/react-native';
import { PALETTES } from '../../constants/palettes';
import { leaveAndReturn, openApp, pass, tap, turnKnobs } from '../support/app';
import { redrawnBy } from '../support/redrawn';

const PAST_ANY_TOAST_MS = 10_000;

async function openHome() {
  const phone = await openApp();
  await pass(PAST_ANY_TOAST_MS);
  return phone;
}

test('a tick renders only the countdown', async () => {
  await openHome();
  const redrawn = await redrawnBy(() => pass(1000));
  expect(redrawn.map((view) => view.props.role)).toEqual(['timer']);
});

test('nothing ticks behind another tab', async () => {
  await openHome();
  await tap('Diğer', 'tab');
  await pass(1000);
  expect((await redrawnBy(() => pass(5000))).length).toBe(0);
});

test('nothing ticks in the background', async () => {
  await turnKnobs(await openHome(), { active: false });
  expect((await redrawnBy(() => pass(5000))).length).toBe(0);
});

test('the countdown is right as soon as the app is back', async () => {
  const phone = await openApp();
  await turnKnobs(phone, { active: false });
  await pass(60_000);
  await turnKnobs(phone, { active: true });
  expect(screen.getByRole('timer')).toHaveTextContent('3:22:00');
});

test.each([
  ['07:00', 'dawn'],
  ['17:00', 'day'],
  ['19:00', 'dusk'],
  ['03:00', 'night'],
])('at %s in an Istanbul winter the light is %s', async (clock, light) => {
  await openApp({ now: `2027-02-02T${clock}+03:00` });
  expect(screen.getByText('İstanbul')).toHaveStyle({ color: PALETTES[light].text });
});

test.each([
  ['the afternoon before Ramadan', '2027-02-07T17:00+03:00', 'Sıradaki vakit'],
  ["Ramadan's first night", '2027-02-07T22:00+03:00', 'Sahurun bitmesine'],
  ["Ramadan's last afternoon", '2027-03-08T17:00+03:00', 'İftara kalan'],
  ['the night before the feast', '2027-03-08T22:00+03:00', 'Sıradaki vakit, yarın'],
])('on %s (%s) the countdown is headed "%s"', async (_when, now, heading) => {
  await leaveAndReturn(await openApp(), { now });
  expect(screen.getByText(heading)).toBeVisible();
});
