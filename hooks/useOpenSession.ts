import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../services/services';
import { createSessionStore } from '../stores/sessionStore';

export function useOpenSession(services: Services) {
  const [store] = useState(() => createSessionStore(services));

  useEffect(() => {
    void store.open();
    return store.close;
  }, [store]);

  return { ...useStore(store), retry: () => void store.open() };
}
