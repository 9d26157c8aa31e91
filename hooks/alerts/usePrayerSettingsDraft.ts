import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { type Prayer, PRAYERS } from '../../constants/prayers';
import { type AlertChoice, alertedPrayers } from '../../utils/alerts/choices';
import type { PrayerSettings } from '../../utils/prayer/settings';
import { useToast, useWrite } from '../useOverlays';
import { useStores } from '../useStores';
import { useAlertFixes } from './useAlertFixes';

/** The settings as the pilgrim is changing them. Nothing takes effect before `save`. */
export function usePrayerSettingsDraft() {
  const { t } = useTranslation();
  const { alertChoices, prayerSettings } = useStores();
  const savedChoices = useStore(alertChoices);
  const savedSettings = useStore(prayerSettings);
  const [choices, setChoices] = useState(savedChoices);
  const [settings, setSettings] = useState(savedSettings);
  const { askWhatIsMissing } = useAlertFixes();
  const write = useWrite();
  const toast = useToast();

  const changeAlert = useCallback((prayer: Prayer, change: Partial<AlertChoice>) => {
    setChoices((draft) => ({ ...draft, [prayer]: { ...draft[prayer], ...change } }));
  }, []);

  const changeSettings = useCallback((change: Partial<PrayerSettings>) => {
    setSettings((draft) => ({ ...draft, ...change }));
  }, []);

  async function save() {
    const writes = Promise.all([alertChoices.save(choices), prayerSettings.save(settings)]);
    if (!(await write(writes))) return;
    toast(t('alerts.settings.saved'));
    if (alertedPrayers(choices).length > 0) await askWhatIsMissing();
  }

  const unsaved =
    !shallow(settings, savedSettings) ||
    PRAYERS.some((prayer) => !shallow(choices[prayer], savedChoices[prayer]));

  return { choices, settings, unsaved, changeAlert, changeSettings, save };
}
