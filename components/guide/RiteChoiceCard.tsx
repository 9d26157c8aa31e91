import { useTranslation } from 'react-i18next';
import { HAJJ_TYPES } from '../../constants/rites';
import { useGuideChoice } from '../../hooks/guide/useGuide';
import { useLanguage } from '../../hooks/useLanguage';
import { useStores } from '../../hooks/useStores';
import { bundledGuide } from '../../utils/guide/content';
import { Card } from '../ui/Card';
import { PickerRow } from '../ui/PickerRow';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';

const PILGRIMAGES = ['umrah', 'hajj'] as const;

export function RiteChoiceCard() {
  const { t } = useTranslation();
  const { guide } = useStores();
  const choice = useGuideChoice();
  const language = useLanguage();

  return (
    <Card>
      <Segmented
        label={t('guide.rite')}
        options={PILGRIMAGES.map((value) => ({ value, label: t(`guide.rites.${value}`) }))}
        value={choice.rite}
        onChange={(rite) => guide.choose({ rite })}
      />
      {choice.rite === 'hajj' && (
        <>
          <PickerRow
            icon="sign-direction"
            title={t('guide.hajjType')}
            options={HAJJ_TYPES.map((value) => ({
              value,
              label: t(`guide.programmes.${value}`),
              detail: bundledGuide().programmes[value].summary[language],
            }))}
            value={choice.hajjType}
            onChange={(hajjType) => guide.choose({ hajjType })}
          />
          <Text variant="secondary" ink="secondary">
            {t('guide.hajjTypeMatters')}
          </Text>
        </>
      )}
    </Card>
  );
}
