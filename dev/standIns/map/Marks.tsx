import { Circle, G, Path, Polyline, Rect } from 'react-native-svg';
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
  const courtyard = (
    <Circle
      r={Math.max(14, COURTYARD_DEGREES * camera.scale)}
      fill={palette.scene.walls}
      stroke={palette.scene.arches}
      strokeWidth={2}
    />
  );

  return (
    <>
      <G transform={`translate(${at(KAABA)})`}>
        {courtyard}
        <Rect x={-8} y={-8} width={16} height={16} rx={2} fill={KAABA_COLORS.front} />
        <Rect x={-8} y={-4} width={16} height={2.5} fill={KAABA_COLORS.gold} />
      </G>
      <G transform={`translate(${at(PROPHETS_MOSQUE)})`}>
        {courtyard}
        <Path d="M-9 7C-11-3-4-6 0-10C4-6 11-3 9 7Z" fill={palette.scene.dome} />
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
