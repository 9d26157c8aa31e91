import { useStore } from 'zustand';
import { changeWhileAway, type Knobs, type World } from '../world';

type KnobOf<Value> = {
  [Name in keyof Knobs]: Knobs[Name] extends Value ? Name : never;
}[keyof Knobs];

type ControlProps<Value> = { world: World; label: string; knob: KnobOf<Value> };

/** `away` is for what a pilgrim can change only by leaving the app. */
export function Toggle({ world, label, knob, away }: ControlProps<boolean> & { away?: boolean }) {
  const checked = useStore(world, (knobs) => knobs[knob]);
  const change = { [knob]: !checked };
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={checked}
        onChange={() => (away ? changeWhileAway(world, change) : world.setState(change))}
      />
    </label>
  );
}

export function Slider({
  world,
  label,
  knob,
  ...range
}: ControlProps<number> & { min?: number; max: number; step?: number }) {
  const value = useStore(world, (knobs) => knobs[knob]);
  return (
    <label>
      {label}: {value}
      <input
        type="range"
        {...range}
        value={value}
        onChange={(event) => world.setState({ [knob]: event.target.valueAsNumber })}
      />
    </label>
  );
}

export function Choice({
  world,
  label,
  knob,
  options,
}: ControlProps<string> & { options: string[] }) {
  const value = useStore(world, (knobs) => knobs[knob]);
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={(event) => changeWhileAway(world, { [knob]: event.target.value })}
      >
        {[...new Set([...options, value])].map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
