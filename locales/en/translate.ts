import type { translate as turkish } from '../tr/translate';

export const translate: typeof turkish = {
  srcLang: 'From',
  tgtLang: 'To',
  swap: 'Swap the languages',
  languages: {
    tr: 'Turkish',
    ar: 'Arabic',
    en: 'English',
    ur: 'Urdu',
    id: 'Indonesian',
    fa: 'Persian',
    fr: 'French',
    de: 'German',
  },
  mode: 'Mode',
  modes: {
    hold: {
      name: 'Hold to talk',
      help: 'Hold the button while you speak, and let go when you finish.',
    },
    conversation: {
      name: 'Conversation',
      help: 'Take turns. When you stop, the translation is read aloud and the other person can answer.',
    },
  },
  unreadable: 'Your earlier translations could not be opened. Nothing was deleted.',
  empty: 'You speak, Refik translates',
  hold: 'Hold and speak',
  start: 'Start conversation',
  end: 'Stop',
  endTurn: 'Translate',
  phases: {
    opening: 'Opening the microphone',
    listening: 'Listening for {{language}}',
    translating: 'Translating',
    speaking: 'Speaking',
  },
  readAloud: 'Play aloud',
  stopVoice: 'Stop the voice',
  showLarge: 'Show full screen',
  offline: 'Voice translation needs a connection. The phrasebook still works.',
  faults: {
    silence: 'No speech was heard. Keep the button held down and speak close to the phone.',
    abandoned: 'Nobody has spoken for a while, so the microphone was closed.',
    microphone: 'The microphone is not available. End any call and try again.',
    playback: 'The translation could not be played. Try again, or show the text.',
    denied: "Voice translation needs the microphone. You can allow it in the phone's settings.",
  },
  clear: {
    action: 'Clear translations',
    title: 'Clear the translations?',
    message: 'Every translation on this screen is deleted. Those you saved to notes are kept.',
  },
  phrases: {
    title: 'Phrasebook',
    summary: 'Needs no internet',
    topics: {
      lost: 'When lost',
      pharmacy: 'Pharmacy and health',
      taxi: 'Taxi',
      shopping: 'Shopping',
    },
  },
};
