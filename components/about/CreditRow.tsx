import { useOpenLink } from '../../hooks/useOpenLink';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

type CreditRowProps = { title: string; by: string; url?: string };

export function CreditRow({ title, by, url }: CreditRowProps) {
  const openLink = useOpenLink();
  if (!url) return <Row title={title} subtitle={by} />;
  return (
    <Row
      title={title}
      subtitle={by}
      trailing={<Icon name="open-in-new" ink="secondary" />}
      onPress={() => void openLink(url)}
    />
  );
}
