import { useStore } from 'zustand';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import type { Clock } from '../../services/clock';
import { dayAt } from '../../utils/time/calendarDay';
import { formatClock } from '../../utils/time/format';
import { SPOTS } from '../spots';
import { changeWhileAway, clockAt, type World } from '../world';
import { Choice } from './controls';

const JUMPS = { '+15 min': 15 * MINUTE_MS, '+1 hour': HOUR_MS, '+1 day': DAY_MS };

type ClockSectionProps = { world: World; clock: Clock };

export function ClockSection({ world, clock }: ClockSectionProps) {
  const { clockShiftMs } = useStore(world);
  const zone = clock.zone();

  function setWallClock(typed: string) {
    const asUtc = Date.parse(`${typed}Z`);
    if (asUtc > 0) changeWhileAway(world, clockAt(asUtc - zone.offsetAt(asUtc)));
  }

  return (
    <details open>
      <summary>Clock</summary>
      <label>
        Set to
        <input
          type="datetime-local"
          value={`${dayAt(clock.now(), zone)}T${formatClock(clock.now(), zone)}`}
          onChange={(event) => setWallClock(event.target.value)}
        />
      </label>
      <Choice
        world={world}
        label="Zone"
        knob="zone"
        options={Object.values(SPOTS).map((spot) => spot.zone)}
      />
      {Object.entries(JUMPS).map(([label, ms]) => (
        <button
          key={label}
          onClick={() => changeWhileAway(world, { clockShiftMs: clockShiftMs + ms })}
        >
          {label}
        </button>
      ))}
      <button onClick={() => changeWhileAway(world, { clockShiftMs: 0 })}>Real</button>
    </details>
  );
}
