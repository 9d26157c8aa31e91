import type { Ink } from '../../constants/palettes';
import { useOpenLink } from '../../hooks/useOpenLink';
import { dialLink } from '../../utils/contact/contactLinks';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';

type CallRowProps = { name: string; number: string; icon: IconName; ink?: Ink };

export function CallRow({ name, number, icon, ink = 'primary' }: CallRowProps) {
  const openLink = useOpenLink();
  return (
    <Row
      icon={icon}
      iconInk={ink}
      title={name}
      subtitle={number}
      trailing={<Icon name="phone" ink={ink} />}
      onPress={() => void openLink(dialLink(number), number)}
    />
  );
}
