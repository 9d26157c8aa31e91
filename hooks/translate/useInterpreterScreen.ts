import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStores } from '../useStores';

/** Leaving the screen closes the microphone, stops the voice and gives the pilgrim the next turn. */
export function useInterpreterScreen(): void {
  const { interpreter } = useStores();
  useFocusEffect(
    useCallback(
      () => () => {
        interpreter.stop();
        interpreter.setState({ reversed: false });
      },
      [interpreter],
    ),
  );
}
