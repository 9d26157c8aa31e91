import { type CSSProperties, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { useStore } from 'zustand';
import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { PreviewServices } from '../previewServices';
import type { HeldAlert } from '../standIns/notifications';

const SHOWN_MS = 8 * SECOND_MS;
/** An alert that the clock has jumped far past was shown while nobody was looking. */
const RECENT_MS = 15 * MINUTE_MS;

type HeadsUpProps = { services: PreviewServices };

/** The banner that a phone drops over any screen when an alert is delivered. */
export function HeadsUp({ services: { clock, notifications } }: HeadsUpProps) {
  const alert = useStore(notifications.tray, ({ delivered }) => delivered.at(-1));
  const [gone, setGone] = useState<HeldAlert>();

  useEffect(() => {
    const timer = setTimeout(() => setGone(alert), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [alert]);

  if (!alert || alert === gone || clock.now() - alert.showsAt > RECENT_MS) return null;

  function tap(tapped: HeldAlert) {
    setGone(tapped);
    notifications.tap(tapped);
  }

  return createPortal(
    <button aria-label="Notification" style={BANNER} onClick={() => tap(alert)}>
      <small>Refik · {alert.sound.name.en}</small>
      <strong>{alert.title}</strong>
      {alert.body}
    </button>,
    document.body,
  );
}

const BANNER: CSSProperties = {
  position: 'fixed',
  top: 12,
  left: 12,
  zIndex: 10_000,
  display: 'grid',
  width: 'calc(100% - 24px)',
  padding: '12px 16px',
  border: 0,
  borderRadius: 20,
  background: '#26302b',
  boxShadow: '0 6px 18px rgba(0, 0, 0, 0.35)',
  color: 'white',
  font: '15px/1.4 system-ui, sans-serif',
  textAlign: 'left',
  whiteSpace: 'pre-line',
  cursor: 'pointer',
};
