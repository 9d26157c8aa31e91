import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { Prayer } from '../../constants/prayers';
import { useAlertFixes } from '../../hooks/alerts/useAlertFixes';
import { useToast, useWrite } from '../../hooks/useOverlays';
import { useStores } from '../../hooks/useStores';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

type AlertBellProps = { prayer: Prayer };

/** Switches a prayer's alert at once, for every day. */
export const AlertBell = memo(function AlertBell({ prayer }: AlertBellProps) {
  const { t } = useTranslation();
  const { alertChoices } = useStores();
  const choice = useStore(alertChoices, (choices) => choices[prayer]);
  const { askWhatIsMissing } = useAlertFixes();
  const write = useWrite();
  const toast = useToast();
  const name = { prayer: t(`common.prayers.${prayer}`) };

  async function switchTo(enabled: boolean) {
    if (!(await write(alertChoices.save({ [prayer]: { ...choice, enabled } })))) return;
    toast(t(enabled ? 'alerts.switchedOn' : 'alerts.switchedOff', name));
    if (enabled) await askWhatIsMissing();
  }

  return (
    <Touchable
      role="switch"
      label={t('alerts.alertOf', name)}
      aria-checked={choice.enabled}
      onPress={() => void switchTo(!choice.enabled)}
      style={styles.bell}
    >
      <Icon
        name={choice.enabled ? 'bell-ring' : 'bell-off-outline'}
        ink={choice.enabled ? 'primary' : 'secondary'}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  bell: { alignItems: 'center', justifyContent: 'center' },
});
