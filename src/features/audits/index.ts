import { AuditScreen } from './screens/AuditScreen';
import { AuditWizardScreen } from './screens/AuditWizardScreen';

export { getAuditDigestContent } from './audits.digest';
export { formatHighFactors } from './audits.format';
export { createAudit, listAudits } from './audits.repository';
export * from './audits.rules';
export { AuditsTab } from './components/AuditsTab';
export { RatingPill } from './components/RatingPill';
export { createAuditListQuery, useAudits } from './hooks/useAudits';

export const auditScreens = { Audit: AuditScreen, AuditWizard: AuditWizardScreen };
