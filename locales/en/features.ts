import type { features as turkish } from '../tr/features';

export const features: typeof turkish = {
  Guide: {
    short: 'Guide',
    title: 'Hajj and Umrah guide',
    summary: 'The rites, intentions and supplications, step by step',
  },
  Hotel: { short: 'My hotel', title: 'My hotel', summary: 'Save your hotel and find the way back' },
  Quran: {
    short: "Qur'an",
    title: "The Qur'an",
    summary: '114 surahs, Turkish meaning and recitation',
  },
  Translate: {
    short: 'Translate',
    title: 'Voice translation',
    summary: 'You speak, Refik translates',
  },
  HolyPlaces: {
    short: 'Places',
    title: 'Holy places',
    summary: 'Places to visit in Mecca and Medina',
  },
  Notes: { short: 'Notes', title: 'My notes', summary: 'Prayer requests, medicines, lists' },
  Currency: { short: 'Currency', title: 'Currency converter', summary: 'What is that in lira?' },
  Assistant: {
    short: 'Assistant',
    title: 'Assistant',
    summary: 'Questions on Hajj, Umrah and travel',
  },
  Contact: { short: 'Contact', title: 'Contact', summary: 'Your operator and emergency numbers' },
  needsCode: 'Opens with the guest code',
};
