import { useStore } from 'zustand';
import { SPOTS } from '../spots';
import { changeWhileAway, type World } from '../world';
import { Slider, Toggle } from './controls';

/** About 600 m to the north-east. */
const STROLL_DEGREES = 0.004;

type PlaceSectionProps = { world: World };

export function PlaceSection({ world }: PlaceSectionProps) {
  const { lat, lon } = useStore(world);
  const [spotName] =
    Object.entries(SPOTS).find(([, spot]) => spot.lat === lat && spot.lon === lon) ?? [];

  return (
    <details open>
      <summary>Place</summary>
      <label>
        Travel to
        <select
          value={spotName ?? ''}
          onChange={(event) =>
            changeWhileAway(world, SPOTS[event.target.value as keyof typeof SPOTS])
          }
        >
          {!spotName && <option value="">{`${lat.toFixed(3)}, ${lon.toFixed(3)}`}</option>}
          {Object.keys(SPOTS).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <Slider world={world} label="Error, m" knob="accuracyM" min={5} max={3000} step={5} />
      <Toggle world={world} label="GPS gets a fix" knob="gps" />
      <button
        onClick={() => world.setState({ lat: lat + STROLL_DEGREES, lon: lon + STROLL_DEGREES })}
      >
        Walk 600 m away
      </button>
    </details>
  );
}
