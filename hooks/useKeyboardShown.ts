import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange: () => void) {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/** The keyboard takes half of a small phone, so a screen may put away what typing does not need. */
export function useKeyboardShown(): boolean {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}
