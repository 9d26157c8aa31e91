import type { Ink } from '../../constants/palettes';
import { useCall } from '../../hooks/useOpenLink';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';

type CallRowProps = { name: string; number: string; icon: IconName; ink?: Ink };

export function CallRow({ name, number, icon, ink = 'primary' }: CallRowProps) {
  const call = useCall();
  return (
    <Row
      icon={icon}
      iconInk={ink}
      title={name}
      subtitle={number}
      trailing={<Icon name="phone" ink={ink} />}
      onPress={() => call(number)}
    />
  );
}
