import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import type { Phrase } from '../../constants/phrases';
import { useDutyPhone } from '../../hooks/useDutyPhone';
import { useLanguage } from '../../hooks/useLanguage';
import { ArabicText } from '../ui/ArabicText';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type PhraseRowProps = { phrase: Phrase };

export function PhraseRow({ phrase }: PhraseRowProps) {
  const navigation = useNavigation();
  const language = useLanguage();
  const dutyPhone = useDutyPhone();
  const { ar, [language]: own, pointsTo } = phrase;

  function showLarge() {
    navigation.navigate('LargeTranslation', {
      id: ar,
      srcLang: language,
      tgtLang: 'ar',
      srcText: own,
      tgtText: ar,
      ...(pointsTo === 'dutyPhone' && { numberToCall: dutyPhone }),
    });
  }

  return (
    <Touchable
      label={own}
      onPress={pointsTo === 'hotel' ? () => navigation.navigate('DriverCard') : showLarge}
    >
      <View style={styles.heading}>
        <Text variant="cardTitle" style={styles.words}>
          {own}
        </Text>
        <Icon name="fullscreen" ink="secondary" />
      </View>
      <ArabicText ink="primary" zoom={0.8}>
        {ar}
      </ArabicText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
});
