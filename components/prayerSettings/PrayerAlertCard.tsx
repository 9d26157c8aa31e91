import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { Prayer } from '../../constants/prayers';
import type { AlertChoice } from '../../utils/alerts/choices';
import { Card } from '../ui/Card';
import { Switch } from '../ui/Switch';
import { AlertDetails } from './AlertDetails';
import { AlertHeading } from './AlertHeading';

type PrayerAlertCardProps = {
  prayer: Prayer;
  choice: AlertChoice;
  unfolded: boolean;
  onUnfold: (prayer: Prayer | null) => void;
  onChange: (prayer: Prayer, change: Partial<AlertChoice>) => void;
};

export const PrayerAlertCard = memo(function PrayerAlertCard(props: PrayerAlertCardProps) {
  const { prayer, choice, unfolded, onUnfold, onChange } = props;
  const { t } = useTranslation();

  function switchTo(enabled: boolean) {
    onChange(prayer, { enabled });
    if (enabled !== unfolded) onUnfold(enabled ? prayer : null);
  }

  return (
    <Card>
      <View style={styles.top}>
        <AlertHeading
          prayer={prayer}
          choice={choice}
          unfolded={unfolded}
          onPress={() => onUnfold(unfolded ? null : prayer)}
        />
        <Switch
          label={t('alerts.alertOf', { prayer: t(`common.prayers.${prayer}`) })}
          value={choice.enabled}
          onChange={switchTo}
        />
      </View>
      {unfolded && (
        <AlertDetails
          prayer={prayer}
          choice={choice}
          // Whoever gives an alert a time or a sound expects to hear it.
          onChange={(change) => onChange(prayer, { ...change, enabled: true })}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
