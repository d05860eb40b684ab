import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import {
  useRecordQuery,
  useRecordStore,
  type Plan,
  type Signature,
} from '../../../services/records';
import { useEditorForm } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { hasSameContent } from '../plans.digest';
import { finalizePlan, findLastManagerSignature, findPlan } from '../plans.repository';
import {
  getSignaturesFormInput,
  signaturesFormSchema,
  type SignaturesFormInput,
  type SignaturesFormOutput,
} from './signatures.form';

export interface SigningData {
  plan: Plan;
  lastSignature: Signature | null;
}

interface PlanSigning {
  control: Control<SignaturesFormInput, unknown, SignaturesFormOutput>;
  /** The version on the screen, which is the only one that can be locked. */
  reviewedPlan: Plan;
  isOutdated: boolean;
  reviewLatestVersion(): void;
  finalizeReviewedPlan(): Promise<void>;
}

export function useSigningData(planId: string): UseQueryResult<SigningData | null> {
  return useRecordQuery({
    queryKey: ['planSigning', planId],
    tables: ['plans'],
    async read(database) {
      const plan = await findPlan(database, planId);
      return plan && { plan, lastSignature: await findLastManagerSignature(database) };
    },
  });
}

export function usePlanSigning({ plan, lastSignature }: SigningData): PlanSigning {
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const [reviewedPlan, setReviewedPlan] = useState(plan);
  const { form, submitForm } = useEditorForm(
    signaturesFormSchema,
    getSignaturesFormInput(plan, lastSignature),
  );
  return {
    control: form.control,
    reviewedPlan,
    isOutdated: plan !== reviewedPlan && !hasSameContent(plan, reviewedPlan),
    reviewLatestVersion() {
      setReviewedPlan(plan);
      // A drawn signature applies only to the version that its signer saw.
      form
        .getValues('signers')
        .forEach((_, signerIndex) => form.setValue(`signers.${signerIndex}.path`, null));
    },
    finalizeReviewedPlan: () =>
      submitForm(async ({ signers }) => {
        await store.write(context => finalizePlan(context, reviewedPlan, signers));
        navigation.goBack();
      }),
  };
}
