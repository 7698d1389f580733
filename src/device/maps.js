import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import NativeMapView, { Marker } from 'react-native-maps';

import { useTheme } from '../theme';

/** About 170 m, the closest that the map zooms by itself. */
const MIN_SPAN_DEGREES = 0.0015;
/** Leaves room for a pin with a label at the edge of a 200-point map. */
const FIT_MARGIN_FACTOR = 1.8;
const MARKER_ANCHOR = { x: 0.5, y: 0.5 };

function getAxis(values) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return {
    center: (min + max) / 2,
    span: Math.max((max - min) * FIT_MARGIN_FACTOR, MIN_SPAN_DEGREES),
  };
}

function getRegion(points) {
  if (points.length === 0) return undefined;
  const latitudeAxis = getAxis(points.map(({ lat }) => lat));
  const longitudeAxis = getAxis(points.map(({ lng }) => lng));
  return {
    latitude: latitudeAxis.center,
    longitude: longitudeAxis.center,
    latitudeDelta: Math.min(latitudeAxis.span, 170),
    longitudeDelta: Math.min(longitudeAxis.span, 350),
  };
}

function isInRegion({ lat, lng }, region) {
  return (
    Math.abs(lat - region.latitude) <= region.latitudeDelta / 2 &&
    Math.abs(lng - region.longitude) <= region.longitudeDelta / 2
  );
}

function MapView({ markers, center, isInteractive = true, onPress, style }) {
  const { isDark } = useTheme();
  const points = markers.length === 0 && center ? [center] : markers;
  const [initialRegion] = useState(() => getRegion(points));
  const [isReady, setIsReady] = useState(false);
  const mapRef = useRef(null);
  const visibleRegionRef = useRef(initialRegion);

  // A guard's marker moves every 30 s, which must not undo the user's own pan and zoom. A pin that
  // the user sets, by contrast, is always kept in view.
  const fitKey = points.map(({ id, lat, lng }) => (onPress ? `${lat},${lng}` : id)).join();
  const showPoints = useEffectEvent(() => {
    const visibleRegion = visibleRegionRef.current;
    if (points.every((point) => visibleRegion && isInRegion(point, visibleRegion))) return;
    mapRef.current.animateToRegion(getRegion(points));
  });
  useEffect(() => {
    if (isReady) showPoints();
  }, [isReady, fitKey]);

  function handlePress({ nativeEvent: { action, coordinate } }) {
    // A press on a marker reaches the map too.
    if (action === 'marker-press') return;
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={style}
      initialRegion={initialRegion}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => {
        visibleRegionRef.current = region;
      }}
      onPress={handlePress}
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          anchor={MARKER_ANCHOR}
          accessibilityLabel={marker.label}
          onPress={marker.onPress}
        >
          {marker.children}
        </Marker>
      ))}
    </NativeMapView>
  );
}

/** iOS uses Apple Maps. Android crashes when a map mounts without a Google key. */
export function createMaps({ hasGoogleMapsKey }) {
  return { isAvailable: Platform.OS === 'ios' || hasGoogleMapsKey, MapView };
}
