import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { imageResizer } from '../../src/services/platform/imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({ path: '/cache/b.jpg', uri: 'file:///cache/b.jpg' })),
}));

async function captureResizeRequest() {
  await imageResizer.resizeToJpeg('file:///cache/a.png', 1600);
  const [uri, width, height, format, , , , keepMeta, options] =
    NativeImageResizer.createResizedImage.mock.lastCall;
  return { uri, width, height, format, keepMeta, ...options };
}

test('returns the URI of the output file', async () => {
  await expect(imageResizer.resizeToJpeg('file:///cache/a.png', 1600)).resolves.toBe(
    'file:///cache/b.jpg',
  );
});

test('limits the long edge of the JPEG without enlarging it', async () => {
  await expect(captureResizeRequest()).resolves.toMatchObject({
    uri: 'file:///cache/a.png',
    width: 1600,
    height: 1600,
    format: 'JPEG',
    mode: 'contain',
    onlyScaleDown: true,
  });
});

test('removes the EXIF metadata', async () => {
  await expect(captureResizeRequest()).resolves.toMatchObject({ keepMeta: false });
});
