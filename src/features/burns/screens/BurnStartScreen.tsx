import type { ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Footnote,
  Notice,
  QueryScreen,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionCaption,
} from '../../../shared/components';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation/routes';
import { toCoordinates } from '../../../shared/utils/coordinates.utils';
import { RedFlagNotice } from '../../weather';
import { countAnswers } from '../burns.rules';
import { BurnDetailsFields } from '../components/BurnDetailsFields';
import { ChecklistInput } from '../components/ChecklistInput';
import { PlanChoice } from '../components/PlanChoice';
import { useBurnStart, useBurnStartData, type BurnStartData } from '../hooks/useBurnStart';

function OpenBurnNotice({ burnId }: { burnId: string }): ReactElement {
  const { t } = useTranslation('burns');
  const navigation = useAppNavigation();
  return (
    <Notice
      icon="flame"
      title={t('start.openBurnTitle')}
      action={{
        label: t('start.openBurnAction'),
        onPress: () => navigation.popTo('BurnLog', { burnId }),
      }}
    />
  );
}

function BurnStartForm({ data, planId }: { data: BurnStartData; planId?: string }): ReactElement {
  const { t } = useTranslation(['burns', 'logEntries']);
  const { form, hasForecast, selectPlan, submitStart } = useBurnStart(data, planId);
  const { field: planField } = useController({ control: form.control, name: 'planId' });
  const { field: checklistField } = useController({ control: form.control, name: 'checklist' });
  const itemCount = checklistField.value.length;
  const answerCount = itemCount - countAnswers(checklistField.value, null);
  return (
    <Screen>
      <ScreenHeader title={t('start.title')} subtitle={data.unit.name} isClose />
      <ScrollBody>
        {data.openBurnId ? <OpenBurnNotice burnId={data.openBurnId} /> : null}
        <RedFlagNotice coordinates={toCoordinates(data.unit)} />
        <SectionCaption title={t('plan')} />
        <PlanChoice plans={data.plans} planId={planField.value} onChange={selectPlan} />
        <SectionCaption title={t('start.responsibility')} />
        <FormProvider {...form}>
          <BurnDetailsFields hint={t('start.laterHint')} />
        </FormProvider>
        <SectionCaption
          title={t('logEntries:kinds.checklist')}
          detail={t('logEntries:checklist.progress', { answerCount, itemCount })}
        />
        <ChecklistInput items={checklistField.value} onChange={checklistField.onChange} />
        <Footnote>{t(hasForecast ? 'start.forecastSaved' : 'start.noForecast')}</Footnote>
      </ScrollBody>
      <ActionBar primary={{ label: t('startBurn'), icon: 'flame', onPress: submitStart }} />
    </Screen>
  );
}

export function BurnStartScreen({ route }: ScreenProps<'BurnStart'>): ReactElement {
  const { t } = useTranslation('burns');
  return (
    <QueryScreen query={useBurnStartData(route.params.unitId)} title={t('start.title')} isEditor>
      {data => <BurnStartForm data={data} planId={route.params.planId} />}
    </QueryScreen>
  );
}
