import type { home as turkish } from '../tr/home';

export const home: typeof turkish = {
  tabs: { Home: 'Home', Times: 'Times', Library: 'Library', Qibla: 'Qibla', More: 'More' },
  tagline: 'Your companion for Hajj and Umrah',
  welcome: {
    title: 'Welcome',
    host: 'Refik is made for the guests of {{operator}}.',
    why: 'It needs your location to work out the prayer times and the qibla where you are. The calculation is done on your phone.',
  },
  next: 'Next prayer',
  nextTomorrow: 'Next, tomorrow',
  untilIftar: 'Until iftar',
  untilSahurEnds: 'Suhoor ends in',
  timeLeft: '{{hours}} h {{minutes}} min left',
  travelTools: 'Travel',
  agencyAndApp: 'Operator and app',
};
