import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

/** A little over the 300 ms within which Android takes two taps for a double tap. */
const DOUBLE_TAP_MS = 400;

type DoubleTapGuardProps = { children: ReactNode };

/** Takes no taps just after it appears, since it stands where the last screen's button stood. */
export function DoubleTapGuard({ children }: DoubleTapGuardProps) {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return <View style={{ pointerEvents: ready ? 'auto' : 'none' }}>{children}</View>;
}
