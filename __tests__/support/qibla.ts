import { openApp, openInChosenCity, pass, tap, turnKnobs } from './app';

const SETTLING_MS = 1200;

export async function openQibla(knobs = {}) {
  const phone = await openApp({ path: 'qibla', guest: false, ...knobs });
  await pass(SETTLING_MS);
  return phone;
}

export async function openQiblaInChosenCity(name, knobs = {}) {
  const phone = await openInChosenCity(name, { notifications: 'granted', ...knobs });
  await tap('Kıble', 'tab');
  await pass(SETTLING_MS);
  return phone;
}

/** Moves the phone, and waits for the smoothed reading to follow. */
export async function hold(phone, knobs) {
  await turnKnobs(phone, knobs);
  await pass(SETTLING_MS);
}
