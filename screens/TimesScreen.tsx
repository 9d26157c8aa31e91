import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QuietRow } from '../components/alerts/QuietRow';
import { CityClockBanner } from '../components/place/CityClockBanner';
import { PlaceBanner } from '../components/place/PlaceBanner';
import { DayCard } from '../components/times/DayCard';
import { SpanStepper } from '../components/times/SpanStepper';
import { TimesTable } from '../components/times/TimesTable';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Row } from '../components/ui/Row';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen } from '../components/ui/Screen';
import { Segmented } from '../components/ui/Segmented';
import { usePlaceName, usePrayerTimes } from '../hooks/times/usePrayerTimes';
import type { CalendarDay } from '../utils/time/calendarDay';
import { daysOfSpan, type Span, SPANS } from '../utils/time/span';

export function TimesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = usePrayerTimes();
  const city = usePlaceName();
  const [span, setSpan] = useState<Span>('day');
  const [day, showDay] = useShownDay(today);
  const days = useMemo(() => daysOfSpan(span, day), [span, day]);

  return (
    <Screen title={`${t('home.tabs.Times')} · ${city}`}>
      <PlaceBanner tone="fault" />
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
      <CityClockBanner />
      <RowGroup>
        <QuietRow />
        <Row
          icon="bell-cog-outline"
          title={t('times.settings')}
          subtitle={t('times.settingsSummary')}
          onPress={() => navigation.navigate('PrayerSettings')}
        />
      </RowGroup>
    </Screen>
  );
}

/** A day that the pilgrim stepped to is forgotten overnight, so it is not mistaken for today. */
function useShownDay(today: CalendarDay) {
  const [choice, setChoice] = useState({ day: today, madeOn: today });
  const showDay = (day: CalendarDay) => setChoice({ day, madeOn: today });
  return [choice.madeOn === today ? choice.day : today, showDay] as const;
}
