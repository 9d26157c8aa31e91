import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertSummaryRow } from '../components/alerts/AlertSummaryRow';
import { QuietRow } from '../components/alerts/QuietRow';
import { CalculationCard } from '../components/prayerSettings/CalculationCard';
import { LiveCountdownCard } from '../components/prayerSettings/LiveCountdownCard';
import { PrayerAlertCard } from '../components/prayerSettings/PrayerAlertCard';
import { Button } from '../components/ui/Button';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen } from '../components/ui/Screen';
import { type Prayer, PRAYERS } from '../constants/prayers';
import { usePrayerSettingsDraft } from '../hooks/alerts/usePrayerSettingsDraft';
import { useAskBeforeLeaving } from '../hooks/useAskBeforeLeaving';

export function PrayerSettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = usePrayerSettingsDraft();
  const [unfolded, setUnfolded] = useState<Prayer | null>(null);
  useAskBeforeLeaving(draft.unsaved);

  return (
    <Screen
      title={t('times.settings')}
      footer={<Button label={t('common.save')} onPress={() => void draft.save()} />}
    >
      <RowGroup>
        <AlertSummaryRow onPress={() => navigation.navigate('AlertStatus')} />
        <QuietRow />
      </RowGroup>
      {PRAYERS.map((prayer) => (
        <PrayerAlertCard
          key={prayer}
          prayer={prayer}
          choice={draft.choices[prayer]}
          unfolded={prayer === unfolded}
          onUnfold={setUnfolded}
          onChange={draft.changeAlert}
        />
      ))}
      <CalculationCard settings={draft.settings} onChange={draft.changeSettings} />
      <LiveCountdownCard value={draft.settings.liveCountdown} onChange={draft.changeSettings} />
    </Screen>
  );
}
