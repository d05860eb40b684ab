import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeferredEditor } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useUnit } from '../../units';
import { AUDIT_FACTORS, hasAllFactors } from '../audits.rules';
import { FactorStep } from '../components/FactorStep';
import { ResultStep } from '../components/ResultStep';
import { useAuditWizard } from '../hooks/useAuditWizard';

function AuditWizard({ unitId }: { unitId: string }): ReactElement {
  const wizard = useAuditWizard(unitId);
  const { data: unit } = useUnit(unitId);

  const factor = AUDIT_FACTORS[wizard.stepIndex];
  if (factor) {
    return <FactorStep factor={factor} wizard={wizard} />;
  }
  if (!hasAllFactors(wizard.answers)) {
    throw new Error(`stepIndex is ${wizard.stepIndex}, but a factor has no level`);
  }
  return <ResultStep unitName={unit?.name} factors={wizard.answers} wizard={wizard} />;
}

export function AuditWizardScreen({ route }: ScreenProps<'AuditWizard'>): ReactElement {
  const { t } = useTranslation('audits');
  return (
    <DeferredEditor title={t('title')}>
      <AuditWizard unitId={route.params.unitId} />
    </DeferredEditor>
  );
}
