import { useEffect, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

export const TAPPED_MAP_COORDINATES = { lat: 30.4383, lon: -84.2807 };

export function createFakeCameraView(status = 'ready') {
  return function FakeCameraView({ ref, onStatusChange }) {
    useImperativeHandle(ref, () => ({ capturePhoto: async () => 'file:///tmp/camera.jpg' }));
    useEffect(() => onStatusChange(status), [onStatusChange]);
    return null;
  };
}

export const FAKE_VIEWS = {
  CameraView: createFakeCameraView(),
  MapView: ({ isInteractive, accessibilityLabel, onPress }) => (
    <Pressable
      role={isInteractive ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      onPress={() => onPress(TAPPED_MAP_COORDINATES)}
    />
  ),
  DateTimePicker: props => <View testID="date-time-picker" {...props} />,
};
