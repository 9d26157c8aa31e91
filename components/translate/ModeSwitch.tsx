import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useWrite } from '../../hooks/useOverlays';
import { useStores } from '../../hooks/useStores';
import { TALK_MODES } from '../../stores/translate/translateSettingsStore';
import { Segmented } from '../ui/Segmented';

export function ModeSwitch() {
  const { t } = useTranslation();
  const { interpreter, translateSettings } = useStores();
  const write = useWrite();

  return (
    <Segmented
      label={t('translate.mode')}
      options={TALK_MODES.map((value) => ({ value, label: t(`translate.modes.${value}.name`) }))}
      value={useStore(translateSettings, (settings) => settings.mode)}
      onChange={(mode) => {
        interpreter.stop();
        void write(translateSettings.save({ mode }));
      }}
    />
  );
}
