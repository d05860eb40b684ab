import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { CameraStatus, CameraViewProps } from '../../src/shared/platform/platformServices';
import { getPreviewSettings } from '../previewSettings';
import { FIRE_LINE_SCENE } from './fireLineScene';
import { rasterizeSvg, toSvgUri } from './photos';

function getCameraStatus(): CameraStatus {
  const { isCameraDenied, isCameraUnavailable } = getPreviewSettings();
  if (isCameraDenied) {
    return 'denied';
  }
  return isCameraUnavailable ? 'unavailable' : 'ready';
}

export function BrowserCameraView({ ref, onStatusChange }: CameraViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ capturePhoto: () => rasterizeSvg(FIRE_LINE_SCENE) }));
  useEffect(() => onStatusChange(getCameraStatus()), [onStatusChange]);
  return <Image source={{ uri: toSvgUri(FIRE_LINE_SCENE) }} style={StyleSheet.absoluteFill} />;
}
