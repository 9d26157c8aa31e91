import { createContext } from 'react';
import type { Stores } from '../stores/stores';

export const SessionContext = createContext<{
  stores: Stores;
  eraseData: () => Promise<void>;
} | null>(null);
