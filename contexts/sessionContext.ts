import { createContext } from 'react';
import type { Session } from '../stores/sessionStore';

export const SessionContext = createContext<Session | null>(null);
