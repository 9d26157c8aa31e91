import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useReadAloud } from '../../hooks/translate/useReadAloud';
import type { Translation } from '../../utils/translate/translation';
import { SaveToNotesButton } from '../notes/SaveToNotesButton';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { SpokenText } from './SpokenText';

type TranslationCardProps = { translation: Translation };

export const TranslationCard = memo(function TranslationCard({
  translation,
}: TranslationCardProps) {
  const { srcLang, tgtLang, srcText, tgtText } = translation;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readAloud = useReadAloud(translation);
  const title = `${t(`translate.languages.${srcLang}`)} › ${t(`translate.languages.${tgtLang}`)}`;

  return (
    <Card style={styles.card}>
      <Text variant="label" ink="gold">
        {title}
      </Text>
      <SpokenText language={srcLang} variant="body" ink="secondary">
        {srcText}
      </SpokenText>
      <SpokenText language={tgtLang} variant="time">
        {tgtText}
      </SpokenText>
      <View style={styles.actions}>
        <IconButton kind="filled" {...readAloud} />
        <IconButton
          icon="fullscreen"
          label={t('translate.showLarge')}
          onPress={() => navigation.navigate('LargeTranslation', translation)}
        />
        <SaveToNotesButton title={title} body={`${srcText}\n\n${tgtText}`} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
  actions: { flexDirection: 'row', gap: SPACE.sm, paddingTop: SPACE.xs },
});
