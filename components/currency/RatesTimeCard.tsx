import { useTranslation } from 'react-i18next';
import type { RatesReply } from '../../api/contract';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { dayAt } from '../../utils/time/calendarDay';
import { formatClock, formatDay } from '../../utils/time/format';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

type RatesTimeCardProps = { rates: RatesReply };

export function RatesTimeCard({ rates }: RatesTimeCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const zone = useServices().clock.zone();
  const fetchedAt = Date.parse(rates.fetchedAt);

  return (
    <Card>
      <Row
        icon="clock-outline"
        title={t('currency.ratesFrom', {
          day: formatDay(dayAt(fetchedAt, zone), 'dayMonth', language),
          time: formatClock(fetchedAt, zone),
        })}
        subtitle={t('currency.published', {
          day: formatDay(rates.publishedOn, 'dayMonthYear', language),
        })}
      />
    </Card>
  );
}
