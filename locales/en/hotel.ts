import type { hotel as turkish } from '../tr/hotel';

export const hotel: typeof turkish = {
  title: 'My hotel',
  room: 'Room',
  gate: 'Nearest gate',
  address: 'Address',
  call: 'Call the hotel',
  map: 'The hotel on the map',
  mapDataCredit: 'Data: © OpenStreetMap contributors',
  takeMeThere: 'Take me there',
  spot: 'Hotel location',
  itIsHere: 'My hotel is here',
  empty: {
    title: 'Save your hotel',
    message: 'One tap then shows the way back, even with no internet.',
  },
  sources: {
    here: { title: 'I am at the hotel now', hint: 'Needs no internet' },
    pin: { title: 'Pick on the map', hint: 'Tap where the hotel is' },
    search: { title: 'Find by name', hint: "Type the hotel's name" },
  },
  remove: {
    title: 'Delete the hotel?',
    message: 'Its position and details will be removed from this phone.',
    confirm: 'Delete hotel',
  },
  far: {
    title: 'This hotel is {{distance}} away',
    message: 'If you have moved to another city, save your new hotel.',
    saveNew: 'Save a new hotel',
  },
  noFix: {
    searching: {
      title: 'Finding your position',
      message: "The phone's location has to be on. Indoors, move to a door or a window.",
    },
    refused: {
      title: 'Location is needed',
      message: 'Allow location so that we can tell where you are.',
    },
  },
  rough: {
    title: 'Your position may be {{distance}} out',
    message:
      "Step into the open and wait a moment. If that does not help, turn on precise location in the phone's settings.",
    warning:
      "Saved like this, it could lead you back to the wrong street. Go to the hotel's door and wait a moment.",
    useAnyway: 'Use it anyway',
    wait: 'I will wait',
  },
  here: {
    found: 'Position found',
    accuracy: 'It is accurate to about {{distance}}. Confirm if you are at the hotel.',
  },
  pin: {
    hint: 'Tap where your hotel is on the map.',
    map: 'Map for picking the hotel',
    mecca: 'Mecca',
    medina: 'Medina',
    noMap: {
      title: 'The map cannot open now',
      message:
        'Connect to the internet. If you are at the hotel, go back and choose “I am at the hotel now”.',
    },
  },
  search: {
    title: 'Find hotel',
    field: 'Hotel or street',
    submit: 'Search',
    hint: 'Type the name as it is on your room key. Adding the city helps.',
    none: {
      title: 'No hotel found',
      message: 'Try just one word of its name, or save it from your position when you get there.',
    },
  },
  form: {
    title: 'Hotel details',
    spotIn: 'Location: {{city}}',
    changeSpot: 'Tap to change it',
    whereIsIt: 'Where is your hotel?',
    noSpot: 'Choose where the hotel is.',
    optional: 'Optional',
    labels: {
      name: 'Hotel name',
      room: 'Room number',
      nearestGate: 'Gate of the Haram nearest the hotel',
      addressText: 'Address',
      phone: 'Hotel phone',
    },
    problems: {
      missing: "Type the hotel's name.",
      tooLong: 'It can have {{limit}} characters at most. Shorten it a little.',
      notAPhone: 'Type one number, in digits. For example: +966 12 000 0000',
    },
  },
  way: {
    title: 'Way back',
    minutes: '{{minutes}} min on foot',
    straight: 'In a straight line',
    view: 'View',
    views: { map: 'Map', arrow: 'Arrow' },
    map: 'Walking route to the hotel',
    openMaps: 'Open in the maps app',
    noSensor: 'The arrow will not turn. Point the top of the phone north, and it shows the hotel.',
    notes: {
      plain: 'The arrow points straight at the hotel. Keep to the streets.',
      offline: 'No internet. The arrow points straight at the hotel. Keep to the streets.',
      loading: 'Finding a walking route…',
    },
    sides: {
      ahead: 'Straight ahead',
      right: 'To your right',
      left: 'To your left',
      behind: 'Behind you',
    },
    winds: {
      north: 'North',
      northEast: 'North-east',
      east: 'East',
      southEast: 'South-east',
      south: 'South',
      southWest: 'South-west',
      west: 'West',
      northWest: 'North-west',
    },
  },
  arrived: {
    title: 'You are at your hotel',
    message: 'Once you walk away, the route back shows here.',
  },
  driver: {
    title: 'Show a driver',
    hint: 'In Arabic, for a driver or an officer',
    card: 'Hotel card',
    plea: 'Please take me to this hotel',
    labels: {
      address: 'Address',
      phone: 'Hotel phone',
      gate: 'Nearest gate',
      position: 'Coordinates',
      duty: 'Tour operator',
    },
  },
};
