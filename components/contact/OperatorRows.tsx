import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useServices } from '../../hooks/useServices';
import { whatsAppLink } from '../../utils/contact/contactLinks';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { CallRow } from './CallRow';

export function OperatorRows() {
  const { t } = useTranslation();
  const { whatsapp, phone, email, dutyPhone } = useServices().operator;
  const openLink = useOpenLink();

  return (
    <RowGroup>
      <Row
        icon="whatsapp"
        title={t('contact.whatsapp')}
        subtitle={whatsapp}
        onPress={() => void openLink(whatsAppLink(whatsapp), whatsapp)}
      />
      <CallRow icon="deskphone" name={t('contact.call')} number={phone} />
      <Row
        icon="email"
        title={t('contact.email')}
        subtitle={email}
        onPress={() => void openLink(`mailto:${email}`, email)}
      />
      {!!dutyPhone && <CallRow icon="account-tie" name={t('contact.duty')} number={dutyPhone} />}
    </RowGroup>
  );
}
