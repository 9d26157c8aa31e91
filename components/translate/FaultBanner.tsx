import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { FailureBanner } from '../online/FailureBanner';
import { Banner } from '../ui/Banner';

/** Why the interpreter stopped, if it did not simply finish. */
export function FaultBanner() {
  const { t } = useTranslation();
  const { links } = useServices();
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
          actions={[
            { label: t('common.openSettings'), onPress: () => void links.openAppSettings() },
          ]}
        />
      );
    default:
      return <FailureBanner failure={fault} />;
  }
}
