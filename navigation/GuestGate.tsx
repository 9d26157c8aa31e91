import type { ReactNode } from 'react';
import { useIsGuest } from '../hooks/access/useIsGuest';
import { GateScreen } from '../screens/GateScreen';

type GuestGateProps = { children: ReactNode };

/** Until there is a code, the gate stands in for the screen, however the pilgrim reached it. */
export function GuestGate({ children }: GuestGateProps) {
  return useIsGuest() ? children : <GateScreen />;
}
