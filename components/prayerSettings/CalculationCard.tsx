import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ASR_SCHOOLS, METHODS, type PrayerSettings } from '../../utils/prayer/settings';
import { PickerRow } from '../ui/PickerRow';
import { RowGroup } from '../ui/RowGroup';
import { HijriCorrectionRow } from './HijriCorrectionRow';
import { TimesPreview } from './TimesPreview';

type CalculationCardProps = {
  settings: PrayerSettings;
  onChange: (change: Partial<PrayerSettings>) => void;
};

export const CalculationCard = memo(function CalculationCard(props: CalculationCardProps) {
  const { settings, onChange } = props;
  const { t } = useTranslation();

  return (
    <RowGroup title={t('alerts.settings.calculation')}>
      <PickerRow
        icon="calendar-clock"
        title={t('alerts.settings.method')}
        options={METHODS.map((value) => ({
          value,
          label: t(`times.methods.${value}`),
          detail: value === 'automatic' ? t('alerts.settings.automatic') : undefined,
        }))}
        value={settings.method}
        onChange={(method) => onChange({ method })}
      />
      <PickerRow
        icon="sun-angle-outline"
        title={t('alerts.settings.asr')}
        options={ASR_SCHOOLS.map((value) => ({
          value,
          ...t(`alerts.settings.asrSchools.${value}`, { returnObjects: true }),
        }))}
        value={settings.asrSchool}
        onChange={(asrSchool) => onChange({ asrSchool })}
      />
      <HijriCorrectionRow
        value={settings.hijriCorrection}
        onChange={(hijriCorrection) => onChange({ hijriCorrection })}
      />
      <TimesPreview settings={settings} />
    </RowGroup>
  );
});
