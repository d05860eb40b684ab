import { useEffect, useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { BackHandler } from 'react-native';
import { z } from 'zod';
import { i18n } from '../../../i18n';
import { useRecordStore, type AuditFactors, type FactorLevel } from '../../../services/records';
import { createNameInput, createTextInput, useEditorForm } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { createAudit } from '../audits.repository';
import type { AuditFactor } from '../audits.rules';

const auditFormSchema = z.object({
  answers: z.custom<Partial<AuditFactors>>(),
  assessorName: createNameInput(i18n.t('audits:assessor')),
  notes: createTextInput(i18n.t('audits:notes')),
});

export interface AuditWizard {
  control: Control<z.input<typeof auditFormSchema>, unknown, z.output<typeof auditFormSchema>>;
  /** An index into `AUDIT_FACTORS`. One past its end is the result. */
  stepIndex: number;
  answers: Partial<AuditFactors>;
  rateFactor(factor: AuditFactor, level: FactorLevel): void;
  showNextStep(): void;
  showPreviousStep(): void;
  saveAudit(factors: AuditFactors): Promise<void>;
}

export function useAuditWizard(unitId: string): AuditWizard {
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const [stepIndex, setStepIndex] = useState(0);
  const { form, submitForm } = useEditorForm(auditFormSchema, {
    answers: {},
    assessorName: '',
    notes: '',
  });
  const { field: answersField } = useController({ control: form.control, name: 'answers' });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(Math.max(stepIndex - 1, 0));
      return stepIndex > 0;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  return {
    control: form.control,
    stepIndex,
    answers: answersField.value,
    rateFactor: (factor, level) =>
      answersField.onChange({ ...answersField.value, [factor]: level }),
    showNextStep: () => setStepIndex(stepIndex + 1),
    showPreviousStep: () => setStepIndex(stepIndex - 1),
    saveAudit: factors =>
      submitForm(async ({ assessorName, notes }) => {
        await store.write(context =>
          createAudit(context, { unitId, factors, assessorName, notes: notes || null }),
        );
        navigation.goBack();
      }),
  };
}
