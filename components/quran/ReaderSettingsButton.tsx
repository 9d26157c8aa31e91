import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SPACE } from '../../constants/layout';
import { READER_SIZE, type Reciter, RECITERS } from '../../constants/quran';
import { useWrite } from '../../hooks/useOverlays';
import { useStores } from '../../hooks/useStores';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { Options } from '../ui/Options';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Switch } from '../ui/Switch';
import { Text } from '../ui/Text';

export function ReaderSettingsButton() {
  const { t } = useTranslation();
  const { readerSettings, recitation } = useStores();
  const { sizePercent, showsMeaning, reciter } = useStore(readerSettings);
  const write = useWrite();
  const [open, setOpen] = useState(false);

  const resize = (by: number) => void write(readerSettings.save({ sizePercent: sizePercent + by }));
  const chooseReciter = (chosen: Reciter) =>
    void write(readerSettings.save({ reciter: chosen }).then(recitation.restart));

  return (
    <>
      <IconButton
        icon="format-size"
        label={t('quran.settings.title')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('quran.settings.title')} onClose={() => setOpen(false)}>
          <Row
            title={t('quran.settings.size')}
            subtitle={t('quran.settings.percent', { sizePercent })}
            trailing={
              <View style={styles.steps}>
                <IconButton
                  icon="minus"
                  label={t('quran.settings.smaller')}
                  disabled={sizePercent <= READER_SIZE.smallest}
                  onPress={() => resize(-READER_SIZE.step)}
                />
                <IconButton
                  icon="plus"
                  label={t('quran.settings.larger')}
                  disabled={sizePercent >= READER_SIZE.largest}
                  onPress={() => resize(READER_SIZE.step)}
                />
              </View>
            }
          />
          <Divider />
          <Row
            title={t('quran.settings.meaning')}
            trailing={
              <Switch
                label={t('quran.settings.meaning')}
                value={showsMeaning}
                onChange={(shown) => void write(readerSettings.save({ showsMeaning: shown }))}
              />
            }
          />
          <Divider />
          <Text variant="cardTitle">{t('quran.settings.reciter')}</Text>
          <Options
            title={t('quran.settings.reciter')}
            options={RECITERS.map((value) => ({ value, label: t(`quran.reciters.${value}`) }))}
            value={reciter}
            onChange={chooseReciter}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: SPACE.sm },
});
