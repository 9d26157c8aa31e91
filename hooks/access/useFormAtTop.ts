import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useKeyboardShown } from '../useKeyboardShown';

/**
 * For a screen that hides what is above its form while `typing`. The field, its error and its
 * button then stand together at the top, clear of the keyboard.
 */
export function useFormAtTop() {
  const typing = useKeyboardShown();
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (typing) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [typing]);

  return { typing, scrollRef };
}
