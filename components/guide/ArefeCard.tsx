import { useTranslation } from 'react-i18next';
import { usePrayerTimes } from '../../hooks/times/usePrayerTimes';
import { isArefeNearMecca } from '../../utils/guide/arefe';
import { Banner } from '../ui/Banner';

const SENTENCES = ['arafat', 'muzdalifah', 'followGuide'] as const;

export function ArefeCard() {
  const { t } = useTranslation();
  const { today, interval, place, settings } = usePrayerTimes();

  // Many reach Müzdelife after midnight, so the card stays for as long as Arefe's Yatsı lasts.
  const isArefe = [today, interval.previous.day].some((day) =>
    isArefeNearMecca(day, place.position, settings.hijriCorrection),
  );
  if (!isArefe) return null;

  return (
    <Banner
      icon="tent"
      title={t('guide.arefe.title')}
      message={SENTENCES.map((sentence) => t(`guide.arefe.${sentence}`)).join('\n')}
    />
  );
}
