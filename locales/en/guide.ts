import type { guide as turkish } from '../tr/guide';

export const guide: typeof turkish = {
  rite: 'Pilgrimage',
  rites: { umrah: 'Umrah', hajj: 'Hajj' },
  programmes: {
    umrah: 'Umrah',
    temettu: "Tamattu' Hajj",
    ifrad: 'Ifrad Hajj',
    kiran: 'Qiran Hajj',
    voluntary: 'Voluntary tawaf',
  },
  hajjType: 'Your type of Hajj',
  hajjTypeMatters:
    "It decides when you cut your hair. If unsure, ask your group's religious guide.",
  stepsDone: '{{doneCount}} / {{total}} steps',
  complete: 'You have completed every step. May Allah accept it.',
  notBegun: 'Begin with the first step',
  begin: 'Begin',
  carryOn: 'Continue: {{step}}',
  basis:
    "This guide sums up Hanafi rulings as Diyanet publishes them, and is not a fatwa. When in doubt, follow your group's religious guide.",
  unsaved:
    'Counting goes on, but it cannot be saved. Free some space on the phone without closing Refik, and it will save itself.',
  startOver: {
    umrah: {
      label: 'Start a new Umrah',
      title: 'A new Umrah?',
      message:
        "This Umrah's marks and counters will be cleared. Your notes and Hajj steps stay as they are.",
      confirmLabel: 'Clear and start',
    },
    hajj: {
      label: 'Clear the Hajj steps',
      title: 'Start again?',
      message:
        'The marks and counters of Hajj will be cleared. Your notes and the Umrah section stay as they are.',
      confirmLabel: 'Clear',
    },
  },
  status: { counting: '{{rounds}} / 7 rounds', done: 'Done', doneEarly: 'Done early' },
  rulings: {
    farz: { name: 'Fard', meaning: 'Fard: the pilgrimage is not complete without it.' },
    vacip: {
      name: 'Wajib',
      meaning: "Wajib: required. If you cannot do it, ask your group's guide.",
    },
    sunnet: { name: 'Sunnah', meaning: 'Sunnah: no penalty is due if it is missed.' },
    advised: { name: 'Advised', meaning: 'Good to do, but not required.' },
    optional: { name: 'Optional', meaning: 'Do it if you wish.' },
    conditional: { name: 'Conditional', meaning: 'Not everyone has to do it.' },
    travel: { name: 'Travel', meaning: 'Advice for the road, not one of the rites.' },
  },
  step: {
    position: 'Step {{number}} / {{total}}',
    when: 'When?',
    todo: 'What to do',
    women: 'For women',
    doneEarly: "You marked this sa'y as done before Arafat. You need not repeat it.",
    markDone: 'Mark done',
    unmark: 'Unmark',
    carryOn: 'Continue',
    skip: 'Skip',
    previous: 'Previous step',
    next: 'Next step',
    toList: 'Back to guide',
  },
  noSuchStep: {
    title: 'No such step',
    message: 'The pilgrimage that you chose has no such step. The guide lists yours.',
  },
  dial: {
    counting: {
      caption: '+1 after a round',
      label: '{{rounds}} of 7 done. Tap when you finish a round',
    },
    full: { caption: 'Complete', label: '{{rounds}} of 7 done' },
  },
  counter: {
    round: 'You are on round {{round}}.',
    allDone: 'All seven are done.',
    markedDone: 'You have marked this step as done.',
    tappedTwice: 'Two rounds were counted in a row.\nIf that was a slip, tap Undo.',
    undo: 'Undo',
    reset: 'Reset',
  },
  advice: {
    remel: 'Kaaba on your left. Men do raml: short, brisk steps.',
    remelIfSay: "Kaaba on your left. Only men who will do sa'y next do raml.",
    remelOver: 'Raml is over. Walk normally, with the Kaaba on your left.',
    walk: 'Walk normally, with the Kaaba on your left.',
    lastRound: 'It is the last, and ends level with the Black Stone.',
    tawafOver: "Next come the two rak'as of the tawaf prayer.",
    toMarwa: 'Walk from Safa to Marwa. Men jog between the green lights.',
    toSafa: 'Walk from Marwa to Safa. Men jog between the green lights.',
    lastLap: 'Walk from Safa to Marwa one last time. Men jog between the green lights.',
    sayOver: "Your sa'y has ended at Marwa.",
  },
  askReset: {
    title: 'Reset the counter?',
    message: 'The rounds that you counted will be cleared, and counting starts again.',
    confirmLabel: 'Yes, reset',
  },
  askDone: {
    title: 'Are all seven done?',
    message:
      'The counter shows {{rounds}}. Mark this step done only if you have walked all seven rounds.',
    confirmLabel: 'Yes, all seven',
    cancelLabel: 'Keep counting',
  },
  prohibitions: {
    title: 'Rules of ihram',
    detail: 'What is forbidden?',
    span: 'From the intention to the haircut',
    spanDetail:
      'The prohibitions begin with the intention and the talbiya, and end with the haircut at its proper time. In Hajj, marital relations also wait for the ziyarah tawaf.',
  },
  arefe: {
    title: 'Prayers on the Day of Arafah',
    arafat: 'Hajj pilgrims pray Dhuhr and Asr together at Arafat, at Dhuhr time.',
    muzdalifah: 'Hajj pilgrims pray Maghrib and Isha together at Muzdalifah, at Isha time.',
    followGuide: "Follow your group's religious guide.",
  },
};
