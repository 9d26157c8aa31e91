import { DriverCardScreen } from '../../screens/DriverCardScreen';
import { HotelFormScreen } from '../../screens/HotelFormScreen';
import { HotelHereScreen } from '../../screens/HotelHereScreen';
import { HotelPinScreen } from '../../screens/HotelPinScreen';
import { HotelRouteScreen } from '../../screens/HotelRouteScreen';
import { HotelScreen } from '../../screens/HotelScreen';
import { HotelSearchScreen } from '../../screens/HotelSearchScreen';

export const hotelAnytimeRoutes = {};
export const hotelOpenRoutes = {};
export const hotelGuestRoutes = {
  Hotel: { screen: HotelScreen, linking: 'hotel' },
  HotelHere: { screen: HotelHereScreen, linking: 'hotel/here' },
  HotelPin: { screen: HotelPinScreen, linking: 'hotel/pin' },
  HotelSearch: { screen: HotelSearchScreen, linking: 'hotel/search' },
  HotelForm: { screen: HotelFormScreen, linking: 'hotel/details' },
  HotelRoute: { screen: HotelRouteScreen, linking: 'hotel/route' },
  DriverCard: { screen: DriverCardScreen, linking: 'hotel/card' },
};
