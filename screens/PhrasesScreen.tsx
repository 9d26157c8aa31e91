import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ArabicText } from '../components/ui/ArabicText';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { PHRASE_TOPICS, PHRASES } from '../constants/phrases';
import { useLanguage } from '../hooks/useLanguage';

export function PhrasesScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();

  const show = (srcText: string, tgtText: string) =>
    navigation.navigate('LargeTranslation', {
      id: tgtText,
      srcLang: language,
      tgtLang: 'ar',
      srcText,
      tgtText,
    });

  return (
    <Screen title={t('translate.phrases.title')}>
      {PHRASE_TOPICS.map((topic) => (
        <RowGroup key={topic} title={t(`translate.phrases.topics.${topic}`)}>
          {PHRASES[topic].map(({ ar, [language]: own }) => (
            <Touchable key={ar} label={own} onPress={() => show(own, ar)}>
              <Text variant="cardTitle">{own}</Text>
              <ArabicText ink="primary" zoom={0.9}>
                {ar}
              </ArabicText>
            </Touchable>
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
