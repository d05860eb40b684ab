import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecordStore } from '../../../services/records';
import {
  ActionBar,
  Chip,
  FormTextField,
  Notice,
  QueryScreen,
  Row,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '../../../shared/components';
import { useEditorForm } from '../../../shared/forms';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation/routes';
import { formatAcres } from '../../../shared/utils/format.utils';
import { createCompletionFormSchema, getDetailsFormInput } from '../burns.form';
import { completeBurn, updateBurnDetails } from '../burns.repository';
import { BurnDetailsFields } from '../components/BurnDetailsFields';
import { useLinkedBurn, type LinkedBurn } from '../hooks/useBurns';

function CompletionForm({ burn, unit }: LinkedBurn): ReactElement {
  const { t } = useTranslation('burns', { keyPrefix: 'completion' });
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const { form, submitForm } = useEditorForm(createCompletionFormSchema(unit.acres), {
    ...getDetailsFormInput(burn),
    acresBurned: '',
  });

  function fillUnitAcres(): void {
    form.setValue('acresBurned', String(unit.acres), { shouldDirty: true, shouldValidate: true });
  }

  function saveCompletion(): Promise<void> {
    return submitForm(async (_values, { acresBurned = null, ...editedDetails }) => {
      await store.write(async context => {
        await updateBurnDetails(context, burn.id, editedDetails);
        await completeBurn(context, burn.id, acresBurned);
      });
      navigation.goBack();
    });
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} subtitle={burn.unitSnapshot?.name} isClose />
      <ScrollBody isForm>
        <Notice tone="blue" icon="lock-closed" title={t('lockTitle')} message={t('lockMessage')} />
        <FormTextField
          control={form.control}
          name="acresBurned"
          label={t('acresBurned')}
          suffix={t('acresSymbol')}
          isOptional
          keyboardType="decimal-pad"
        />
        <Row>
          <Chip
            role="button"
            label={t('wholeUnit', { acres: formatAcres(unit.acres) })}
            onPress={fillUnitAcres}
          />
        </Row>
        <FormProvider {...form}>
          <BurnDetailsFields />
        </FormProvider>
      </ScrollBody>
      <ActionBar primary={{ label: t('confirm'), icon: 'lock-closed', onPress: saveCompletion }} />
    </Screen>
  );
}

export function BurnCompletionScreen({ route }: ScreenProps<'BurnCompletion'>): ReactElement {
  const { t } = useTranslation('burns');
  return (
    <QueryScreen query={useLinkedBurn(route.params.burnId)} title={t('completion.title')} isEditor>
      {linkedBurn => <CompletionForm {...linkedBurn} />}
    </QueryScreen>
  );
}
