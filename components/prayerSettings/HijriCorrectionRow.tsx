import { useTranslation } from 'react-i18next';
import { useHijriLabel } from '../../hooks/times/useHijriLabel';
import { usePrayerTimes } from '../../hooks/times/usePrayerTimes';
import type { PrayerSettings } from '../../utils/prayer/settings';
import { addDays } from '../../utils/time/calendarDay';
import { PickerRow } from '../ui/PickerRow';

type Correction = PrayerSettings['hijriCorrection'];

type HijriCorrectionRowProps = { value: Correction; onChange: (value: Correction) => void };

export function HijriCorrectionRow({ value, onChange }: HijriCorrectionRowProps) {
  const { t } = useTranslation();
  const options = [useOption(-1), useOption(0), useOption(1)];
  return (
    <PickerRow
      icon="calendar-star"
      title={t('alerts.settings.hijri')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

/** A correction is offered as the date that it would make today, in place of the saved one. */
function useOption(value: Correction) {
  const { t } = useTranslation();
  const { today, settings } = usePrayerTimes();
  const label = useHijriLabel(addDays(today, value - settings.hijriCorrection)).withYear;
  return { value, label, detail: t(`alerts.settings.corrections.${value}`) };
}
