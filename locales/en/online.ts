import type { online as turkish } from '../tr/online';

export const online: typeof turkish = {
  failures: {
    codeRefused: {
      title: 'Your guest code is no longer valid',
      message: 'Ask your operator for the new code. Everything that works offline stays open.',
    },
    noConnection: {
      title: 'No connection',
      message: 'Check your internet. On a hotel network, open its login page first.',
    },
    slow: {
      title: 'No answer came in time',
      message: 'The connection may be slow. Try again where the signal is better.',
    },
    unavailable: {
      title: 'The service is unavailable',
      message: 'Try again in a while. If it goes on, tell your operator.',
    },
    noSpeech: {
      title: 'No speech was heard',
      message: 'Hold the phone closer and say it again.',
    },
    noRoute: {
      title: 'No walking route was found',
      message: 'Follow the direction, or open your maps app.',
    },
    badInput: {
      title: 'This could not be sent as it is',
      message: 'Make it shorter and try again.',
    },
  },
  enterNewCode: 'Enter the new code',
  codeReplaced: 'Your new code is saved. You can try again now.',
  consent: {
    title: 'Before you send',
    message:
      "Your questions to the assistant and your recordings for translation go to your operator's AI provider to be answered. Your name, number and location are not added. We ask only once.",
    agree: 'I agree',
  },
};
