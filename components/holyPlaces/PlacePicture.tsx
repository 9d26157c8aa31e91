import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import type { HolyPlace } from '../../utils/holyPlaces/holyPlace';
import { PhotoCredit } from './PhotoCredit';
import { PlaceDrawing } from './PlaceDrawing';

type PlacePictureProps = {
  place: HolyPlace;
  /** Shows more of a photograph, and its credit. */
  full?: boolean;
};

/** The operator's photograph if this build has one, and otherwise the drawing. */
export function PlacePicture({ place, full }: PlacePictureProps) {
  const { t } = useTranslation();
  const name = place.name[useLanguage()];
  const photo = useServices().media.photos.find(({ placeId }) => placeId === place.id);

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t(photo ? 'places.photo' : 'places.drawing', { name })}
      >
        {photo ? (
          <Image
            source={photo.image}
            recyclingKey={place.id}
            style={full ? styles.full : styles.strip}
          />
        ) : (
          <PlaceDrawing place={place} />
        )}
      </View>
      {photo && full && <PhotoCredit credit={photo.credit} />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { width: '100%', aspectRatio: 16 / 9 },
  full: { width: '100%', aspectRatio: 3 / 2 },
});
