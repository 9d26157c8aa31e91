import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import type { Fix } from '../../utils/geo/coordinates';
import { formatDistance } from '../../utils/geo/formatDistance';
import { isRough } from '../../utils/hotel/wayBack';
import { Banner } from '../ui/Banner';

type RoughFixBannerProps = { fix: Fix };

export function RoughFixBanner({ fix }: RoughFixBannerProps) {
  const { t } = useTranslation();
  const distance = formatDistance(fix.accuracyM / 1000, useLanguage());
  if (!isRough(fix)) return null;
  return (
    <Banner
      icon="crosshairs-question"
      title={t('hotel.rough.title', { distance })}
      message={t('hotel.rough.message')}
    />
  );
}
