import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '../../../src/theme';

import { fitViewport, projectToCoordinates, projectToPixel } from './projection';
import { buildStreetPaths, GRID_ROTATION_DEGREES } from './streetPaths';

const PALETTES = {
  light: { land: '#EBEEF4', building: '#E1E5EE', park: '#D8EFDF', water: '#CFDFF8', road: '#FFF' },
  dark: {
    land: '#182236',
    building: '#1D2940',
    park: '#16322B',
    water: '#12294F',
    road: '#2F3C58',
  },
};
// Jest reports no layout.
const INITIAL_SIZE = { width: 358, height: 200 };
const MARKER_BOX_SIZE = 160;

function Streets({ viewport, palette }) {
  const { width, height } = viewport;
  const paths = buildStreetPaths(viewport);
  return (
    <Svg width={width} height={height}>
      <G transform={`translate(${width / 2} ${height / 2}) rotate(${GRID_ROTATION_DEGREES})`}>
        <Path d={paths.water} fill={palette.water} />
        <Path d={paths.parks} fill={palette.park} />
        <Path d={paths.buildings} fill={palette.building} />
        <Path d={paths.streets} stroke={palette.road} strokeWidth={4} strokeLinecap="round" />
        <Path d={paths.avenues} stroke={palette.road} strokeWidth={9} strokeLinecap="round" />
      </G>
    </Svg>
  );
}

function Marker({ marker, viewport }) {
  const { x, y } = projectToPixel(marker, viewport);
  const position = { left: x - MARKER_BOX_SIZE / 2, top: y - MARKER_BOX_SIZE / 2 };
  return (
    <View style={[styles.markerBox, position]}>
      {marker.onPress ? (
        <Pressable role="button" aria-label={marker.label} onPress={marker.onPress}>
          {marker.children}
        </Pressable>
      ) : (
        <View accessible role="img" aria-label={marker.label}>
          {marker.children}
        </View>
      )}
    </View>
  );
}

export function FakeMapView({ markers, center, onPress, style }) {
  const palette = PALETTES[useTheme().isDark ? 'dark' : 'light'];
  const [size, setSize] = useState(INITIAL_SIZE);
  const viewport = fitViewport(markers.length === 0 && center ? [center] : markers, size);

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0) setSize(layout);
  }

  function handleRelease({ nativeEvent: { locationX, locationY } }) {
    onPress(projectToCoordinates({ x: locationX, y: locationY }, viewport));
  }

  return (
    <View style={[styles.map, { backgroundColor: palette.land }, style]} onLayout={handleLayout}>
      <View
        testID="map"
        style={styles.streets}
        onStartShouldSetResponder={() => Boolean(onPress)}
        onResponderRelease={handleRelease}
      >
        <Streets viewport={viewport} palette={palette} />
      </View>
      {markers.map((marker) => (
        <Marker key={marker.id} marker={marker} viewport={viewport} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  streets: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  markerBox: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
