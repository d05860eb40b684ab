import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState } from 'react-native';
import { useCameraPermission } from 'react-native-vision-camera';
import { CameraView } from '../../src/services/platform/CameraView';

jest.mock('react-native-vision-camera', () => {
  const { View } = require('react-native');
  const photoOutput = { capturePhotoToFile: async () => ({ filePath: '/cache/photo 1.jpg' }) };
  return {
    Camera: props => <View testID="camera" {...props} />,
    useCameraPermission: jest.fn(),
    usePhotoOutput: () => photoOutput,
  };
});

const requestPermission = jest.fn();
const onStatusChange = jest.fn();
const cameraRef = createRef();

function createCameraElement(permissionStatus) {
  useCameraPermission.mockReturnValue({
    hasPermission: permissionStatus === 'authorized',
    canRequestPermission: permissionStatus === 'not-determined',
    requestPermission,
  });
  return <CameraView ref={cameraRef} onStatusChange={status => onStatusChange(status)} />;
}

const renderCamera = permissionStatus => renderAsync(createCameraElement(permissionStatus));
const emitCameraEvent = eventName => fireEvent(screen.getByTestId('camera'), eventName);
const getReportedStatuses = () => onStatusChange.mock.calls.flat();
const setAppState = appState => act(() => AppState.addEventListener.mock.lastCall[1](appState));

beforeEach(() => {
  jest.clearAllMocks();
  requestPermission.mockResolvedValue(false);
});

test('reports ready once the session starts', async () => {
  await renderCamera('authorized');

  emitCameraEvent('started');

  expect(getReportedStatuses()).toEqual(['starting', 'ready']);
});

test('mounts no camera while the permission prompt is open', async () => {
  requestPermission.mockReturnValue(new Promise(() => {}));

  await renderCamera('not-determined');

  expect(screen.queryByTestId('camera')).toBeNull();
  expect(getReportedStatuses()).toEqual(['starting']);
});

test('reports denied after one prompt although Android allows another', async () => {
  await renderCamera('not-determined');

  expect(getReportedStatuses()).toEqual(['starting', 'denied']);
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test.each(['denied', 'restricted'])('reports a %s permission without a prompt', async status => {
  await renderCamera(status);

  expect(getReportedStatuses()).toEqual(['denied']);
  expect(requestPermission).not.toHaveBeenCalled();
});

test('starts after the permission is granted in system settings', async () => {
  await renderCamera('denied');

  await screen.rerenderAsync(createCameraElement('authorized'));
  emitCameraEvent('started');

  expect(getReportedStatuses()).toEqual(['denied', 'starting', 'ready']);
});

test('stays unavailable when the session stops after an error', async () => {
  await renderCamera('authorized');

  emitCameraEvent('error');
  emitCameraEvent('stopped');

  expect(getReportedStatuses()).toEqual(['starting', 'unavailable']);
});

test('deactivates the camera while the app is in the background', async () => {
  await renderCamera('authorized');

  setAppState('background');
  expect(screen.getByTestId('camera')).toHaveProp('isActive', false);

  setAppState('active');
  expect(screen.getByTestId('camera')).toHaveProp('isActive', true);
});

test('does not repeat a status when the callback changes identity', async () => {
  await renderCamera('authorized');

  await screen.rerenderAsync(createCameraElement('authorized'));

  expect(getReportedStatuses()).toEqual(['starting']);
});

test('returns the captured file as a URI', async () => {
  await renderCamera('authorized');

  await expect(cameraRef.current.capturePhoto()).resolves.toBe('file:///cache/photo%201.jpg');
});
