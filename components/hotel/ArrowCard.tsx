import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useCompass } from '../../hooks/qibla/useCompass';
import { type Coordinates, initialBearing } from '../../utils/geo/coordinates';
import { sideOf, windOf } from '../../utils/hotel/wayBack';
import { CompassWarning } from '../compass/CompassWarning';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ArrowDial } from './ArrowDial';

type ArrowCardProps = { from: Coordinates; to: Coordinates; note: string };

export function ArrowCard({ from, to, note }: ArrowCardProps) {
  const { t } = useTranslation();
  const { status, heading, store } = useCompass(from);
  const bearing = Math.round(initialBearing(from, to)) % 360;
  const side = useStore(store, (compass) =>
    compass.status === 'reliable' && compass.reading
      ? sideOf(bearing, compass.reading.heading)
      : null,
  );

  return (
    <>
      <CompassWarning status={status} />
      {status === 'absent' && (
        <Banner
          icon="compass-off"
          title={t('qibla.noSensor.title')}
          message={t('hotel.way.noSensor')}
        />
      )}
      <Card style={styles.card}>
        <ArrowDial bearing={bearing} heading={heading} isTrusted={status === 'reliable'} />
        <View>
          {side && (
            <Text aria-live="polite" variant="title" align="center">
              {t(`hotel.way.sides.${side}`)}
            </Text>
          )}
          <Text variant={side ? 'strong' : 'title'} ink="primary" align="center">
            {`${t(`hotel.way.winds.${windOf(bearing)}`)} · ${bearing}°`}
          </Text>
        </View>
        <Text variant="secondary" ink="secondary" align="center">
          {note}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
