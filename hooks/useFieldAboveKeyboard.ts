import { type RefObject, useEffect, useRef } from 'react';
import { type HostInstance, Keyboard, type ScrollView, TextInput } from 'react-native';
import { SPACE } from '../constants/layout';

type ScrollRef = RefObject<ScrollView | null>;

const ROOM_FOR_AN_ERROR = SPACE.xxl;

function showFocusedField(scroll: ScrollView) {
  const view = scroll.getNativeScrollRef();
  const field = TextInput.State.currentlyFocusedInput() as HostInstance | null;
  if (!field || !view?.contains(field)) return;

  const wanted = field.getBoundingClientRect().bottom + ROOM_FOR_AN_ERROR;
  const covered = wanted - view.getBoundingClientRect().bottom;
  if (covered > 0) scroll.scrollTo({ y: view.scrollTop + covered });
}

/** A ref for a scroll view that the keyboard shrinks. Only Android's follows its field by itself. */
export function useFieldAboveKeyboard(given?: ScrollRef): ScrollRef {
  const own = useRef<ScrollView>(null);
  const ref = given ?? own;

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      if (ref.current) showFocusedField(ref.current);
    });
    return () => listener.remove();
  }, [ref]);

  return ref;
}
