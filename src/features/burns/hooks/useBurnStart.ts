import type { UseQueryResult } from '@tanstack/react-query';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecordQuery, useRecordStore, type PlanRow, type Unit } from '../../../services/records';
import { useFeedback } from '../../../shared/components';
import { useEditorForm } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { toCoordinates } from '../../../shared/utils/coordinates.utils';
import { getDeviceTimeZone } from '../../../shared/utils/date.utils';
import { listFinalPlans } from '../../plans';
import { findUnit } from '../../units';
import { useDayForecast } from '../../weather';
import {
  getDetailsFormInput,
  startFormSchema,
  type StartFormInput,
  type StartFormOutput,
} from '../burns.form';
import { createChecklist } from '../burns.format';
import { changeBurnStatus, findLatestManager, listBurns, startBurn } from '../burns.repository';
import { countAnswers, isBurnOpen } from '../burns.rules';
import type { BurnDetails } from '../burns.types';

export interface BurnStartData {
  unit: Unit;
  /** The unit's Final plans, newest first. */
  plans: PlanRow[];
  latestManager: Partial<BurnDetails> | null;
  openBurnId: string | null;
}

interface BurnStart {
  form: UseFormReturn<StartFormInput, unknown, StartFormOutput>;
  hasForecast: boolean;
  /** Also replaces the checklist with that plan's questions. */
  selectPlan(planId: string | null): void;
  submitStart(): Promise<void>;
}

export function useBurnStartData(unitId: string): UseQueryResult<BurnStartData | null> {
  return useRecordQuery({
    queryKey: ['burnStart', unitId],
    tables: ['units', 'plans', 'burns'],
    async read(database) {
      const unit = await findUnit(database, unitId);
      return (
        unit && {
          unit,
          plans: await listFinalPlans(database, unitId),
          latestManager: await findLatestManager(database),
          openBurnId: (await listBurns(database, unitId)).find(isBurnOpen)?.id ?? null,
        }
      );
    },
  });
}

export function useBurnStart(
  { unit, plans, latestManager }: BurnStartData,
  initialPlanId: string | undefined,
): BurnStart {
  const { t } = useTranslation(['burns', 'common']);
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const { showDialog } = useFeedback();
  const forecast = useDayForecast(toCoordinates(unit));
  const defaultPlanId = initialPlanId ?? plans[0]?.id ?? null;
  const findPlan = (planId: string | null): PlanRow | undefined =>
    plans.find(plan => plan.id === planId);
  const { form, submitForm } = useEditorForm(startFormSchema, {
    ...getDetailsFormInput(latestManager),
    planId: defaultPlanId,
    checklist: createChecklist(findPlan(defaultPlanId)),
  });

  function selectPlan(planId: string | null): void {
    const checklist = createChecklist(findPlan(planId), form.getValues('checklist'));
    form.setValue('planId', planId, { shouldDirty: true });
    form.setValue('checklist', checklist, { shouldDirty: true });
  }

  function chooseStatus(noAnswerCount: number): Promise<'active' | 'cancelled' | null> {
    return showDialog({
      icon: 'hand-left',
      tone: 'yellow',
      title: t('start.noGoTitle'),
      message: t('start.noGoMessage', { count: noAnswerCount }),
      choices: [
        { value: 'cancelled', label: t('start.recordNoGo') },
        { value: 'active', label: t('start.startAnyway'), variant: 'secondary' },
      ],
      cancelLabel: t('common:back'),
    });
  }

  async function saveBurn(values: StartFormOutput): Promise<void> {
    const noAnswerCount = countAnswers(values.checklist, 'no');
    const status = noAnswerCount > 0 ? await chooseStatus(noAnswerCount) : 'active';
    if (status === null) {
      return;
    }
    // Near a zone boundary, the phone may be set to the neighboring zone.
    const timeZone = forecast?.timeZone ?? getDeviceTimeZone();
    const { id: burnId } = await store.write(async context => {
      const burn = await startBurn(context, { ...values, unitId: unit.id, timeZone, forecast });
      return status === 'cancelled' ? changeBurnStatus(context, burn.id, status) : burn;
    });
    navigation.replace('BurnLog', { burnId });
  }

  return {
    form,
    hasForecast: forecast !== null,
    selectPlan,
    submitStart: () => submitForm(saveBurn),
  };
}
