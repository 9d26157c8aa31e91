import type { qibla as turkish } from '../tr/qibla';

export const qibla: typeof turkish = {
  title: 'Qibla · {{city}}',
  dial: {
    live: 'Qibla compass. The qibla is {{bearing}} clockwise from north.',
    still: 'Still dial with north at the top. The qibla is {{bearing}} clockwise from north.',
    blank: 'Qibla compass. No direction is shown.',
  },
  cardinals: { north: 'N', east: 'E', south: 'S', west: 'W' },
  turn: {
    left: 'Turn {{degrees}}° left',
    right: 'Turn {{degrees}}° right',
    aligned: 'Facing the qibla',
  },
  waiting: 'Starting the compass…',
  bearing: 'Bearing',
  distance: 'To the Kaaba',
  sunTime: 'Qibla time',
  noSunTime: 'None',
  sunHint: 'At the qibla time, just face the sun.',
  noSunHint: "The sun does not pass the qibla's direction here today.",
  unreliable: 'The compass is unreliable',
  faults: {
    uncalibrated: {
      title: 'Wave a figure of eight',
      message: 'Roll your wrist as you move the phone, until this warning goes.',
    },
    metal: {
      title: 'Move away from metal',
      message: 'A magnetic case, a vehicle or a lift misleads the compass.',
    },
    tilted: {
      title: 'Hold the phone flat',
      message: 'Lay it on your palm with the screen facing up.',
    },
  },
  noSensor: {
    title: 'No compass sensor found',
    message: 'The dial will not move. Face north, then turn {{bearing}} clockwise.',
  },
  beside: {
    title: 'You are beside the Kaaba',
    message: 'If you can see the Kaaba, face it. If you cannot, follow the prayer rows.',
    distance: 'About {{distance}} to the Kaaba',
  },
  allowLocation: 'Allow location',
  vague: {
    title: 'The qibla needs your exact location',
    refused: 'This close to the Kaaba, the direction differs from one district to the next.',
    searching: "Looking for you. Turn on the phone's location, and go to a window or outside.",
    rough:
      'Your location is not precise enough. Go outside, or turn on precise location in settings.',
  },
  assumed: {
    zoneChanged: "Your phone's time zone has changed. The qibla depends on where you are now.",
    refused: 'Location is off. The qibla is shown for {{city}}.',
    searching: 'Your location has not been found yet. The qibla is shown for {{city}}.',
  },
  help: {
    title: 'Finding the qibla',
    hold: {
      title: 'Lay the phone on your palm',
      message: 'Take off a magnetic case, and stand clear of vehicles and metal.',
    },
    turn: {
      title: 'Turn slowly',
      message:
        'When the Kaaba reaches the mark at the top, the dial changes colour and the phone vibrates once.',
    },
    sun: {
      title: 'Check against the sun',
      message:
        "At the qibla time the sun stands in the qibla's direction, and your shadow falls straight behind you. Do not look at the sun.",
    },
    mosque: {
      title: 'In a mosque, follow the mihrab',
      message: 'Indoors a compass can be out with no warning. The mihrab and the rows come first.',
    },
  },
};
