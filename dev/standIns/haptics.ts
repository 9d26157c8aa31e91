import type { Haptics } from '../../services/haptics';

export function standInHaptics(): Haptics & { felt: (keyof Haptics)[] } {
  const felt: (keyof Haptics)[] = [];
  return { felt, tap: () => felt.push('tap'), success: () => felt.push('success') };
}
