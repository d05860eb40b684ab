import { i18n } from '../../../i18n';
import type { OptionalPoint } from '../../../shared/utils/coordinates.utils';
import { formatIsoWithOffset } from '../export.format';
import type { CheckedRecords, LockableRecord } from '../export.types';
import type { CsvColumns } from './csvTable';

export function formatCsvTime(instant: string | null, timeZone?: string | null): string | null {
  return instant && formatIsoWithOffset(instant, timeZone);
}

export const POINT_COLUMNS: CsvColumns<OptionalPoint> = {
  latitude: point => point.lat,
  longitude: point => point.lon,
};

export function createDigestColumns({
  digestChecks,
}: CheckedRecords): CsvColumns<LockableRecord & { timeZone?: string | null }> {
  return {
    fingerprint: record => record.digest,
    fingerprintCheck: record =>
      i18n.t(`exporting:digestStatuses.${digestChecks.get(record.id)?.status ?? 'none'}`),
    receipt: record => formatCsvTime(record.digestReceivedAt, record.timeZone),
  };
}

export function createPhotoColumns({
  photosById,
  photoStatuses,
}: CheckedRecords): CsvColumns<{ photoId?: string | null }> {
  return {
    photoSha256: ({ photoId }) => photoId && photosById.get(photoId)?.sha256,
    photoCheck: ({ photoId }) =>
      photoId && i18n.t(`csv:photoStatuses.${photoStatuses.get(photoId) ?? 'missing'}`),
  };
}
