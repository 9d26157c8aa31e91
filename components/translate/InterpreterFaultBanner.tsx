import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSettingsAction } from '../../hooks/useSettingsAction';
import { useStores } from '../../hooks/useStores';
import { FailureBanner } from '../online/FailureBanner';
import { Banner } from '../ui/Banner';

/** Why the interpreter stopped, if it did not simply finish. */
export function InterpreterFaultBanner() {
  const { t } = useTranslation();
  const openSettings = useSettingsAction();
  const fault = useStore(useStores().interpreter, (state) => state.fault);

  switch (fault) {
    case 'silence':
    case 'abandoned':
      return <Banner icon="microphone-question" message={t(`translate.faults.${fault}`)} />;
    case 'microphone':
    case 'playback':
      return <Banner tone="fault" icon="alert-circle" message={t(`translate.faults.${fault}`)} />;
    case 'denied':
      return (
        <Banner
          tone="fault"
          icon="microphone-off"
          message={t('translate.faults.denied')}
          actions={[openSettings]}
        />
      );
    default:
      return <FailureBanner failure={fault} />;
  }
}
