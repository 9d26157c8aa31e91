import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { SECOND_MS } from '../../constants/time';
import { formatCountdown } from '../../utils/time/format';
import type { PreviewServices } from '../previewServices';

type CountdownSectionProps = Pick<PreviewServices, 'clock' | 'countdown'>;

export function CountdownSection({ clock, countdown }: CountdownSectionProps) {
  const week = useStore(countdown.stored);
  const [now, setNow] = useState(clock.now);
  const shown = countdown.onLockScreen();

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return (
    <details>
      <summary>Lock screen ({week?.entries.length ?? 0} times stored)</summary>
      <p>
        {shown
          ? `${shown.city} · ${shown.prayer} ${shown.clock} · ${formatCountdown(shown.at - now)}`
          : 'No countdown. It is turned on in the prayer settings.'}
      </p>
    </details>
  );
}
