import { useTranslation } from 'react-i18next';
import type { Failure } from '../../services/backend';
import { Banner } from '../ui/Banner';
import { RefusedCodeBanner } from './RefusedCodeBanner';

const ICONS = {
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
  if (failure === null || failure === 'cancelled') return null;

  const actions = onRetry && [{ label: t('common.retry'), onPress: onRetry }];
  if (failure === 'codeRefused') return <RefusedCodeBanner actions={actions} />;

  const words = t(`online.failures.${failure}`, { returnObjects: true });
  return <Banner tone="fault" icon={ICONS[failure]} {...words} actions={actions} />;
}
