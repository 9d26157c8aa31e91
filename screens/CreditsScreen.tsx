import { useTranslation } from 'react-i18next';
import { CreditRow } from '../components/about/CreditRow';
import { MediaCredits } from '../components/about/MediaCredits';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen } from '../components/ui/Screen';
import { SOURCES } from '../constants/credits';
import { useServices } from '../hooks/useServices';

export function CreditsScreen() {
  const { t } = useTranslation();
  const { adhans, photos } = useServices().media;

  return (
    <Screen title={t('about.credits.title')}>
      <RowGroup title={t('about.credits.sources')}>
        {SOURCES.map(({ work, ...source }) => (
          <CreditRow key={work} title={t(`about.credits.works.${work}`)} {...source} />
        ))}
      </RowGroup>
      <MediaCredits title={t('about.credits.adhans')} works={adhans} />
      <MediaCredits title={t('about.credits.photos')} works={photos} />
    </Screen>
  );
}
