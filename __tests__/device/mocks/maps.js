// Follows react-native-maps' MapView.tsx, whose ref has the imperative methods.
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const animateToRegion = jest.fn();

export const Marker = View;

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return <View testID="native-map" {...props} />;
}
