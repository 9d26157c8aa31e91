import { useStore } from 'zustand';
import { faultsOf } from '../../utils/alerts/faults';
import { dayAt } from '../../utils/time/calendarDay';
import { formatDay } from '../../utils/time/format';
import { usePrayerTimes } from '../times/usePrayerTimes';
import { useLanguage } from '../useLanguage';
import { useStores } from '../useStores';

export function useAlertStatus() {
  const report = useStore(useStores().alerts);
  const { zone } = usePrayerTimes();
  const language = useLanguage();
  const last = report?.plan.findLast(({ prayer }) => prayer);

  return {
    report,
    /** A pilgrim who has turned every alert off has nothing to put right. */
    faults: report && last ? faultsOf(report) : [],
    lastDate: last && formatDay(dayAt(last.at, zone), 'dayMonth', language),
  };
}
