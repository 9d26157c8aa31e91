import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import type { Coordinates } from '../../utils/geo/coordinates';
import type { MapService, MapViewProps } from '../map';

type Tap = { nativeEvent: { coordinate: LatLng } };

function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

function GoogleMap(props: MapViewProps) {
  const { label, initialArea, palette, pin, route, showsPosition, still, onPick } = props;

  function pick({ nativeEvent: { coordinate } }: Tap) {
    onPick?.({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  return (
    <MapView
      accessibilityLabel={label}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={{
        ...toLatLng(initialArea),
        latitudeDelta: initialArea.latSpan,
        longitudeDelta: initialArea.lonSpan,
      }}
      userInterfaceStyle={palette.isDark ? 'dark' : 'light'}
      showsUserLocation={showsPosition}
      showsMyLocationButton={showsPosition}
      scrollEnabled={!still}
      zoomEnabled={!still}
      zoomControlEnabled={!still}
      // North stays up, so a stray two-finger touch cannot disorient anyone.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={pick}
      // A tap on a hotel's own label is not reported as a press.
      onPoiClick={pick}
    >
      {route && (
        <Polyline coordinates={route.map(toLatLng)} strokeColor={palette.primary} strokeWidth={6} />
      )}
      {pin && <Marker coordinate={toLatLng(pin)} />}
    </MapView>
  );
}

function hasKey(): boolean {
  const keys = Constants.expoConfig?.extra?.hasMapsKey as Record<string, boolean> | undefined;
  return keys?.[Platform.OS] === true;
}

export const phoneMap: MapService = { hasKey, View: GoogleMap };
