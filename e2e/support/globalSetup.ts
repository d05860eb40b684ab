import { startPreviewServer } from '../../dev/previewServer';

export default async function startPreview() {
  const preview = await startPreviewServer('production');
  await preview.waitForBuild();
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
