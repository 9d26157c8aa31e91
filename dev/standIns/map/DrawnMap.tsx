import { useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { IconButton } from '../../../components/ui/IconButton';
import { SPACE } from '../../../constants/layout';
import type { MapViewProps } from '../../../services/map';
import type { Coordinates } from '../../../utils/geo/coordinates';
import { type Camera, cameraOn, type Point, type Size } from './camera';
import { Marks } from './Marks';
import { Streets } from './Streets';

type DrawnMapProps = MapViewProps & { position?: Coordinates };

/** Stands until the first layout, which never comes in Jest. */
const USUAL_SIZE = { width: 350, height: 400 };
const TAP_SLOP = 6;

export function DrawnMap({ label, initialArea, still, onPick, ...marks }: DrawnMapProps) {
  const [area] = useState(initialArea);
  const [centre, setCentre] = useState<Coordinates>(initialArea);
  const [zoom, setZoom] = useState(1);
  const [size, setSize] = useState<Size>(USUAL_SIZE);
  const touch = useRef<Point & { camera: Camera; dragged: boolean }>(null);
  const camera = cameraOn(area, size, centre, zoom);

  function grab({ nativeEvent }: GestureResponderEvent) {
    touch.current = { x: nativeEvent.pageX, y: nativeEvent.pageY, camera, dragged: false };
  }

  function drag({ nativeEvent }: GestureResponderEvent) {
    if (!touch.current) return;
    const dx = nativeEvent.pageX - touch.current.x;
    const dy = nativeEvent.pageY - touch.current.y;
    if (Math.hypot(dx, dy) > TAP_SLOP) touch.current.dragged = true;
    setCentre(touch.current.camera.placeAt({ x: size.width / 2 - dx, y: size.height / 2 - dy }));
  }

  function release({ nativeEvent }: GestureResponderEvent) {
    if (touch.current?.dragged) return;
    onPick?.(camera.placeAt({ x: nativeEvent.locationX, y: nativeEvent.locationY }));
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={label}
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent: { layout } }) => {
          // A browser lays a covered screen out with no size.
          if (layout.width > 0 && layout.height > 0) setSize(layout);
        }}
        onStartShouldSetResponder={() => !still}
        onResponderGrant={grab}
        onResponderMove={drag}
        onResponderRelease={release}
      >
        <Svg width={size.width} height={size.height}>
          <Streets camera={camera} palette={marks.palette} />
          <Marks camera={camera} {...marks} />
        </Svg>
      </View>
      {!still && (
        <View style={styles.zoom}>
          <IconButton icon="plus" label="Zoom in" onPress={() => setZoom(zoom * 2)} />
          <IconButton icon="minus" label="Zoom out" onPress={() => setZoom(zoom / 2)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  zoom: { position: 'absolute', right: SPACE.sm, bottom: SPACE.sm, gap: SPACE.sm },
});
