import type { EarthField } from '../../utils/compass/earthField';
import type { CompassSample, SensorSystem } from '../../utils/compass/sample';
import type { Vector } from '../../utils/compass/vector';
import { toRadians } from '../../utils/geo/angles';

type Pose = {
  system: SensorSystem;
  heading: number;
  /** How far the top edge is raised. */
  tilt: number;
  /** How far the phone is then turned about its long axis. */
  roll?: number;
  interference?: number;
};

/** The direction of the field of nearby metal: it both turns the needle and adds to the strength. */
const METAL = { east: 0.36, north: 0.48, up: -0.8 };

/** A point's coordinates on two axes, after those axes have turned anticlockwise. */
function onTurnedAxes(first: number, second: number, degrees: number): [number, number] {
  const sin = Math.sin(toRadians(degrees));
  const cos = Math.cos(toRadians(degrees));
  return [first * cos + second * sin, second * cos - first * sin];
}

/** What the magnetometer and the accelerometer of a phone held in this way would read. */
export function sensorVectors(
  { system, heading, tilt, roll = 0, interference = 0 }: Pose,
  earth: EarthField,
): Omit<CompassSample, 'atMs'> {
  function onPhoneAxes(east: number, north: number, up: number): Vector {
    const [right, ahead] = onTurnedAxes(east, north, -heading);
    const [y, outward] = onTurnedAxes(ahead, up, tilt);
    const [z, x] = onTurnedAxes(outward, right, roll);
    return { x, y, z };
  }

  const declination = toRadians(earth.declination);
  return {
    field: onPhoneAxes(
      earth.horizontal * Math.sin(declination) + interference * METAL.east,
      earth.horizontal * Math.cos(declination) + interference * METAL.north,
      -earth.vertical + interference * METAL.up,
    ),
    acceleration: onPhoneAxes(0, 0, system === 'ios' ? -1 : 1),
  };
}
