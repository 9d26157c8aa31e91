import { HolyPlaceScreen } from '../../screens/HolyPlaceScreen';
import { HolyPlacesScreen } from '../../screens/HolyPlacesScreen';
import { QiblaScreen } from '../../screens/QiblaScreen';

export const qiblaAnytimeRoutes = {};
export const qiblaOpenRoutes = {};
export const qiblaGuestRoutes = {
  HolyPlaces: { screen: HolyPlacesScreen, linking: 'places' },
  HolyPlace: { screen: HolyPlaceScreen, linking: 'places/:id' },
};
export const qiblaTab = { Qibla: { screen: QiblaScreen, linking: 'qibla' } };
