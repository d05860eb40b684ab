import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { i18n } from '../../../i18n';
import { TEMPLATE_IDS, useRecordStore, type Unit } from '../../../services/records';
import {
  ActionBar,
  FormTextField,
  QueryScreen,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '../../../shared/components';
import { createNameInput, useEditorForm } from '../../../shared/forms';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation/routes';
import { useUnit } from '../../units';
import { TemplatePicker } from '../components/TemplatePicker';
import { createDraft } from '../plans.repository';
import { suggestTemplate } from '../templates';

const newPlanFormSchema = z.object({
  title: createNameInput(i18n.t('plans:name.label')),
  templateId: z.enum(TEMPLATE_IDS),
});

function NewPlanForm({ unit }: { unit: Unit }): ReactElement {
  const { t } = useTranslation('plans');
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const suggestedId = suggestTemplate(unit.state).id;
  const { form, submitForm } = useEditorForm(newPlanFormSchema, {
    title: '',
    templateId: suggestedId,
  });
  const { field: templateField } = useController({ control: form.control, name: 'templateId' });

  const createPlan = (): Promise<void> =>
    submitForm(async values => {
      const draft = await store.write(context =>
        createDraft(context, { ...values, unitId: unit.id }),
      );
      navigation.replace('Plan', { planId: draft.id });
    });

  return (
    <Screen>
      <ScreenHeader title={t('newPlan')} subtitle={unit.name} isClose />
      <ScrollBody>
        <FormTextField
          control={form.control}
          name="title"
          label={t('name.label')}
          placeholder={t('editor.example', { example: t('name.example') })}
          isOptional
        />
        <TemplatePicker
          suggestedId={suggestedId}
          selectedId={templateField.value}
          onSelect={templateField.onChange}
        />
      </ScrollBody>
      <ActionBar primary={{ label: t('create.action'), onPress: createPlan }} />
    </Screen>
  );
}

export function PlanCreateScreen({ route }: ScreenProps<'PlanCreate'>): ReactElement {
  const { t } = useTranslation('plans');
  return (
    <QueryScreen query={useUnit(route.params.unitId)} title={t('newPlan')} isEditor>
      {unit => <NewPlanForm unit={unit} />}
    </QueryScreen>
  );
}
