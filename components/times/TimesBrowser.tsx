import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrayerTimes } from '../../hooks/times/usePrayerTimes';
import type { CalendarDay } from '../../utils/time/calendarDay';
import { daysOfSpan, type Span, SPANS } from '../../utils/time/span';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Segmented } from '../ui/Segmented';
import { DayCard } from './DayCard';
import { SpanStepper } from './SpanStepper';
import { TimesTable } from './TimesTable';

/** The times of a day, week or month, and the controls that choose which. */
export function TimesBrowser() {
  const { t } = useTranslation();
  const { today } = usePrayerTimes();
  const [span, setSpan] = useState<Span>('day');
  const [day, showDay] = useShownDay(today);
  const days = useMemo(() => daysOfSpan(span, day), [span, day]);

  return (
    <>
      <Card>
        <Segmented
          label={t('times.span')}
          options={SPANS.map((value) => ({ value, label: t(`times.spans.${value}`) }))}
          value={span}
          onChange={setSpan}
        />
        <SpanStepper span={span} day={day} onChange={showDay} />
        {day !== today && (
          <Button
            kind="outline"
            icon="calendar-today"
            label={t('common.today')}
            onPress={() => showDay(today)}
          />
        )}
      </Card>
      {span === 'day' ? <DayCard day={day} /> : <TimesTable days={days} />}
    </>
  );
}

/** A day that the pilgrim stepped to is forgotten overnight, so it is not mistaken for today. */
function useShownDay(today: CalendarDay) {
  const [choice, setChoice] = useState({ day: today, madeOn: today });
  const showDay = (day: CalendarDay) => setChoice({ day, madeOn: today });
  return [choice.madeOn === today ? choice.day : today, showDay] as const;
}
