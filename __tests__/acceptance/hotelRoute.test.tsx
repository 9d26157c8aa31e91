import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { SPOTS } from '../../dev/spots';
import { wrapDegrees } from '../../utils/geo/angles';
import { leaveAndReturn, openApp, pass, tap, turnKnobs } from '../support/app';
import { HOTEL, openSavedHotel } from '../support/hotel';
import { handovers, requestsTo } from '../support/phone';

const BEARING = 'Kuzeydoğu · 66°';

async function setOut(knobs = {}, server = {}) {
  const phone = await openSavedHotel(knobs);
  Object.assign(phone.services.backend.server, server);
  await tap('Beni otele götür');
  await pass(1000);
  return phone;
}

function arrowDegrees() {
  const arrow = screen.getByTestId('hotel-arrow', { includeHiddenElements: true });
  return wrapDegrees(parseFloat(getAnimatedStyle(arrow).transform[0].rotate));
}

describe('with a route', () => {
  test('the distance and minutes fall along the way, with no new request', async () => {
    const phone = await setOut();
    expect(screen.getByText('1,3 km')).toBeVisible();
    expect(screen.getByText('Yürüyerek 16 dk')).toBeVisible();

    await pass(60_000);
    await turnKnobs(phone, { lat: 21.415, lon: 39.83 });
    expect(screen.getByText('222 m')).toBeVisible();
    expect(screen.getByText('Yürüyerek 3 dk')).toBeVisible();
    await leaveAndReturn(phone);
    expect(requestsTo(phone, 'route')).toHaveLength(1);
  });

  test('a wrong turn gets a new route, but not more than twice a minute', async () => {
    const phone = await setOut();
    await turnKnobs(phone, { lat: 21.412, lon: 39.82 });
    expect(requestsTo(phone, 'route')).toHaveLength(1);

    await pass(30_000);
    await turnKnobs(phone, { lat: 21.411, lon: 39.82 });
    expect(requestsTo(phone, 'route')[1].from).toEqual({ lat: 21.411, lon: 39.82 });
  });

  test('a build with no Maps key gives the minutes with the arrow', async () => {
    await setOut({ mapsKey: false });
    expect(screen.getByText('Yürüyerek 16 dk')).toBeVisible();
    expect(screen.getByText(BEARING)).toBeVisible();
  });
});

describe('without a route', () => {
  test('offline, the arrow turns with the phone beside the bearing and distance', async () => {
    const phone = await setOut({ online: false, heading: 336 });
    expect(screen.getByText('962 m')).toBeVisible();
    expect(screen.getByText(BEARING)).toBeVisible();
    expect(screen.getByText('Otel sağınızda')).toBeVisible();
    expect(arrowDegrees()).toBeCloseTo(90, -1);

    await turnKnobs(phone, { heading: 246 });
    await pass(3000);
    expect(screen.getByText('Otel arkanızda')).toBeVisible();
    expect(arrowDegrees()).toBeCloseTo(180, -1);
  });

  test('the route comes by itself when the connection does', async () => {
    const phone = await setOut({ online: false });
    await turnKnobs(phone, { online: true });
    expect(screen.getByTestId('map-route')).toBeOnTheScreen();
  });

  test('the arrow does not wait for a slow server', async () => {
    await setOut({}, { delayMs: 15_000 });
    expect(screen.getByText(BEARING)).toBeVisible();
    expect(screen.getByText('Yürüyüş yolu aranıyor…')).toBeVisible();
  });

  test.each([
    ['noRoute', 'Yürüyüş yolu bulunamadı'],
    ['codeRefused', 'Yeni kodu gir'],
  ])('after %s the arrow stays, with the reason and a retry', async (failure, words) => {
    const phone = await setOut({}, { failure });
    expect(screen.getByText(BEARING)).toBeVisible();
    expect(screen.getByText(words)).toBeVisible();

    phone.services.backend.server.failure = null;
    await tap('Tekrar dene');
    expect(screen.getByTestId('map-route')).toBeOnTheScreen();
  });

  test('a phone with no compass gets a north-up arrow and is told so', async () => {
    await setOut({ online: false, compass: false });
    expect(screen.getByText(/^Ok dönmez/)).toBeVisible();
    expect(arrowDegrees()).toBe(66);
  });
});

test('from Medina it warns, and asks for no walk to Mecca', async () => {
  const phone = await setOut(SPOTS.medina);
  expect(screen.getByText('Bu otel 340 km uzakta')).toBeVisible();
  expect(requestsTo(phone, 'route')).toEqual([]);
});

test('at the door it shows the room, unless the fix is too rough to tell', async () => {
  const phone = await setOut({ lat: HOTEL.lat, lon: HOTEL.lon, accuracyM: 800 });
  expect(screen.getByText('Konumunuz 800 m şaşabilir')).toBeVisible();
  expect(screen.queryByText('Otelinize vardınız')).toBeNull();

  await turnKnobs(phone, { accuracyM: 10 });
  expect(screen.getByText('Otelinize vardınız')).toBeVisible();
  expect(screen.getByText('Oda 1214')).toBeVisible();
});

test('at the door the map still draws the last steps of the route', async () => {
  await setOut({ lat: HOTEL.lat + 0.0002, lon: HOTEL.lon });
  expect(screen.getByText('22 m')).toBeVisible();
  expect(screen.getByTestId('map-route')).toBeOnTheScreen();
});

test('a lost pilgrim rings the duty number in one tap', async () => {
  const phone = await setOut({ online: false });
  await tap(/^Acenteyi ara/);
  expect(handovers(phone)[0].text).toBe('tel:+966500000000');
});

test('with location denied, the card asks for nothing and the directions ask again', async () => {
  const phone = await openSavedHotel();
  await leaveAndReturn(phone, { location: 'denied' });
  expect(phone.world.getState().location).toBe('denied');

  await tap('Beni otele götür');
  expect(phone.world.getState().location).toBe('granted');
  expect(screen.getByTestId('map-route')).toBeOnTheScreen();
});

test('with no fix, the driver’s card and the maps app are still at hand', async () => {
  const phone = await openSavedHotel();
  await turnKnobs(phone, { gps: false });
  await tap('Beni otele götür');
  expect(screen.getByText('Konumunuz aranıyor')).toBeVisible();
  expect(screen.getByText('Şoföre göster')).toBeVisible();

  await tap('Harita uygulamasında aç');
  expect(handovers(phone)[0].text).toContain('21.417%2C39.83');
});

test('going back stops the GPS and the compass, and lets the display sleep', async () => {
  const { location, compass, device } = (await setOut({ online: false })).services;
  const running = () => [location.isWatched(), compass.isWatched(), device.isKeptAwake()];
  expect(running()).toEqual([true, true, true]);
  await tap('Geri');
  expect(running()).toEqual([false, false, false]);
});

test('a link to the route with no hotel offers to save one', async () => {
  await openApp({ path: 'hotel/route' });
  expect(screen.getByText('Otelinizi kaydedin')).toBeVisible();
});
