import { fireEvent, screen } from '@testing-library/react-native';
import { LEVEL_STEP_MS } from '../../utils/translate/endOfSpeech';
import { openApp, pass, tap } from './app';
import { requestsTo } from './phone';
import { pause, QUIET, speech } from './speechLevels';

/** The direction of each recording that reached the server, as `tr>ar`. */
export function uploads(phone) {
  return requestsTo(phone, 'translate').map(({ srcLang, tgtLang }) => `${srcLang}>${tgtLang}`);
}

export const microphone = (phone) => phone.services.recorder.status.getState();

export async function startConversation(knobs = {}) {
  const phone = await openApp({ path: 'translate', ...knobs });
  await tap('Karşılıklı sohbet', 'radio');
  await tap('Sohbeti başlat');
  await tap('Kabul ediyorum');
  return phone;
}

export async function say(phone, levels = [...speech(2, QUIET), ...pause(1.5, QUIET)]) {
  phone.services.recorder.feed(levels);
  await pass(levels.length * LEVEL_STEP_MS);
}

export async function holdAndSay(phone, levels = undefined) {
  const button = screen.getByRole('button', { name: 'Basılı tutup konuşun' });
  fireEvent(button, 'pressIn');
  await pass();
  await say(phone, levels);
  fireEvent(button, 'pressOut');
  await pass(LEVEL_STEP_MS);
}

/** In hold-to-talk, with consent and the microphone already given. */
export async function openTranslate() {
  const phone = await openApp({ path: 'translate' });
  await holdAndSay(phone, []);
  await tap('Kabul ediyorum');
  return phone;
}
