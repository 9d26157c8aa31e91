import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { TEST_CODE_PATH } from '../../dev/testCode';
import { changeWhileAway, clockAt } from '../../dev/world';
import { createPhone } from './phone';

/** Lets time pass, and everything that was waiting for it happen. */
export async function pass(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

export async function launch(phone) {
  render(<App services={phone.services} />);
  await pass();
  return phone;
}

/** The whole app on a phone that has allowed everything, as a guest, at the screen of a link. */
export async function openApp({ path = '', guest = true, ...knobs } = {}) {
  const phone = await launch(
    await createPhone({ location: 'granted', notifications: 'granted', ...knobs }),
  );
  if (guest) await followLink(phone, TEST_CODE_PATH);
  if (path) await followLink(phone, path);
  return phone;
}

/** Refuses location at the first launch, and picks a city by its name. */
export async function openInChosenCity(name, knobs = {}) {
  const phone = await launch(await createPhone({ answer: 'denied', ...knobs }));
  await tap('Konumumu kullan');
  await type('Şehir veya ilçe ara', name.toLowerCase());
  await tap(new RegExp(`^${name},`));
  return phone;
}

export async function followLink(phone, path) {
  await act(async () => phone.services.links.arrive(`refik://${path}`));
  await pass();
}

export async function restart(phone) {
  screen.unmount();
  await launch(phone);
}

export async function turnKnobs(phone, knobs) {
  await act(async () => phone.world.setState(knobs));
  await pass();
}

export async function leaveAndReturn(phone, { now = undefined, ...knobs } = {}) {
  await turnKnobs(phone, { active: false });
  await act(async () =>
    changeWhileAway(phone.world, { ...knobs, ...(now && clockAt(Date.parse(now))) }),
  );
  await pass();
}

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await pass();
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pass();
}
