import type { Feature } from '../../constants/features';
import { useFeature } from '../../hooks/useFeature';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

type FeatureRowProps = { feature: Feature };

export function FeatureRow({ feature }: FeatureRowProps) {
  const { title, summary, icon, locked, open } = useFeature(feature);
  const lock = locked ? <Icon name="lock-outline" ink="secondary" /> : undefined;
  return <Row icon={icon} title={title} subtitle={summary} trailing={lock} onPress={open} />;
}
