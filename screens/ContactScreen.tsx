import { useTranslation } from 'react-i18next';
import { CallRow } from '../components/contact/CallRow';
import { OperatorRows } from '../components/contact/OperatorRows';
import { Hero } from '../components/ui/Hero';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { ADVICE_NUMBERS, EMERGENCY_NUMBERS } from '../constants/helpNumbers';
import { useServices } from '../hooks/useServices';

export function ContactScreen() {
  const { t } = useTranslation();
  const { operator } = useServices();

  return (
    <Screen title={t('features.Contact.title')}>
      <Hero>
        <Text variant="label" ink="goldOnGradient">
          {t('contact.yourOperator')}
        </Text>
        <Text role="heading" variant="title" ink="onGradient">
          {operator.name}
        </Text>
      </Hero>
      <OperatorRows />
      <RowGroup title={t('contact.emergencyTitle')}>
        {EMERGENCY_NUMBERS.map(({ service, ...line }) => (
          <CallRow key={service} name={t(`contact.numbers.${service}`)} ink="error" {...line} />
        ))}
      </RowGroup>
      <RowGroup title={t('contact.helpTitle')}>
        {ADVICE_NUMBERS.map(({ service, ...line }) => (
          <CallRow key={service} name={t(`contact.numbers.${service}`)} {...line} />
        ))}
      </RowGroup>
    </Screen>
  );
}
