import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../services/backend';
import { Banner } from '../ui/Banner';

const ICONS = {
  codeRefused: 'key-alert',
  noConnection: 'wifi-off',
  slow: 'timer-sand',
  unavailable: 'cloud-alert',
  noSpeech: 'microphone-question',
  noRoute: 'map-marker-question',
  badInput: 'alert-circle',
} as const;

type FailureBannerProps = { failure: Failure | null; onRetry?: () => void };

/** Says why a call to the backend failed, and offers what to do next. */
export function FailureBanner({ failure, onRetry }: FailureBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (failure === null || failure === 'cancelled') return null;

  const actions = onRetry ? [{ label: t('common.retry'), onPress: onRetry }] : [];
  if (failure === 'codeRefused') {
    actions.unshift({
      label: t('online.enterNewCode'),
      onPress: () => navigation.navigate('GuestCode'),
    });
  }

  return (
    <Banner
      tone="fault"
      icon={ICONS[failure]}
      title={t(`online.failures.${failure}.title`)}
      message={t(`online.failures.${failure}.message`)}
      actions={actions.length > 0 ? actions : undefined}
    />
  );
}
