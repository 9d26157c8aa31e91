import type { Language } from '../../constants/languages';
import { formatNumber } from '../text/formatNumber';

/** `640 m`, `1,2 km` or `2.405 km`. */
export function formatDistance(km: number, language: Language): string {
  const metres = Math.round(km * 1000);
  if (metres < 1000) return `${metres} m`;
  return `${formatNumber(km, language, km < 10 ? 1 : 0)} km`;
}
