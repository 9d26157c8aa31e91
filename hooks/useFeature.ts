import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { type Feature, FEATURES } from '../constants/features';
import { useIsGuest } from './access/useIsGuest';

export function useFeature(feature: Feature) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locked = !useIsGuest() && feature !== 'Contact';
  return {
    ...FEATURES[feature],
    ...t(`features.${feature}`, { returnObjects: true }),
    locked,
    open: () => navigation.navigate(feature),
  };
}
