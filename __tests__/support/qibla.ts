import { launch, openApp, pass, tap, turnKnobs, type } from './app';
import { createPhone } from './phone';

const SETTLING_MS = 1200;

export async function openQibla(knobs = {}) {
  const phone = await openApp({ path: 'qibla', guest: false, ...knobs });
  await pass(SETTLING_MS);
  return phone;
}

/** Refuses location at the first launch, picks a city by name and opens the Qibla tab. */
export async function openQiblaInChosenCity(name, knobs = {}) {
  const phone = await launch(
    await createPhone({ answer: 'denied', notifications: 'granted', ...knobs }),
  );
  await tap('Konumumu kullan');
  await type('Şehir veya ilçe ara', name.toLowerCase());
  await tap(new RegExp(`^${name},`));
  await tap('Kıble', 'tab');
  await pass(SETTLING_MS);
  return phone;
}

/** Moves the phone, and waits for the smoothed reading to follow. */
export async function hold(phone, knobs) {
  await turnKnobs(phone, knobs);
  await pass(SETTLING_MS);
}
