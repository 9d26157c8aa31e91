import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { SharedValue } from 'react-native-reanimated';
import { Text } from 'react-native-svg';
import { FONTS } from '../../constants/typography';
import { usePalette } from '../../hooks/useTheme';
import { turnBetween } from '../../utils/geo/angles';
import { Upright } from './Upright';

const CARDINALS = ['north', 'east', 'south', 'west'] as const;
const COVERED_WITHIN_DEGREES = 19;

type CardinalLettersProps = { kaabaAt: number; heading: SharedValue<number>; aligned: boolean };

export const CardinalLetters = memo(function CardinalLetters({
  kaabaAt,
  heading,
  aligned,
}: CardinalLettersProps) {
  const { t } = useTranslation();
  const { error, secondary, onPrimary } = usePalette();

  return CARDINALS.map((cardinal, index) => {
    const bearing = index * 90;
    if (Math.abs(turnBetween(bearing, kaabaAt)) < COVERED_WITHIN_DEGREES) return null;
    const ink = cardinal === 'north' ? error : secondary;
    return (
      <Upright key={cardinal} bearing={bearing} heading={heading}>
        <Text
          dy={7}
          textAnchor="middle"
          fontFamily={FONTS.extrabold}
          fontSize={21}
          fill={aligned ? onPrimary : ink}
        >
          {t(`qibla.cardinals.${cardinal}`)}
        </Text>
      </Upright>
    );
  });
});
