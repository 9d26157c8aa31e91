import { useNavigation } from '@react-navigation/native';
import { nanoid } from 'nanoid/non-secure';
import { useCallback } from 'react';
import type { NoteParams } from '../utils/notes/startNote';

/** Opens the editor on a new note, which is kept only once the pilgrim changes something. */
export function useNewNote(): (start?: Omit<NoteParams, 'id'>) => void {
  const navigation = useNavigation();
  return useCallback(
    (start) => navigation.navigate('Note', { ...start, id: nanoid() }),
    [navigation],
  );
}
