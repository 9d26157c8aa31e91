import { AssistantScreen } from '../screens/AssistantScreen';
import { CurrencyScreen } from '../screens/CurrencyScreen';
import { DriverCardScreen } from '../screens/DriverCardScreen';
import { GuideScreen } from '../screens/GuideScreen';
import { GuideStepScreen } from '../screens/GuideStepScreen';
import { HolyPlaceScreen } from '../screens/HolyPlaceScreen';
import { HolyPlacesScreen } from '../screens/HolyPlacesScreen';
import { HotelFormScreen } from '../screens/HotelFormScreen';
import { HotelHereScreen } from '../screens/HotelHereScreen';
import { HotelPinScreen } from '../screens/HotelPinScreen';
import { HotelRouteScreen } from '../screens/HotelRouteScreen';
import { HotelScreen } from '../screens/HotelScreen';
import { HotelSearchScreen } from '../screens/HotelSearchScreen';
import { LargeTranslationScreen } from '../screens/LargeTranslationScreen';
import { NoteScreen } from '../screens/NoteScreen';
import { NotesScreen } from '../screens/NotesScreen';
import { PhrasesScreen } from '../screens/PhrasesScreen';
import { ProhibitionsScreen } from '../screens/ProhibitionsScreen';
import { QuranScreen } from '../screens/QuranScreen';
import { SurahScreen } from '../screens/SurahScreen';
import { TranslateScreen } from '../screens/TranslateScreen';

/** Open with the guest code. */
export const GUEST_ROUTES = {
  Notes: { screen: NotesScreen, linking: 'notes' },
  Note: { screen: NoteScreen, linking: 'notes/:id' },
  Guide: { screen: GuideScreen, linking: 'guide' },
  GuideStep: { screen: GuideStepScreen, linking: 'guide/:rite/:stage/:id' },
  Prohibitions: { screen: ProhibitionsScreen, linking: 'guide/prohibitions' },
  HolyPlaces: { screen: HolyPlacesScreen, linking: 'places' },
  HolyPlace: { screen: HolyPlaceScreen, linking: 'places/:id' },
  Translate: { screen: TranslateScreen, linking: 'translate' },
  Phrases: { screen: PhrasesScreen, linking: 'phrases' },
  LargeTranslation: { screen: LargeTranslationScreen },
  Quran: { screen: QuranScreen, linking: 'quran' },
  Surah: {
    screen: SurahScreen,
    linking: { path: 'quran/:surah/:verse?', parse: { surah: Number, verse: Number } },
  },
  Hotel: { screen: HotelScreen, linking: 'hotel' },
  HotelHere: { screen: HotelHereScreen, linking: 'hotel/here' },
  HotelPin: { screen: HotelPinScreen, linking: 'hotel/pin' },
  HotelSearch: { screen: HotelSearchScreen, linking: 'hotel/search' },
  HotelForm: { screen: HotelFormScreen, linking: 'hotel/details' },
  HotelRoute: { screen: HotelRouteScreen, linking: 'hotel/route' },
  DriverCard: { screen: DriverCardScreen, linking: 'hotel/card' },
  Assistant: { screen: AssistantScreen, linking: 'assistant' },
  Currency: { screen: CurrencyScreen, linking: 'currency' },
};
