import { PlanCreateScreen } from './screens/PlanCreateScreen';
import { PlanDuplicateScreen } from './screens/PlanDuplicateScreen';
import { PlanFinalizeScreen } from './screens/PlanFinalizeScreen';
import { PlanScreen } from './screens/PlanScreen';
import { PlanSectionScreen } from './screens/PlanSectionScreen';

export { PlansTab } from './components/PlansTab';
export {
  formatDirections,
  formatDistinctValues,
  formatParameterLabel,
  formatPrescriptionRows,
  formatRange,
  formatShortRange,
  formatShortViolation,
  formatViolation,
  formatWindHeight,
  getRxUnit,
  type PrescriptionRow,
} from './prescription/prescription.format';
export {
  checkPrescription,
  getPrescription,
  getRxLimits,
  listUnmeasuredParameters,
  type NumericRxParameter,
  type RxCheck,
  type RxParameter,
  type RxState,
} from './prescription/prescription.rules';
export { RangeBar } from './prescription/RangeBar';
export { WindRoseInput } from './prescription/WindRose';
export type { DraftChanges } from './draft.rules';
export { getPlanPhotoIds } from './fieldValues';
export { createPlanListQuery, createPlanQuery, usePlan, usePlanList } from './hooks/usePlans';
export { getPlanDigestContent } from './plans.digest';
export { formatPlanStatus, formatPlanTitle, formatSignatureRole } from './plans.format';
export {
  createDraft,
  finalizePlan,
  findPlanByDigest,
  listFinalPlans,
  listPlans,
  setDraftDeleted,
  setPlanArchived,
  updateDraft,
  type SignatureInput,
} from './plans.repository';
export {
  getPlanContacts,
  listGoNoGoQuestions,
  listSignatureBlocks,
  type SignatureBlock,
} from './plans.rules';
export { buildPlanSections, type PlanItem } from './planSections';
export { SIGNATURE_BOX } from './signing/signaturePath';
export { getPlanTemplate } from './templates';

export const planScreens = {
  Plan: PlanScreen,
  PlanCreate: PlanCreateScreen,
  PlanDuplicate: PlanDuplicateScreen,
  PlanFinalize: PlanFinalizeScreen,
  PlanSection: PlanSectionScreen,
};
