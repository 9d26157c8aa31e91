import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { MINUTE_MS } from '../../constants/time';
import { quietEnd } from '../../utils/alerts/quiet';
import { formatClock } from '../../utils/time/format';
import { usePrayerTimes } from '../times/usePrayerTimes';
import { useNow } from '../useNow';
import { useWrite } from '../useOverlays';
import { useServices } from '../useServices';
import { useStores } from '../useStores';

export function useQuiet() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { quiet } = useStores();
  const { until } = useStore(quiet);
  const { zone } = usePrayerTimes();
  const write = useWrite();
  const isQuiet = useNow(MINUTE_MS) < until;

  return {
    /** Says when sound returns. Null while alerts have their sound. */
    notice: isQuiet ? t('alerts.quiet.until', { time: formatClock(until, zone) }) : null,
    start: (hours: number) => void write(quiet.save({ until: quietEnd(clock.now(), hours) })),
    end: () => void write(quiet.save({ until: 0 })),
  };
}
