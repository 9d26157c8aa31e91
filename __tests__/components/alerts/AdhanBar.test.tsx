import { act, screen } from '@testing-library/react-native';
import { createAdhanPhone, delivered } from '../../support/alerts';
import { followLink, launch, leaveAndReturn, pass, tap } from '../../support/app';
import { report } from '../../support/speaker';

let phone;

beforeEach(async () => {
  phone = await launch(await createAdhanPhone());
  await leaveAndReturn(phone, { now: '2027-02-02T13:23+03:00' });
});

async function tapLatestAlert() {
  act(() => phone.services.notifications.tap(delivered(phone).at(-1)));
  await pass();
}

const sounding = () => phone.services.audio.sounding();

test('tapping an adhan alert plays the full recording', async () => {
  await tapLatestAlert();
  expect(sounding()).toEqual({ source: { asset: 101 }, caption: { title: 'Mekke ezanı' } });
});

test('a tap that starts the app plays it too', async () => {
  screen.unmount();
  await tapLatestAlert();
  await launch(phone);
  expect(screen.getByText('Ezan okunuyor')).toBeVisible();
});

test('it can be stopped from any screen', async () => {
  await tapLatestAlert();
  await followLink(phone, 'settings');
  await tap('Durdur');
  expect(sounding()).toBeNull();
});

test('once stopped, it stays stopped after leaving and coming back', async () => {
  await tapLatestAlert();
  await tap('Durdur');
  await leaveAndReturn(phone);
  expect(sounding()).toBeNull();
});

test("the following prayer's alert plays again", async () => {
  await tapLatestAlert();
  await tap('Durdur');
  await leaveAndReturn(phone, { now: '2027-02-02T17:00+03:00' });
  await tapLatestAlert();
  expect(screen.getByText('Ezan okunuyor')).toBeVisible();
});

test.each(['finished', 'failed', 'paused'])('the bar goes when the adhan has %s', async (event) => {
  await tapLatestAlert();
  await report(phone, event);
  expect(screen.queryByText('Ezan okunuyor')).toBeNull();
});

test('tapping a notice plays nothing', async () => {
  await leaveAndReturn(phone, { now: '2027-02-10T10:00+03:00' });
  await tapLatestAlert();
  expect(sounding()).toBeNull();
});

test('an earlier adhan alert that is tapped during Sessiz plays nothing', async () => {
  await followLink(phone, 'prayer-settings');
  await tap(/^Sessiz, /);
  await tap('1 saat');
  await tapLatestAlert();
  expect(sounding()).toBeNull();
});
