import { calculateDigest, type PhotoRow } from '../../services/records';
import type { FileStorage } from '../../shared/platform/platformServices';
import { getAuditDigestContent } from '../audits';
import { getBurnDigestContent } from '../burns';
import { getPlanDigestContent, getPlanPhotoIds } from '../plans';
import type {
  CheckedRecords,
  DigestCheck,
  DigestStatus,
  LockableRecord,
  PhotoStatus,
  ProblemKind,
  UnitRecords,
} from './export.types';

const DIGEST_PROBLEMS: Partial<Record<DigestStatus, ProblemKind>> = {
  mismatch: 'digestMismatch',
  incomplete: 'digestIncomplete',
};
const PHOTO_PROBLEMS: Partial<Record<PhotoStatus, ProblemKind>> = {
  mismatch: 'photoMismatch',
  missing: 'photoMissing',
};

/** Pairs each record with its digest content, which is null if a referenced record is absent. */
function listDigestContents(records: UnitRecords): Array<readonly [LockableRecord, object | null]> {
  const photos = [...records.photosById.values()].filter(photo => photo !== null);
  const sha256ById = new Map(photos.map(photo => [photo.id, photo.sha256]));
  return [
    ...records.plans.map(plan => {
      const hasAllPhotos = getPlanPhotoIds(plan).every(photoId => sha256ById.has(photoId));
      return [plan, hasAllPhotos ? getPlanDigestContent(plan, sha256ById) : null] as const;
    }),
    ...records.audits.map(audit => [audit, getAuditDigestContent(audit)] as const),
    ...records.burns.map(({ burn, entries }) => {
      const result = getBurnDigestContent(burn, entries, sha256ById);
      return [burn, result.status === 'complete' ? result.content : null] as const;
    }),
  ];
}

function checkDigest(digest: string, content: object | null): DigestCheck {
  if (content === null) {
    return { status: 'incomplete', content };
  }
  return { status: calculateDigest(content) === digest ? 'match' : 'mismatch', content };
}

async function checkPhoto(files: FileStorage, photo: PhotoRow | null): Promise<PhotoStatus> {
  if (!photo?.localUri) {
    return 'missing';
  }
  const fileSha256 = await files.calculateSha256(photo.localUri).catch(() => null);
  if (fileSha256 === null) {
    return 'missing';
  }
  if (photo.sha256 === null) {
    return 'unchecked';
  }
  return fileSha256 === photo.sha256 ? 'match' : 'mismatch';
}

/** Recomputes each stored digest and each photo's SHA-256. Awaits `onRecordChecked` between records. */
export async function checkRecords(
  records: UnitRecords,
  files: FileStorage,
  onRecordChecked: () => Promise<void>,
): Promise<CheckedRecords> {
  const digestChecks = new Map<string, DigestCheck>();
  for (const [{ id, digest }, content] of listDigestContents(records)) {
    if (digest !== null) {
      digestChecks.set(id, checkDigest(digest, content));
      await onRecordChecked();
    }
  }
  const photoStatuses = new Map<string, PhotoStatus>();
  for (const [photoId, photo] of records.photosById) {
    photoStatuses.set(photoId, await checkPhoto(files, photo));
    await onRecordChecked();
  }
  return { ...records, digestChecks, photoStatuses };
}

/** Returns one item for each record and photo that failed its check. */
export function listProblems({
  burns,
  digestChecks,
  photoStatuses,
}: CheckedRecords): ProblemKind[] {
  const absentPlanDigests = new Set(
    burns.flatMap(({ burn, plan, isPlanExcluded }) =>
      plan || isPlanExcluded ? [] : burn.planDigest ?? [],
    ),
  );
  return [
    ...Array.from(absentPlanDigests, () => 'digestIncomplete' as const),
    ...[...digestChecks.values()].flatMap(({ status }) => DIGEST_PROBLEMS[status] ?? []),
    ...[...photoStatuses.values()].flatMap(status => PHOTO_PROBLEMS[status] ?? []),
  ];
}
