import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { RADIUS } from '../../constants/layout';
import { usePalette } from '../../hooks/useTheme';
import type { CompassFault } from '../../utils/compass/status';

const SIDE = 84;

type FaultPictureProps = { fault: CompassFault };

/** What to do with the phone: wave a figure of eight, take it from the magnet, or lay it flat. */
export function FaultPicture({ fault }: FaultPictureProps) {
  const { cell, gold, error, secondary } = usePalette();
  return (
    <View aria-hidden testID={`compass-${fault}`}>
      <Svg width={SIDE} height={SIDE}>
        <Rect width={SIDE} height={SIDE} rx={RADIUS.cell} fill={cell} />
        <G fill="none" stroke={gold} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          {fault === 'uncalibrated' && (
            <>
              <Path d="M42 48C26 26 7 32 7 48s19 22 35 0s35-16 35 0s-19 22-35 0z" />
              <Path d="M25 29l-6 4.5l6 4.5M64 58l-6 4.5l6 4.5" />
              <Phone x={65} y={28} lean={24} />
            </>
          )}
          {fault === 'metal' && (
            <>
              <G strokeWidth={7} strokeLinecap="butt">
                <Path stroke={error} d="M29 26h-6a10 10 0 0 0 0 20h6" />
                <Path stroke={secondary} d="M30 26h6M30 46h6" />
              </G>
              <Path d="M43 29q4 7 0 14M30 67h38m-6-5l6 5l-6 5" />
              <Phone x={64} y={36} lean={10} />
            </>
          )}
          {fault === 'tilted' && (
            <>
              <G opacity={0.4}>
                <Phone x={25} y={30} lean={8} />
              </G>
              <Path d="M44 20q18 4 19 24m-5-5l5 6l5-6M14 73h56" />
              <Phone x={48} y={60} lean={90} />
            </>
          )}
        </G>
      </Svg>
    </View>
  );
}

type PhoneProps = { x: number; y: number; lean: number };

function Phone({ x, y, lean }: PhoneProps) {
  const { card, text } = usePalette();
  return (
    <G transform={`translate(${x} ${y}) rotate(${lean})`} stroke={text} strokeWidth={2}>
      <Rect transform="translate(-8 -15)" width={16} height={30} rx={3.5} fill={card} />
      <Path d="M-2-11h4" />
    </G>
  );
}
