import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { LightSample } from '../components/scenery/LightSample';
import { Card } from '../components/ui/Card';
import { Options } from '../components/ui/Options';
import { Screen } from '../components/ui/Screen';
import { Segmented } from '../components/ui/Segmented';
import { LANGUAGE_NAMES, LANGUAGES } from '../constants/languages';
import { LIGHTS } from '../constants/palettes';
import { useWrite } from '../hooks/useOverlays';
import { useStores } from '../hooks/useStores';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { preferences } = useStores();
  const saved = useStore(preferences);
  const write = useWrite();

  return (
    <Screen title={t('settings.title')}>
      <Card title={t('settings.language')}>
        <Segmented
          label={t('settings.language')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={saved.language}
          onChange={(language) => void write(preferences.save({ language }))}
        />
      </Card>
      <Card title={t('settings.light')}>
        <Options
          title={t('settings.light')}
          options={[
            { value: 'auto', label: t('settings.lights.auto'), detail: t('settings.autoDetail') },
            ...LIGHTS.map((value) => ({
              value,
              label: t(`settings.lights.${value}`),
              picture: <LightSample light={value} />,
            })),
          ]}
          value={saved.light}
          onChange={(light: typeof saved.light) => void write(preferences.save({ light }))}
        />
      </Card>
    </Screen>
  );
}
