import { i18n } from '../../../../i18n';
import type { LogEntry } from '../../../../services/records';
import { isOutOfRx } from '../../../burns';
import { formatSignatureRole, listSignatureBlocks } from '../../../plans';
import type { PhotoStatus } from '../../export.types';
import { formatEntryCount } from './burnSummary';
import type { NumberedBurn } from './burnTimeline';
import type { PartContext } from './partContext';

const t = i18n.getFixedT(null, 'pdf', 'burn.omissions');

const PREPARATION_KINDS = ['checklist', 'notification', 'forecast', 'weather'] as const;
const OPERATION_KINDS = ['ignition_start', 'ignition_end', 'mopup', 'smoke'] as const;

type OptionalText = string | false;

function listRecordOmissions(numberedBurn: NumberedBurn): OptionalText[] {
  const { burn, plan, audit, isPlanExcluded, isAuditExcluded } = numberedBurn;
  const isComplete = burn.status === 'complete';
  const unsignedRoles = (plan ? listSignatureBlocks(plan) : [])
    .filter(({ signature }) => !signature?.path)
    .map(({ role }) => formatSignatureRole(role));
  return [
    isPlanExcluded && t('planExcluded'),
    !plan && !isPlanExcluded && t(burn.planDigest ? 'planNotRestored' : 'plan'),
    unsignedRoles.length > 0 && t('signatures', { roles: unsignedRoles.join(', ') }),
    !audit && t(isAuditExcluded ? 'auditExcluded' : 'audit'),
    !burn.managerName && t('managerName'),
    !burn.certificationNumber && t('certificationNumber'),
    !burn.permitNumber && t('permitNumber'),
    !isComplete && burn.status !== 'cancelled' && t('completion'),
    isComplete && burn.acresBurned === null && t('acresBurned'),
    isComplete && !burn.digestReceivedAt && t('receipt'),
  ];
}

function listAbsentKinds({ burn, currentEntries }: NumberedBurn): string[] {
  const loggedKinds = new Set(currentEntries.map(entry => entry.kind));
  const expectedKinds = [
    ...PREPARATION_KINDS,
    ...(burn.status === 'cancelled' ? [] : OPERATION_KINDS),
  ];
  return expectedKinds.filter(kind => !loggedKinds.has(kind)).map(kind => t(`kinds.${kind}`));
}

function hasUnansweredQuestion({ kindDetails }: LogEntry): boolean {
  return kindDetails?.kind === 'checklist' && kindDetails.items.some(item => item.answer === null);
}

function listEntryOmissions({ records }: PartContext, numberedBurn: NumberedBurn): OptionalText[] {
  const { burn, entries, currentEntries, entryNumbers } = numberedBurn;
  const listByPhotoStatus = (status: PhotoStatus): LogEntry[] =>
    entries.filter(({ photoId }) => photoId && records.photoStatuses.get(photoId) === status);
  const lastNoteAt = currentEntries.filter(entry => entry.kind === 'note').at(-1)?.at ?? '';
  const affectedEntries = {
    unansweredChecklists: currentEntries.filter(hasUnansweredQuestion),
    readingsWithoutNote: currentEntries.filter(isOutOfRx).filter(({ at }) => at > lastNoteAt),
    missingPhotos: listByPhotoStatus('missing'),
    alteredPhotos: listByPhotoStatus('mismatch'),
  };
  const absentEntryCount = (burn.entryIds ?? []).filter(id => !entryNumbers.has(id)).length;
  return [
    absentEntryCount > 0 && t('absentEntries', { count: absentEntryCount }),
    ...Object.entries(affectedEntries).map(
      ([key, matchingEntries]) =>
        matchingEntries.length > 0 &&
        t(key as keyof typeof affectedEntries, {
          entries: formatEntryCount(numberedBurn, matchingEntries),
        }),
    ),
  ];
}

/** Returns one sentence for each item that a reviewer expects and the burn's file lacks. */
export function listBurnOmissions(context: PartContext, numberedBurn: NumberedBurn): string[] {
  return [
    ...listRecordOmissions(numberedBurn),
    ...listAbsentKinds(numberedBurn),
    ...listEntryOmissions(context, numberedBurn),
  ].filter(text => text !== false);
}
