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

export interface PhotoPicker {
  isCameraOpen: boolean;
  openCamera(): void;
  closeCamera(): void;
  takePhoto(capture: () => Promise<string | null>): Promise<void>;
  pickFromLibrary(): Promise<void>;
}

/** Gets a photo from the camera or the library, and passes the compressed file to `onPick`. */
export function usePhotoPicker(onPick: (photo: ImportedPhoto) => unknown): PhotoPicker {
  const { t } = useTranslation('photos');
  const services = usePlatform();
  const clock = useClock();
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  async function acquirePhoto(
    captureSource: PhotoCapture['captureSource'],
    getUri: () => Promise<string | null>,
  ): Promise<ImportedPhoto | null> {
    try {
      const uri = await getUri();
      const capturedAt = clock.now().toISOString();
      return uri === null ? null : await importPhoto(services, { uri, capturedAt, captureSource });
    } catch {
      throw new UserFacingError(t('unreadable'));
    } finally {
      // Closing the sheet any earlier would dismiss the library picker with it on iOS.
      setIsCameraOpen(false);
    }
  }

  async function deliverPhoto(photo: ImportedPhoto | null): Promise<void> {
    if (photo) {
      await onPick(photo);
    }
  }

  return {
    isCameraOpen,
    openCamera() {
      Keyboard.dismiss();
      setIsCameraOpen(true);
    },
    closeCamera: () => setIsCameraOpen(false),
    takePhoto: capture => acquirePhoto('camera', capture).then(deliverPhoto),
    pickFromLibrary: () =>
      acquirePhoto('library', services.photoLibrary.pickPhoto).then(deliverPhoto),
  };
}
