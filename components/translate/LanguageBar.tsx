import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { SPOKEN_LANGUAGES, type SpokenLanguage } from '../../api/contract';
import { SPACE } from '../../constants/layout';
import { OWN_WORDS } from '../../constants/spokenLanguages';
import { useWrite } from '../../hooks/useOverlays';
import { useStores } from '../../hooks/useStores';
import { useLargeText } from '../../hooks/useTheme';
import { type Direction, reverse, withLanguage } from '../../utils/translate/translation';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Options } from '../ui/Options';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function LanguageBar() {
  const { t } = useTranslation();
  const { interpreter, translateSettings } = useStores();
  const write = useWrite();
  const stacked = useLargeText();
  const saved = useStore(translateSettings, (settings) => settings.direction);
  const reversed = useStore(interpreter, (state) => state.reversed);
  const [picking, setPicking] = useState<keyof Direction | null>(null);
  const facing = (direction: Direction) => (reversed ? reverse(direction) : direction);
  const shown = facing(saved);

  function choose(side: keyof Direction, language: SpokenLanguage) {
    setPicking(null);
    interpreter.stop();
    void write(translateSettings.save({ direction: facing(withLanguage(shown, side, language)) }));
  }

  const picker = (side: keyof Direction) => (
    <Touchable
      label={`${t(`translate.${side}`)}: ${t(`translate.languages.${shown[side]}`)}`}
      onPress={() => setPicking(side)}
      style={[styles.picker, !stacked && styles.half]}
    >
      <Text variant="secondary" ink="secondary">
        {t(`translate.${side}`)}
      </Text>
      <Text variant="cardTitle" ink="primary">
        {t(`translate.languages.${shown[side]}`)}
      </Text>
    </Touchable>
  );

  return (
    <Card style={[styles.bar, !stacked && styles.row]}>
      {picker('srcLang')}
      <IconButton
        icon={stacked ? 'swap-vertical' : 'swap-horizontal'}
        label={t('translate.swap')}
        onPress={interpreter.swap}
      />
      {picker('tgtLang')}
      {picking && (
        <Sheet title={t(`translate.${picking}`)} onClose={() => setPicking(null)}>
          <Options
            title={t(`translate.${picking}`)}
            options={SPOKEN_LANGUAGES.map((value) => {
              const label = t(`translate.languages.${value}`);
              const { name } = OWN_WORDS[value];
              return { value, label: name === label ? label : `${label} · ${name}` };
            })}
            value={shown[picking]}
            onChange={(language) => choose(picking, language)}
          />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', gap: 0, padding: SPACE.sm },
  row: { flexDirection: 'row' },
  picker: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  half: { flex: 1 },
});
