import type { access as turkish } from '../tr/access';

export const access: typeof turkish = {
  title: 'Guest code',
  gate: {
    title: 'Your guest code',
    message: 'This section is for guests of {{operator}}. You only enter your code once.',
  },
  card: {
    title: 'For guests of {{operator}}',
    message:
      "Prayer times, qibla and Contact are open to all. The rest opens with your operator's code.",
    enter: 'Enter my code',
  },
  field: '16-digit code',
  continue: 'Continue',
  noCode: 'I have no code',
  askForCode: 'Hello, could you send me my guest code for the Refik app?',
  accepted: 'Your code was accepted',
  problems: {
    wrongLength: 'The code has 16 digits, and you typed {{typed}}.',
    wrong: 'This code is not valid. Check the digits, or write to your operator.',
    ended: 'This code is no longer in use. Ask your operator for the new one.',
    unverified:
      'The code could not be checked just now. If the digits are right, connect to the internet and try again: a new code needs a connection.',
    notSaved: 'The code is right, but could not be saved. Free some space and try again.',
  },
  entered: 'Your code is saved',
  notEntered: 'Not entered yet',
  guestOf: 'Guest of {{operator}}',
  newCode: 'Enter a new code',
  passOn: 'Share the invitation',
  passOnDetail: 'Send it to a travelling companion',
  invitation: [
    '{{operator}} invites you to Refik, your Hajj and Umrah companion.',
    'Your guest code: {{code}}',
    'When the app asks for a code, type these digits or paste this whole message.',
    'If the app is installed: {{link}}',
  ].join('\n\n'),
};
