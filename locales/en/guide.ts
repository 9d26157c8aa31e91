import type { guide as turkish } from '../tr/guide';

export const guide: typeof turkish = {
  arefe: {
    title: 'Day of Arafah: Hajj pilgrims join prayers',
    arafat: 'Hajj pilgrims pray Dhuhr and Asr together at Arafat, at Dhuhr time.',
    muzdalifah: 'Hajj pilgrims pray Maghrib and Isha together at Muzdalifah, at Isha time.',
    followGuide: "Follow your group's religious guide.",
  },
};
