import { useTranslation } from 'react-i18next';
import { useDutyPhone } from '../../hooks/useDutyPhone';
import { CallRow } from './CallRow';

export function DutyCallRow() {
  const { t } = useTranslation();
  return <CallRow icon="account-tie" name={t('contact.callOperator')} number={useDutyPhone()} />;
}
