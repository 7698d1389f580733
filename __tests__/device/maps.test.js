import './mocks';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createMaps } from '../../src/device/maps';

import { animateToRegion } from './mocks/maps';

const { MapView } = createMaps({ hasGoogleMapsKey: true });
const MARKER = { id: 'guard', lat: 53.5, lng: 10, label: 'Jonas Weber' };

function renderReadyMap(props) {
  render(<MapView markers={[MARKER]} {...props} />);
  fireEvent(screen.getByTestId('native-map'), 'mapReady');
}

it('is unavailable without a Google key on Android only', () => {
  expect(createMaps({ hasGoogleMapsKey: false }).isAvailable).toBe(Platform.OS === 'ios');
});

it('reports the coordinates of a press', () => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });

  fireEvent.press(screen.getByTestId('native-map'), {
    nativeEvent: { coordinate: { latitude: 1, longitude: 2 } },
  });

  expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

it('brings a new marker into view', () => {
  renderReadyMap();

  screen.rerender(<MapView markers={[MARKER, { ...MARKER, id: 'other', lat: 54.5 }]} />);

  expect(animateToRegion).toHaveBeenCalledWith(expect.objectContaining({ latitude: 54 }));
});

it('keeps the view when a marker only moves', () => {
  renderReadyMap();

  screen.rerender(<MapView markers={[{ ...MARKER, lat: 54.5 }]} />);

  expect(animateToRegion).not.toHaveBeenCalled();
});

it('follows a pin that is set outside the view', () => {
  renderReadyMap({ onPress: jest.fn() });

  screen.rerender(<MapView markers={[{ ...MARKER, lat: 54.5 }]} onPress={jest.fn()} />);

  expect(animateToRegion).toHaveBeenCalledWith(expect.objectContaining({ latitude: 54.5 }));
});
