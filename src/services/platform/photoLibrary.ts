import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoLibrary } from '../../shared/platform/platformServices';

/** Opens the system photo picker, which requires no permission on either platform. */
export const photoLibrary: PhotoLibrary = {
  async pickPhoto() {
    const { didCancel, assets, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
      // Transcodes HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return null;
    }
    const uri = assets?.[0]?.uri;
    if (!uri) {
      throw new Error(`launchImageLibrary returned no image: ${errorMessage ?? errorCode}`);
    }
    return uri;
  },
};
