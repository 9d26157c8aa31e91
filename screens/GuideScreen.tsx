import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GuideTiles } from '../components/guide/GuideTiles';
import { RiteChoiceCard } from '../components/guide/RiteChoiceCard';
import { StageList } from '../components/guide/StageList';
import { StandingHero } from '../components/guide/StandingHero';
import { StartOverButton } from '../components/guide/StartOverButton';
import { UnsavedBanner } from '../components/guide/UnsavedBanner';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useGuideChoice, useRiteSteps, useStanding } from '../hooks/guide/useGuide';
import { useLargeText } from '../hooks/useTheme';
import { programmeOf } from '../utils/guide/steps';

export function GuideScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rite, hajjType } = useGuideChoice();
  const steps = useRiteSteps(rite);
  const standing = useStanding(steps);
  const { begun, current } = standing;
  const carryOn = useLargeText() ? 'guide.step.carryOn' : 'guide.carryOn';

  const footer = current ? (
    <Button
      label={begun ? t(carryOn, { step: current.title }) : t('guide.begin')}
      onPress={() => navigation.navigate('GuideStep', current.address)}
    />
  ) : (
    <StartOverButton kind="filled" steps={steps} />
  );

  return (
    <Screen title={t('features.Guide.short')} footer={footer}>
      <UnsavedBanner />
      <RiteChoiceCard />
      <StandingHero programme={programmeOf(rite, hajjType)} standing={standing} />
      <GuideTiles />
      <StageList steps={steps} current={current} />
      <Card>
        <Text variant="secondary" ink="secondary">
          {t('guide.basis')}
        </Text>
        {begun && current && <StartOverButton kind="outline" steps={steps} />}
      </Card>
    </Screen>
  );
}
