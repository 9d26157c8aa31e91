import type { alerts as turkish } from '../tr/alerts';

export const alerts: typeof turkish = {
  titles: {
    prayer: { now: 'It is time for {{prayer}}', soon: '{{prayer}} in {{minutes}} minutes' },
    sunrise: { now: 'The sun has risen', soon: 'Sunrise in {{minutes}} minutes' },
  },
  notices: {
    ending: {
      title: 'Open Refik to keep your alerts',
      body: 'Prayer alerts end tomorrow. Opening the app sets another week of them.',
    },
    ended: {
      title: 'Prayer alerts have stopped',
      body: 'Open Refik to set them again for the city that you are in.',
    },
  },
  nowFollow: 'Alerts now follow {{city}}.',
  alertOf: '{{prayer}} alert',
  switchedOn: '{{prayer}} alert is on',
  switchedOff: '{{prayer}} alert is off',
  on: 'On',
  off: 'Off',
  offset: {
    label: 'When to alert',
    onTime: 'On time',
    short: '{{minutes}} min',
    before: '{{minutes}} minutes before',
  },
  sound: {
    change: 'Change the sound',
    pick: '{{prayer}} sound',
    play: 'Play the sound',
    stop: 'Stop',
    done: 'Done',
    failed: 'The sound could not be played. Try again.',
    earlyAdhan: 'This adhan sounds early. Wait for the time itself to pray or break your fast.',
  },
  settings: {
    calculation: 'Calculation',
    method: 'Method',
    automatic: 'Umm al-Qura near Mecca and Medina, Diyanet elsewhere',
    asr: 'Asr school',
    asrSchools: {
      standard: {
        label: 'Standard (Diyanet calendar)',
        detail: 'When the adhan is called in Türkiye, Mecca and Medina',
      },
      hanafi: { label: 'Later (asr al-thani)', detail: "After the mosque's adhan" },
    },
    hijri: 'Hijri date',
    corrections: { '-1': 'One day back', '0': 'No correction', '1': 'One day ahead' },
    preview: "Today's times in {{city}}",
    change: '{{prayer}} will be {{after}}, not {{before}}',
    countdown: {
      android: 'Shows the next prayer on the lock screen.',
      ios: "Stays on the lock screen for 8 hours. To have it there always, add Refik's widget.",
    },
    saved: 'Settings saved',
  },
  quiet: {
    title: 'Quiet',
    summary: 'Mute in the mosque or in flight',
    explanation: 'Alerts come without sound for the time you choose. Then sound returns by itself.',
    hours: { 1: '1 hour', 3: '3 hours', 8: '8 hours' },
    until: 'Alerts are quiet until {{time}}',
    end: 'Turn sound on now',
  },
  invitation: {
    title: 'Know when it is time to pray',
    message: 'Refik needs to send notifications to alert you while it is closed.',
    accept: 'Turn alerts on',
  },
  allow: 'Allow',
  faults: {
    permission: {
      title: 'Alerts will not ring',
      message: 'Notifications are turned off for Refik.',
      fix: 'Allow notifications',
    },
    notScheduled: {
      title: 'Alerts could not be set',
      message: 'Try again. If that fails, restart the phone.',
      fix: 'Set them again',
    },
    inexact: {
      title: 'Alerts may be late',
      message: 'Until “Alarms & reminders” is allowed, the phone delays alerts by up to an hour.',
      fix: 'Allow alarms',
    },
    soundOff: {
      title: 'Alerts have no sound',
      message: "Refik's sound is turned off in the phone's notification settings.",
      fix: 'Turn its sound on',
    },
    doNotDisturb: {
      title: 'Alerts will not be heard',
      message: 'The phone is set to “Do Not Disturb”.',
      fix: 'Open sound settings',
    },
  },
  status: {
    title: 'Alert status',
    ready: 'Alerts are ready',
    readyUntil: '{{city}} · until {{date}}',
    checking: 'Setting alerts',
    allOff: 'Alerts are off',
    allOffDetail: 'Turn on the prayers that you want alerts for',
    permission: 'Notifications',
    exact: 'Exact alarms',
    sound: 'Notification sound',
    next: 'Next alert',
    city: 'City',
    until: 'Set until',
    phone: 'Phone',
    none: 'None',
    hintTitle: 'If they still do not ring',
    hints: {
      android:
        "A battery saver can stop alerts: set Refik's battery use to “Unrestricted”. Take the phone off silent.",
      ios: 'Take the phone off silent. If a Focus is on, allow Refik in it. Low Power Mode does not stop alerts.',
    },
  },
  test: {
    send: 'Send a test alert',
    sent: 'The test alert comes in {{seconds}} seconds. You can lock the screen.',
    failed: 'The test alert could not be set. Restart the phone.',
    alert: { title: 'Test alert', body: 'Prayer alerts will come like this.' },
  },
  adhan: { playing: 'Adhan playing', stop: 'Stop adhan' },
};
