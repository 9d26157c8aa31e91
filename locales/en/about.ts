import type { about as turkish } from '../tr/about';

export const about: typeof turkish = {
  title: 'About',
  summary: 'Privacy, credits and version',
  version: 'Version {{version}}',
  promise: 'No account and no ads.',
  stays: {
    title: 'What stays on your phone',
    message:
      'Your notes, hotel, chat and translation history, settings and bookmarks are stored on this phone alone, and stay out of cloud backups too. Prayer times and the qibla are worked out on the phone.',
  },
  leaves: {
    title: 'What leaves your phone',
    assistant: {
      what: 'Your questions and voice',
      when: "When you use the assistant or translation, with your consent: to your operator's server, then its AI provider. The last 10 messages go with a question.",
    },
    hotel: {
      what: 'Your search and position',
      when: "What you type in a hotel search, and where you and your hotel are when you ask for a route: to your operator's server, then its map provider.",
    },
    map: {
      what: 'The area on a map',
      when: 'When a map shows: to Google Maps. Google also collects device details and an id that does not carry your name.',
    },
    recitation: {
      what: 'The verse you listen to',
      when: 'When you play a recitation: to the site that serves the recordings.',
    },
    code: {
      what: 'Your guest code',
      when: "When it is checked, when rates are fetched and with every other request: to your operator's server. Your whole group shares it, so it does not identify you.",
    },
    footnote:
      "Any server that you connect to sees your IP address. Your operator's keeps no record of you.",
  },
  erase: {
    label: 'Erase my data',
    title: 'Erase all your data?',
    message:
      'Your notes, hotel, history, settings and guest code are erased, and your alerts and countdown are removed. This cannot be undone.',
    confirm: 'Erase everything',
    done: 'Your data was erased',
    failed: 'Your data could not be erased. Try again.',
  },
  credits: {
    title: 'Credits',
    summary: 'Tanzil, GeoNames and others',
    sources: 'Texts and data',
    adhans: 'Adhans (shortened for alerts)',
    photos: 'Photographs (resized)',
    works: {
      quranText: "The Qur'an's text",
      quranMeaning: 'Turkish meaning',
      surahNames: 'Surah names',
      prayerTimes: 'Prayer times',
      cities: 'Cities',
      regions: 'Regions and time zones',
      districts: 'Turkish districts',
      magneticModel: 'Compass correction',
      routes: 'Place search and routes',
      rates: 'Exchange rates',
      fonts: 'Typefaces',
      icons: 'Icons',
    },
  },
};
