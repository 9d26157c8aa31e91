import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { PALETTES } from '../../../constants/palettes';
import { phoneMap } from '../../../services/phone/map';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const AREA = { lat: 21.4, lon: 39.8, latSpan: 0.01, lonSpan: 0.02 };
const POINT = { lat: 21.41, lon: 39.81 };
const LAT_LNG = { latitude: 21.41, longitude: 39.81 };

function renderMap(props = {}) {
  render(<phoneMap.View label="Harita" initialArea={AREA} palette={PALETTES.night} {...props} />);
  return screen.getByLabelText('Harita');
}

test.each([
  [{ hasMapsKey: { ios: true, android: false } }, true],
  [{ hasMapsKey: { ios: false, android: true } }, false],
  [undefined, false],
])('on iOS, the config %j means that having a key is %s', (extra, hasKey) => {
  Constants.expoConfig.extra = extra;
  expect(phoneMap.hasKey()).toBe(hasKey);
});

test('the map is Google’s on both systems, and opens on the area in the app’s light', () => {
  expect(renderMap().props).toMatchObject({
    provider: 'google',
    initialRegion: { latitude: 21.4, longitude: 39.8, latitudeDelta: 0.01, longitudeDelta: 0.02 },
    userInterfaceStyle: 'dark',
  });
});

test('the pin and the route are drawn', () => {
  renderMap({ pin: POINT, route: [POINT, POINT] });
  expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual(LAT_LNG);
  expect(screen.UNSAFE_getByType('Polyline').props.coordinates).toEqual([LAT_LNG, LAT_LNG]);
});

test.each(['press', 'poiClick'])('a %s picks the point', (event) => {
  const onPick = jest.fn();
  fireEvent(renderMap({ onPick }), event, { nativeEvent: { coordinate: LAT_LNG } });
  expect(onPick).toHaveBeenCalledWith(POINT);
});
