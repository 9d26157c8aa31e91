import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useAlertStatus } from '../../hooks/alerts/useAlertStatus';
import { useNextAlert } from '../../hooks/alerts/useNextAlert';
import { usePlaceName, usePrayerTimes } from '../../hooks/times/usePrayerTimes';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { dayAt } from '../../utils/time/calendarDay';
import { formatClock, formatDay } from '../../utils/time/format';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Fact, OnOffFact } from './Fact';

const SYSTEM_NAMES = { ios: 'iPhone', android: 'Android' };

/** All that the operator needs to see in one screenshot. */
export function AlertFactsCard() {
  const { t } = useTranslation();
  const { system, appVersion } = useServices().device;
  const { report, lastDate } = useAlertStatus();
  const city = usePlaceName();
  const next = useNextAlertLabel();
  if (!report) return null;

  const willRing = report.permitted && report.scheduled;
  const ifItWillRing = (value?: string) => (willRing && value ? value : t('alerts.status.none'));

  return (
    <Card style={styles.card}>
      <OnOffFact label={t('alerts.status.permission')} on={report.permitted} />
      {system === 'android' && <OnOffFact label={t('alerts.status.exact')} on={report.exact} />}
      {report.permitted && <OnOffFact label={t('alerts.status.sound')} on={!report.muting} />}
      <Divider />
      <Fact label={t('alerts.status.next')} value={ifItWillRing(next)} />
      <Fact label={t('alerts.status.city')} value={city} />
      <Fact label={t('alerts.status.until')} value={ifItWillRing(lastDate)} />
      <Fact
        label={t('alerts.status.phone')}
        value={`${SYSTEM_NAMES[system]} · Refik ${appVersion}`}
      />
    </Card>
  );
}

/** `Öğle · 2 Şubat 13:08`. It has the date because a screenshot may be read days later. */
function useNextAlertLabel(): string | undefined {
  const { t } = useTranslation();
  const language = useLanguage();
  const { zone } = usePrayerTimes();
  const next = useNextAlert();
  if (!next?.prayer) return undefined;

  const date = formatDay(dayAt(next.at, zone), 'dayMonth', language);
  return `${t(`common.prayers.${next.prayer}`)} · ${date} ${formatClock(next.at, zone)}`;
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
});
