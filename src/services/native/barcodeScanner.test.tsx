import { act, render, renderHook } from '@testing-library/react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

import { createNativeBarcodeScanner } from './barcodeScanner';
import { useBarcodeOutput as useAndroidOutput } from './useBarcodeOutput.android';

// Each output hook returns its options, so that a test can call the callbacks.
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  isScannedCode: object => 'value' in object,
  useCameraDevice: jest.fn(),
  useObjectOutput: options => options,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

const { CameraView } = createNativeBarcodeScanner();

function renderCamera({ hasTorch = true } = {}) {
  jest.mocked(useCameraDevice).mockReturnValue({ hasTorch });
  const callbacks = { onStarted: jest.fn(), onCodeScanned: jest.fn(), onUnavailable: jest.fn() };
  render(<CameraView isActive isTorchOn {...callbacks} />);
  return callbacks;
}

const getCameraProps = () => jest.mocked(Camera).mock.lastCall[0];
const startCamera = () => act(() => getCameraProps().onStarted());

function reportCameraError() {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  getCameraProps().onError(new Error('Camera error'));
}

test("reports each code that iOS's object output decodes", () => {
  const { onCodeScanned } = renderCamera();

  getCameraProps().outputs[0].onObjectsScanned([{ value: '04252614' }, { value: undefined }, {}]);

  expect(onCodeScanned.mock.calls).toEqual([['04252614']]);
});

test("reports each code that Android's scanner output decodes", () => {
  const onCodeScanned = jest.fn();
  const { result } = renderHook(() => useAndroidOutput(onCodeScanned));

  result.current.onBarcodeScanned([{ rawValue: '036000291452' }, { rawValue: undefined }]);

  expect(onCodeScanned.mock.calls).toEqual([['036000291452']]);
});

test('requests the torch only after the camera has started', () => {
  renderCamera();
  expect(getCameraProps().torchMode).toBeUndefined();

  startCamera();

  expect(getCameraProps().torchMode).toBe('on');
});

test('does not request the torch of a camera that has none', () => {
  const { onStarted } = renderCamera({ hasTorch: false });

  startCamera();

  expect(onStarted).toHaveBeenCalledWith({ hasTorch: false });
  expect(getCameraProps().torchMode).toBeUndefined();
});

test('calls onUnavailable for an error before the start', () => {
  const { onUnavailable } = renderCamera();

  reportCameraError();

  expect(onUnavailable).toHaveBeenCalled();
});

test('does not call onUnavailable for an error after the start', () => {
  const { onUnavailable } = renderCamera();
  startCamera();

  reportCameraError();

  expect(onUnavailable).not.toHaveBeenCalled();
});
