import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { ICON_SIZE } from '../../constants/layout';
import type { Ink } from '../../constants/palettes';
import { useInk } from '../../hooks/useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = { name: IconName; size?: keyof typeof ICON_SIZE; ink?: Ink };

export const Icon = memo(function Icon({ name, size = 'md', ink = 'text' }: IconProps) {
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={ICON_SIZE[size]} color={useInk(ink)} />
  );
});
