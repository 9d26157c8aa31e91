import { useStore } from 'zustand';
import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { PreviewServices } from '../previewServices';
import { SystemBanner } from './SystemBanner';

const SHOWN_MS = 8 * SECOND_MS;
/** An alert that the clock has jumped far past was shown while nobody was looking. */
const RECENT_MS = 15 * MINUTE_MS;

type HeadsUpProps = { services: PreviewServices };

/** The banner that a phone drops over any screen when an alert is delivered. */
export function HeadsUp({ services: { clock, notifications } }: HeadsUpProps) {
  const delivered = useStore(notifications.tray, (tray) => tray.delivered);
  const alert = delivered.at(-1);
  if (!alert || clock.now() - alert.showsAt > RECENT_MS) return null;

  return (
    <SystemBanner
      key={`${alert.id} ${alert.showsAt}`}
      label="Notification"
      shownMs={SHOWN_MS}
      onTap={() => notifications.tap(alert)}
    >
      <small>Refik · {alert.sound.name.en}</small>
      <strong>{alert.title}</strong>
      {alert.body}
    </SystemBanner>
  );
}
