import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PlaceCover } from '../components/holyPlaces/PlaceCover';
import { PlaceLocation } from '../components/holyPlaces/PlaceLocation';
import { PlaceSection } from '../components/holyPlaces/PlaceSection';
import { SaveToNotesButton } from '../components/notes/SaveToNotesButton';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useMarkViewed } from '../hooks/holyPlaces/useMarkViewed';
import { useLanguage } from '../hooks/useLanguage';
import { useOpenDirections } from '../hooks/useOpenLink';
import { findHolyPlace } from '../utils/holyPlaces/catalogue';

const SECTIONS = [
  { field: 'about', icon: 'book-open-variant' },
  { field: 'visit', icon: 'walk' },
  { field: 'advice', icon: 'lightbulb-on-outline' },
] as const;

type HolyPlaceScreenProps = StaticScreenProps<{ id: string }>;

export function HolyPlaceScreen({ route }: HolyPlaceScreenProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const openDirections = useOpenDirections();
  const place = findHolyPlace(route.params.id);
  useMarkViewed(place?.id);
  if (!place) return <MissingPlace />;

  const name = place.name[language];
  const sections = SECTIONS.map(({ field, icon }) => ({
    icon,
    title: t(`places.sections.${field}`),
    text: place[field][language],
  }));
  const body = sections.map(({ title, text }) => `${title}\n${text}`).join('\n\n');

  return (
    <Screen
      title={name}
      action={<SaveToNotesButton title={name} body={body} />}
      footer={
        <Button
          icon="directions"
          label={t('places.directions')}
          onPress={() => openDirections(place.entrance ?? place.pin)}
        />
      }
    >
      <PlaceCover place={place} />
      {sections.map(({ icon, title, text }) => (
        <PlaceSection key={title} icon={icon} title={title}>
          <Text>{text}</Text>
        </PlaceSection>
      ))}
      <PlaceLocation place={place} />
    </Screen>
  );
}

function MissingPlace() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('features.HolyPlaces.title')}>
      <EmptyState title={t('places.missing.title')} message={t('places.missing.message')}>
        <Button
          label={t('places.missing.action')}
          onPress={() => navigation.dispatch(StackActions.popTo('HolyPlaces'))}
        />
      </EmptyState>
    </Screen>
  );
}
