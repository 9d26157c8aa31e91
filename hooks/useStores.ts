import { use } from 'react';
import { SessionContext } from '../contexts/sessionContext';
import type { Stores } from '../stores/stores';

function useSession() {
  const session = use(SessionContext);
  if (!session) throw new Error('Stores are available only once the database is open.');
  return session;
}

export function useStores(): Stores {
  return useSession().stores;
}

/** Empties the database and starts the app afresh. It rejects if nothing could be erased. */
export function useEraseData(): () => Promise<void> {
  return useSession().eraseData;
}
