import { useTranslation } from 'react-i18next';
import { useWalkingRoute } from '../../hooks/hotel/useWalkingRoute';
import { useLivePosition } from '../../hooks/place/useLivePosition';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useOpenDirections } from '../../hooks/useOpenLink';
import type { Hotel } from '../../utils/hotel/hotel';
import { hasArrived } from '../../utils/hotel/wayBack';
import { DutyCallRow } from '../contact/DutyCallRow';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { Arrival } from './Arrival';
import { DriverCardRow } from './DriverCardRow';
import { Guidance } from './Guidance';
import { NoFix } from './NoFix';

type WayBackProps = { hotel: Hotel };

export function WayBack({ hotel }: WayBackProps) {
  const { t } = useTranslation();
  const openDirections = useOpenDirections();
  const position = useLivePosition();
  const { fix } = position;
  const walking = useWalkingRoute(fix, hotel);
  const arrived = fix !== null && hasArrived(fix, hotel);
  useKeepAwake();

  return (
    <>
      {!fix && <NoFix position={position} />}
      {fix && !arrived && <Guidance hotel={hotel} fix={fix} walking={walking} />}
      {arrived && <Arrival hotel={hotel} from={fix} />}
      <RowGroup>
        <DriverCardRow />
        {!arrived && <DutyCallRow />}
        <Row
          icon="directions"
          title={t('hotel.way.openMaps')}
          onPress={() => openDirections(hotel)}
        />
        {walking.route && (
          <Text variant="secondary" ink="secondary" align="center">
            {t('hotel.mapDataCredit')}
          </Text>
        )}
      </RowGroup>
    </>
  );
}
