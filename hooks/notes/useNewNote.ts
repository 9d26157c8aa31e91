import { useNavigation } from '@react-navigation/native';
import { nanoid } from 'nanoid/non-secure';
import { useCallback } from 'react';

/** Opens the editor on a new note, which is kept only once the pilgrim changes something. */
export function useNewNote(): (starter?: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (starter) => navigation.navigate('Note', { id: nanoid(), starter }),
    [navigation],
  );
}
