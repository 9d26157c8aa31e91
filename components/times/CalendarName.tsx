import { useTranslation } from 'react-i18next';
import type { Timetable } from '../../utils/prayer/timetable';
import { Text } from '../ui/Text';

type CalendarNameProps = { timetable: Timetable };

export function CalendarName({ timetable }: CalendarNameProps) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="secondary" ink="secondary" align="center">
        {t('times.calendar', { name: t(`times.methods.${timetable.method}`) })}
      </Text>
      {timetable.approximate && (
        <Text variant="label" ink="gold" align="center">
          {t('times.approximate')}
        </Text>
      )}
    </>
  );
}
