import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useConsent } from '../online/useConsent';
import { useServices } from '../useServices';
import { useStores } from '../useStores';

/** Opens the microphone, once the pilgrim has agreed to send recordings and the system allows it. */
export function useTalk() {
  const navigation = useNavigation();
  const { device, recorder } = useServices();
  const { interpreter } = useStores();
  const askConsent = useConsent();
  const conversing = useStore(interpreter, ({ task }) => task === 'conversation');
  const held = useRef(false);

  useEffect(() => (conversing ? device.keepAwake() : undefined), [conversing, device]);

  async function mayListen(): Promise<boolean> {
    if (!(await askConsent())) return false;
    // On Android even a request that shows no dialog takes the app out of the foreground.
    const allowed =
      (await recorder.permission()) === 'granted' ||
      (await recorder.requestPermission()) === 'granted';
    if (!allowed) interpreter.setState({ fault: 'denied' });
    return allowed && navigation.isFocused();
  }

  async function hold() {
    held.current = true;
    const stillHeld = () => held.current;
    if (!(await mayListen())) return;
    if (stillHeld()) interpreter.hold();
    else interpreter.setState({ fault: 'silence' });
  }

  function release() {
    held.current = false;
    interpreter.endTurn();
  }

  async function converse() {
    if (await mayListen()) interpreter.converse();
  }

  return { conversing, hold, release, converse };
}
