import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { Camera, useCameraPermission, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraStatus, CameraViewProps } from '../../shared/platform/platformServices';
import { convertPathToUri } from './fileUri';

/** Requests the permission once. The library reads it again on each return to the foreground. */
function useRequestedPermission(): { hasPermission: boolean; isDenied: boolean } {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  // On Android, canRequestPermission stays true after the first denial.
  const [isRequestSettled, setIsRequestSettled] = useState(false);
  const isRequestPending = canRequestPermission && !isRequestSettled;

  useEffect(() => {
    if (isRequestPending) {
      const settleRequest = (): void => setIsRequestSettled(true);
      requestPermission().then(settleRequest, settleRequest);
    }
  }, [isRequestPending, requestPermission]);

  return { hasPermission, isDenied: !hasPermission && !isRequestPending };
}

function useIsInForeground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
}

export function CameraView({ ref, onStatusChange }: CameraViewProps): ReactElement | null {
  const { hasPermission, isDenied } = useRequestedPermission();
  const isInForeground = useIsInForeground();
  // The default container on iOS is HEIC.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const [sessionStatus, setSessionStatus] = useState<CameraStatus>('starting');

  const status = isDenied ? 'denied' : sessionStatus;
  const reportStatus = useEffectEvent(onStatusChange);
  useEffect(() => {
    reportStatus(status);
  }, [status]);

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({}, {});
        return convertPathToUri(filePath);
      },
    }),
    [photoOutput],
  );

  if (!hasPermission) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      // With a position as the device, a missing camera is reported through onError.
      device="back"
      outputs={[photoOutput]}
      isActive={isInForeground}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setSessionStatus('ready')}
      onStopped={() => setSessionStatus(current => (current === 'ready' ? 'starting' : current))}
      onError={() => setSessionStatus('unavailable')}
    />
  );
}
