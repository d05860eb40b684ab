import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { CameraViewProps } from '../../src/shared/platform/platformServices';
import { getPreviewSettings } from '../previewSettings';
import { FIRE_LINE_SCENE } from './fireLineScene';
import { rasterizeSvg, toSvgUri } from './photos';

export function BrowserCameraView({ ref, onStatusChange }: CameraViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ capturePhoto: () => rasterizeSvg(FIRE_LINE_SCENE) }));
  useEffect(
    () => onStatusChange(getPreviewSettings().isCameraDenied ? 'denied' : 'ready'),
    [onStatusChange],
  );
  return <Image source={{ uri: toSvgUri(FIRE_LINE_SCENE) }} style={StyleSheet.absoluteFill} />;
}
