import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useServices } from '../../hooks/useServices';
import { dialLink, mailLink, whatsAppLink } from '../../utils/contact/contactLinks';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

const CHANNELS = [
  { field: 'whatsapp', icon: 'whatsapp', linkTo: whatsAppLink },
  { field: 'phone', icon: 'phone', linkTo: dialLink },
  { field: 'email', icon: 'email', linkTo: mailLink },
  { field: 'dutyPhone', icon: 'phone-clock', linkTo: dialLink },
] as const;

export function OperatorRows() {
  const { t } = useTranslation();
  const { operator } = useServices();
  const openLink = useOpenLink();

  return (
    <RowGroup>
      {CHANNELS.map(({ field, icon, linkTo }) => {
        const address = operator[field];
        if (!address) return null;
        return (
          <Row
            key={field}
            icon={icon}
            title={t(`contact.${field}`)}
            subtitle={address}
            onPress={() => void openLink(linkTo(address), address)}
          />
        );
      })}
    </RowGroup>
  );
}
