import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from '../../shared/platform/platformServices';

const JPEG_QUALITY = 80;
// Added to the EXIF orientation, which both platforms apply to the pixels.
const ROTATION_DEGREES = 0;
// Null selects the cache directory.
const OUTPUT_DIRECTORY = null;
// EXIF metadata can hold a GPS position, and photos are exported to third parties.
const KEEP_METADATA = false;

export const imageResizer: ImageResizer = {
  async resizeToJpeg(sourceUri, maxEdgePx) {
    const { uri } = await NativeImageResizer.createResizedImage(
      sourceUri,
      maxEdgePx,
      maxEdgePx,
      'JPEG',
      JPEG_QUALITY,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return uri;
  },
};
