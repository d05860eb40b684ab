import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  importPhoto,
  type ImportedPhoto,
  type PhotoCapture,
} from '../../../services/photos/importPhoto';
import { usePlatform } from '../../../shared/platform/usePlatform';
import { useClock } from '../../../shared/utils/clock';
import { UserFacingError } from '../../../shared/utils/errors';

export type CameraState = 'closed' | 'open' | 'denied' | 'unavailable';

export interface PhotoPicker {
  cameraState: CameraState;
  openCamera(): void;
  setCameraState(state: CameraState): void;
  takePhoto(capture: () => Promise<string | null>): Promise<void>;
  pickFromLibrary(): Promise<void>;
}

/** Gets a photo from the camera or the library, and passes the compressed file to `onPick`. */
export function usePhotoPicker(onPick: (photo: ImportedPhoto) => unknown): PhotoPicker {
  const { t } = useTranslation('photos');
  const services = usePlatform();
  const clock = useClock();
  const [cameraState, setCameraState] = useState<CameraState>('closed');

  async function acquirePhoto(
    captureSource: PhotoCapture['captureSource'],
    getUri: () => Promise<string | null>,
  ): Promise<ImportedPhoto | null> {
    try {
      const uri = await getUri();
      const capturedAt = clock.now().toISOString();
      return uri === null ? null : await importPhoto(services, { uri, capturedAt, captureSource });
    } catch (error) {
      console.warn('Photo import failed', error);
      throw new UserFacingError(t('unreadable'));
    } finally {
      setCameraState('closed');
    }
  }

  async function deliverPhoto(photo: ImportedPhoto | null): Promise<void> {
    if (photo) {
      await onPick(photo);
    }
  }

  return {
    cameraState,
    setCameraState,
    openCamera() {
      Keyboard.dismiss();
      setCameraState('open');
    },
    takePhoto: capture => acquirePhoto('camera', capture).then(deliverPhoto),
    pickFromLibrary: () =>
      acquirePhoto('library', services.photoLibrary.pickPhoto).then(deliverPhoto),
  };
}
