import { Circle, G, Path, Polyline } from 'react-native-svg';
import { KAABA, PROPHETS_MOSQUE } from '../../../constants/holySites';
import { KAABA_COLORS } from '../../../constants/palettes';
import type { MapViewProps } from '../../../services/map';
import type { Coordinates } from '../../../utils/geo/coordinates';
import type { Camera } from './camera';

type MarksProps = Pick<MapViewProps, 'palette' | 'pin' | 'route'> & {
  camera: Camera;
  position?: Coordinates;
};

const COURTYARD_DEGREES = 0.0014;
const PIN_RED = '#D93B30';
const POSITION_BLUE = '#1A73E8';

export function Marks({ camera, palette, pin, route, position }: MarksProps) {
  function at(place: Coordinates): string {
    const { x, y } = camera.pointOf(place);
    return `${x},${y}`;
  }
  const mosqueScale = Math.max(0.3, (COURTYARD_DEGREES * camera.scale) / 50);
  const { walls, arches, dome } = palette.scene;

  return (
    <>
      <G transform={`translate(${at(KAABA)}) scale(${mosqueScale})`}>
        <G fill={walls} stroke={arches} strokeWidth={0.5}>
          <Circle r={50} strokeWidth={1.5} />
          <Circle r={45} strokeWidth={3} strokeDasharray="3 2.89" />
          {[33, 25, 17].map((radius) => (
            <Circle key={radius} r={radius} />
          ))}
        </G>
        <Path d="M-8 -8h16v16h-16z" fill={KAABA_COLORS.front} />
        <Path d="M-8 -4h16v2.5h-16z" fill={KAABA_COLORS.gold} />
      </G>
      <G transform={`translate(${at(PROPHETS_MOSQUE)}) scale(${mosqueScale})`}>
        <G fill={walls} stroke={arches}>
          <Path d="M-50 -42h100v84h-100z" strokeWidth={1.5} />
          <Path d="M-44 -36h88v72h-88z" strokeWidth={3} strokeDasharray="3 2" />
        </G>
        <Path d="M-13 11C-16-4-6-9 0-15C6-9 16-4 13 11Z" fill={dome} />
      </G>
      {route && (
        <Polyline
          testID="map-route"
          points={route.map(at).join(' ')}
          fill="none"
          stroke={palette.primary}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      {position && (
        <G testID="map-position" transform={`translate(${at(position)})`}>
          <Circle r={18} fill={POSITION_BLUE} opacity={0.2} />
          <Circle r={8} fill={POSITION_BLUE} stroke="white" strokeWidth={3} />
        </G>
      )}
      {pin && (
        <G testID="map-pin" transform={`translate(${at(pin)})`}>
          <Path
            d="M0 0C-4-11-14-16-14-26A14 14 0 1 1 14-26C14-16 4-11 0 0Z"
            fill={PIN_RED}
            stroke="white"
            strokeWidth={2}
          />
          <Circle cy={-26} r={5} fill="white" />
        </G>
      )}
    </>
  );
}
