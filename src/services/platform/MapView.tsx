import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { type LatLng, Marker, type Region } from 'react-native-maps';
import type { Coordinates, MapViewProps } from '../../shared/platform/platformServices';
import { useTheme } from '../../theme';

const CONTIGUOUS_US_REGION: Region = {
  latitude: 38,
  longitude: -96,
  latitudeDelta: 26,
  longitudeDelta: 58,
};

// About one mile.
const PIN_REGION_DEGREES = 0.015;

function createPinRegion({ lat, lon }: Coordinates): Region {
  return {
    latitude: lat,
    longitude: lon,
    latitudeDelta: PIN_REGION_DEGREES,
    longitudeDelta: PIN_REGION_DEGREES,
  };
}

export function MapView({
  pin,
  isInteractive,
  accessibilityLabel,
  onPress,
}: MapViewProps): ReactElement {
  const { colors } = useTheme();
  const mapRef = useRef<NativeMapView>(null);
  const [initialRegion] = useState(pin ? createPinRegion(pin) : CONTIGUOUS_US_REGION);
  // Android ignores camera commands until the map is ready.
  const [isReady, setIsReady] = useState(false);
  // A pin placed by a tap is already in view, and moving the camera would reset the user's zoom.
  const visiblePinRef = useRef(pin);

  useEffect(() => {
    const visiblePin = visiblePinRef.current;
    if (isReady && pin && (pin.lat !== visiblePin?.lat || pin.lon !== visiblePin.lon)) {
      visiblePinRef.current = pin;
      mapRef.current?.animateToRegion(createPinRegion(pin));
    }
  }, [isReady, pin]);

  function handlePress({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    if (onPress) {
      const { latitude, longitude } = nativeEvent.coordinate;
      visiblePinRef.current = { lat: latitude, lon: longitude };
      onPress(visiblePinRef.current);
    }
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      mapType="hybrid"
      initialRegion={initialRegion}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      // Google Maps reports a tap on a point of interest only through this event.
      onPoiClick={handlePress}
    >
      {pin && (
        <Marker coordinate={{ latitude: pin.lat, longitude: pin.lon }} pinColor={colors.primary} />
      )}
    </NativeMapView>
  );
}
