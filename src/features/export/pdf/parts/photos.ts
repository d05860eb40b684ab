import { i18n } from '../../../../i18n';
import { formatDateTime } from '../../../../shared/utils/date.utils';
import { joinDetails } from '../../../../shared/utils/text.utils';
import { createPhotoGrid, type PdfPhoto } from '../blocks/photoBlocks';
import type { PdfSection } from '../blocks/textBlocks';
import { TEXT_STYLES } from '../pdfStyles';
import type { PartContext } from './partContext';

const t = i18n.getFixedT(null, 'pdf', 'photos');

/** Small enough for 64 digits on one line below a half-width photo. */
const SHA256_STYLE = { ...TEXT_STYLES.caption, fontSize: 6.3 };

/** Captions a photo with its origin, its recorded SHA-256 and any mismatch with the file. */
export function createPdfPhoto(context: PartContext, photoId: string, title: string): PdfPhoto {
  const { records, files, timeZone } = context;
  const { localUri, capturedAt, captureSource, sha256 } = records.photosById.get(photoId) ?? {};
  const status = records.photoStatuses.get(photoId);
  const time = capturedAt && formatDateTime(capturedAt, timeZone);
  const origin = time && t(`sources.${captureSource ?? 'unknown'}`, { time });
  const lines = [
    { text: title, style: TEXT_STYLES.strong },
    { text: status === 'mismatch' && t('mismatch'), style: TEXT_STYLES.alert },
    { text: joinDetails([origin, sha256 && t('sha256')]), style: TEXT_STYLES.caption },
    { text: sha256, style: SHA256_STYLE },
  ];
  return {
    id: photoId,
    readBase64: localUri && status !== 'missing' ? () => files.readBase64(localUri) : null,
    caption: lines.flatMap(({ text, style }) => (text ? [{ text, style }] : [])),
  };
}

/** Returns no section if no item has a photo. */
export function createPhotoSections(
  context: PartContext,
  items: Array<{ photoId: string | null; title: string }>,
): PdfSection[] {
  const photos = items.flatMap(({ photoId, title }) =>
    photoId ? [createPdfPhoto(context, photoId, title)] : [],
  );
  return photos.length > 0 ? [{ title: t('title'), blocks: createPhotoGrid(photos, 2) }] : [];
}
