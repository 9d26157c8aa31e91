import { SPOTS } from './spots';
import { clockAt, DEFAULT_KNOBS, type Knobs } from './world';

function toNumber(name: string, value: number): number {
  if (Number.isNaN(value))
    throw new Error(`The address has a value for "${name}" that cannot be read.`);
  return value;
}

function readPlace(text: string): Partial<Knobs> {
  if (text in SPOTS) return SPOTS[text as keyof typeof SPOTS];
  const [lat, lon] = text.split(',');
  return { lat: toNumber('at', Number(lat)), lon: toNumber('at', Number(lon)) };
}

function readKnob(name: string, text: string): Partial<Knobs> {
  if (name === 'at') return readPlace(text);
  // An address turns the "+" of "+03:00" into a space.
  if (name === 'now') return clockAt(toNumber(name, Date.parse(text.replace(' ', '+'))));
  if (!(name in DEFAULT_KNOBS)) return {};

  const kind = typeof DEFAULT_KNOBS[name as keyof Knobs];
  if (kind === 'number') return { [name]: toNumber(name, Number(text)) };
  return { [name]: kind === 'boolean' ? text === 'true' || text === '1' : text };
}

/** Splits a page's query into the knobs that it sets and the rest, which belongs to the app. */
export function readQuery(query: string): { knobs: Partial<Knobs>; rest: string } {
  const knobs: Partial<Knobs> = {};
  const rest = new URLSearchParams();
  new URLSearchParams(query).forEach((text, name) => {
    const knob = readKnob(name, text);
    if (Object.keys(knob).length === 0) rest.append(name, text);
    Object.assign(knobs, knob);
  });
  return { knobs, rest: rest.toString() };
}
