import { useStore } from 'zustand';
import { MINUTE_MS } from '../../constants/time';
import { dayAt } from '../../utils/time/calendarDay';
import { formatClock } from '../../utils/time/format';
import type { Zone } from '../../utils/time/zone';
import type { PreviewServices } from '../previewServices';
import type { HeldAlert } from '../standIns/notifications';
import { changeWhileAway, clockAt, type World } from '../world';

type AlertsSectionProps = { world: World; services: PreviewServices };

export function AlertsSection({ world, services: { clock, notifications } }: AlertsSectionProps) {
  const { scheduled, delivered, muting } = useStore(notifications.tray);
  const [next] = scheduled;

  return (
    <>
      <details>
        <summary>Scheduled alerts ({scheduled.length})</summary>
        <ol>
          {scheduled.map((alert) => (
            <li key={alert.id}>{describe(alert, clock.zone())}</li>
          ))}
        </ol>
      </details>
      <details open>
        <summary>Delivered alerts ({delivered.length})</summary>
        <label>
          Do Not Disturb
          <input
            type="checkbox"
            checked={muting !== null}
            onChange={() => notifications.mute(muting ? null : 'doNotDisturb')}
          />
        </label>
        {next && (
          <button onClick={() => changeWhileAway(world, clockAt(next.showsAt))}>
            Move the clock to the next alert
          </button>
        )}
        <ol reversed>
          {[...delivered].reverse().map((alert, index) => (
            <li key={index}>
              {describe(alert, clock.zone())}{' '}
              <button onClick={() => notifications.tap(alert)}>Tap</button>
            </li>
          ))}
        </ol>
      </details>
    </>
  );
}

function describe({ at, showsAt, title, body, sound }: HeldAlert, zone: Zone): string {
  const late = showsAt > at ? `, ${(showsAt - at) / MINUTE_MS} min late` : '';
  return `${dayAt(at, zone)} ${formatClock(at, zone)}: ${title}. ${body} (${sound.name.en}${late})`;
}
