import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../hooks/useStores';
import { WelcomeScreen } from '../screens/WelcomeScreen';

type PlaceGateProps = { children: ReactNode };

/** Until there is a place, the welcome stands in for any screen that needs one. */
export function PlaceGate({ children }: PlaceGateProps) {
  const hasPlace = useStore(useStores().times, (times) => times !== null);
  return hasPlace ? children : <WelcomeScreen />;
}
