import { about } from './about';
import { access } from './access';
import { alerts } from './alerts';
import { assistant } from './assistant';
import { common } from './common';
import { contact } from './contact';
import { countdown } from './countdown';
import { currency } from './currency';
import { features } from './features';
import { guide } from './guide';
import { home } from './home';
import { hotel } from './hotel';
import { location } from './location';
import { notes } from './notes';
import { online } from './online';
import { places } from './places';
import { qibla } from './qibla';
import { quran } from './quran';
import { settings } from './settings';
import { times } from './times';
import { translate } from './translate';

export const en = {
  about,
  access,
  alerts,
  assistant,
  common,
  contact,
  countdown,
  currency,
  features,
  guide,
  home,
  hotel,
  location,
  notes,
  online,
  places,
  qibla,
  quran,
  settings,
  times,
  translate,
};
