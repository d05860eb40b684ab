import type { ImageResizer, PhotoLibrary } from '../../src/shared/platform/platformServices';

export const browserPhotoLibrary: PhotoLibrary = {
  pickPhoto() {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    return new Promise(resolve => {
      input.oncancel = () => resolve(null);
      input.onchange = () => resolve(input.files?.[0] ? URL.createObjectURL(input.files[0]) : null);
      input.click();
    });
  },
};

export const browserImageResizer: ImageResizer = {
  async resizeToJpeg(sourceUri, maxEdgePx) {
    const image = await createImageBitmap(await (await fetch(sourceUri)).blob());
    const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
    const canvas = new OffscreenCanvas(
      Math.round(image.width * scale),
      Math.round(image.height * scale),
    );
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }));
  },
};

/** Renders SVG markup and returns the URI of a JPEG. */
export async function rasterizeSvg(markup: string): Promise<string> {
  const image = new Image();
  image.src = toSvgUri(markup);
  await image.decode();
  const canvas = new OffscreenCanvas(1600, 1200);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
}

export function toSvgUri(markup: string): string {
  return `data:image/svg+xml,${encodeURIComponent(markup)}`;
}
