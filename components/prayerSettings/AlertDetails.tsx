import { useTranslation } from 'react-i18next';
import type { Prayer } from '../../constants/prayers';
import { useServices } from '../../hooks/useServices';
import { type AlertChoice, OFFSETS_MIN } from '../../utils/alerts/choices';
import { isEarlyAdhan, soundOf, soundsFor } from '../../utils/alerts/sounds';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';
import { SoundPicker } from './SoundPicker';

type AlertDetailsProps = {
  prayer: Prayer;
  choice: AlertChoice;
  onChange: (change: Partial<AlertChoice>) => void;
};

export function AlertDetails({ prayer, choice, onChange }: AlertDetailsProps) {
  const { t } = useTranslation();
  const { media } = useServices();

  return (
    <>
      <Segmented
        label={t('alerts.offset.label')}
        options={OFFSETS_MIN.map((minutes) => ({
          value: minutes,
          label: minutes > 0 ? t('alerts.offset.short', { minutes }) : t('alerts.offset.onTime'),
        }))}
        value={choice.offsetMin}
        onChange={(offsetMin) => onChange({ offsetMin })}
      />
      <SoundPicker
        title={t('alerts.sound.pick', { prayer: t(`common.prayers.${prayer}`) })}
        sounds={soundsFor(prayer, media)}
        value={soundOf(prayer, choice, media)}
        onChange={({ id }) => onChange({ soundId: id })}
      />
      {isEarlyAdhan(choice, media) && (
        <Text role="alert" variant="label" ink="error">
          {t('alerts.sound.earlyAdhan')}
        </Text>
      )}
    </>
  );
}
