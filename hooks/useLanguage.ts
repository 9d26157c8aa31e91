import { useStore } from 'zustand';
import type { Language } from '../constants/languages';
import { useStores } from './useStores';

export function useLanguage(): Language {
  return useStore(useStores().preferences, (preferences) => preferences.language);
}
