import { Keyboard } from 'react-native';
import { useStores } from '../useStores';
import { useConsent } from './useConsent';

/** Sends a question once the pilgrim has agreed to that. With an id, it is a retry. */
export function useAsk(): (text: string, id?: string) => void {
  const { chat } = useStores();
  const consent = useConsent();

  return (text, id) => {
    Keyboard.dismiss();
    void consent().then((agreed) => (agreed ? chat.ask(text, id) : undefined));
  };
}
