import './mocks';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { camera } from '../../src/device/camera';

it('reports the value of a scanned code', () => {
  const onScan = jest.fn();
  render(<camera.QrScannerView isTorchOn={false} onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'checkpoint-code' });

  expect(onScan).toHaveBeenCalledWith('checkpoint-code');
});

it('switches the torch on', () => {
  render(<camera.QrScannerView isTorchOn onScan={jest.fn()} />);

  expect(screen.root).toHaveProp('enableTorch', true);
});
