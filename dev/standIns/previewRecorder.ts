import type { World } from '../world';
import { standInRecorder } from './recorder';

const SENTENCE_MS = 2000;
const BUTTON_STYLE = `position: fixed; top: 4px; left: 50%; translate: -50%; z-index: 1;
  padding: 6px 14px; border: 0; border-radius: 16px; background: #15221b; color: white;`;

/**
 * The preview has no microphone, and at phone width no panel. So while the app listens, someone
 * talks for as long as the pointer is held down, or for a sentence when a button is pressed.
 */
export function previewRecorder(world: World) {
  const recorder = standInRecorder(world);
  const { status } = recorder;
  const talk = (speaking: boolean) => world.setState({ speaking });
  const button = document.documentElement.appendChild(document.createElement('button'));
  button.textContent = 'Say a sample sentence';
  button.style.cssText = BUTTON_STYLE;
  button.onclick = () => {
    talk(true);
    setTimeout(() => talk(false), SENTENCE_MS);
  };

  function showButton() {
    button.hidden = !status.getState().open || world.getState().speaking;
  }

  let held = false;
  addEventListener('pointerdown', () => (held = true));
  addEventListener('pointerup', () => (held = false));

  status.subscribe(({ open }) => {
    showButton();
    if (!open || !held || world.getState().speaking) return;
    talk(true);
    addEventListener('pointerup', () => talk(false), { once: true });
  });
  world.subscribe(showButton);
  showButton();
  return recorder;
}
