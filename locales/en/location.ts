import type { location as turkish } from '../tr/location';

export const location: typeof turkish = {
  use: 'Use my location',
  locating: 'Finding you…',
  chooseCity: 'Choose a city',
  changeCity: '{{city}}, change the city',
  search: 'Search for a city',
  noCity: 'No place has that name. Search for the nearest large city.',
  shortcuts: 'Quick choices',
  followsYou: 'Times and alerts follow you from city to city',
  refused: 'Location was not allowed. You can choose your city from the list.',
  noFix: 'Your location was not found. Turn on location, or choose your city.',
  blocked: {
    title: 'Location is not allowed',
    message: "Allow Refik to use your location in the phone's settings, then try again.",
  },
  checkCity: 'Is your city right?',
  switchTo: 'Switch to {{city}}',
  doubts: {
    elsewhere: 'Your phone is near {{here}}, but times and alerts are for {{city}}.',
    zoneChanged: "Your phone's time zone has changed, but times and alerts are still for {{city}}.",
    locationOff: 'Location is off. Times are shown for {{city}}.',
    chosenCity: 'Your location is not in use. Times are shown for {{city}}.',
  },
  clockDiffers:
    "Times follow your phone's clock. When it shows {{phoneClock}}, it is {{cityClock}} in {{city}}.",
};
