import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useMapAvailable } from '../../hooks/place/useMapAvailable';
import { useServices } from '../../hooks/useServices';
import { usePalette } from '../../hooks/useTheme';
import type { MapViewProps } from '../../services/map';
import type { Coordinates } from '../../utils/geo/coordinates';
import { areaAround } from '../../utils/geo/mapArea';

type MapCardProps = Omit<MapViewProps, 'initialArea' | 'palette'> & {
  /** The points that the map opens on. A still map follows them when they change. */
  around: Coordinates[];
};

/** A still map is a short strip and a live one takes the free height. With no map, it is nothing. */
export function MapCard({ around, ...view }: MapCardProps) {
  const { map } = useServices();
  const palette = usePalette();
  const isAvailable = useMapAvailable();
  if (!isAvailable) return null;

  const area = areaAround(around);
  const colors = { borderColor: palette.border, backgroundColor: palette.cell };
  return (
    <View style={[styles.card, colors, view.still ? styles.still : styles.live]}>
      <map.View
        key={view.still ? `${area.lat},${area.lon}` : 'live'}
        initialArea={area}
        palette={palette}
        {...view}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  still: { height: 160, pointerEvents: 'none' },
  live: { flexGrow: 1, minHeight: 260 },
});
