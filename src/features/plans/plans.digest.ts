import { serializeDigestContent, type Plan, type Prescription } from '../../services/records';
import { getPhotoId } from './fieldValues';
import { getPrescription } from './prescription/prescription.rules';

/** The part of a plan that its author writes. */
export type PlanContent = Prescription &
  Pick<Plan, 'unitId' | 'templateId' | 'templateVersion' | 'title' | 'fields'>;

export function getPlanContent(plan: Plan): PlanContent {
  const { unitId, templateId, templateVersion, title, fields } = plan;
  return { unitId, templateId, templateVersion, title, fields, ...getPrescription(plan) };
}

export function hasSameContent(left: Plan, right: Plan): boolean {
  return (
    serializeDigestContent(getPlanContent(left)) === serializeDigestContent(getPlanContent(right))
  );
}

/**
 * Lists the fields that a plan's digest covers. Removing or renaming one breaks stored digests.
 * `photoSha256ById` must have an entry for each id of `getPlanPhotoIds(plan)`.
 */
export function getPlanDigestContent(
  plan: Plan,
  photoSha256ById: ReadonlyMap<string, string | null>,
): object {
  const fieldEntries = Object.entries(plan.fields).map(([key, value]) => {
    const photoId = getPhotoId(value);
    if (photoId !== null && !photoSha256ById.has(photoId)) {
      throw new Error(`photoSha256ById has no entry for photo ${photoId} of field ${key}`);
    }
    return [key, photoId === null ? value : { sha256: photoSha256ById.get(photoId) }];
  });
  const { finalizedAt, unitSnapshot, signatures } = plan;
  return {
    ...getPlanContent(plan),
    fields: Object.fromEntries(fieldEntries),
    finalizedAt,
    unitSnapshot,
    signatures,
  };
}
