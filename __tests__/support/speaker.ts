import { act } from '@testing-library/react-native';
import { pass } from './app';

/** The speaker tells the app what has happened to its sound. */
export async function report(phone, event) {
  await act(async () => phone.services.audio.report(event));
  await pass();
}
