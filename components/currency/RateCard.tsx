import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { formatRate, type Quote } from '../../utils/currency/convert';
import type { CalendarDay } from '../../utils/time/calendarDay';
import { formatDay } from '../../utils/time/format';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

type RateCardProps = { quote: Quote; publishedOn: CalendarDay };

export function RateCard({ quote: { from, to, rate }, publishedOn }: RateCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Card>
      <Row
        icon="bank"
        title={`1 ${from} = ${formatRate(rate, language)}\u00a0${to}`}
        subtitle={t('currency.published', {
          day: formatDay(publishedOn, 'dayMonthYear', language),
        })}
      />
    </Card>
  );
}
